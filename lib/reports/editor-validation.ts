import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import { getLocalToday } from '@/lib/i18n/local-date';

import type { DraftFields } from './editor-draft';
import { TEXT_LIMITS, type Photo } from './schemas';

/** Surrounding whitespace is not saved, so it does not count toward a limit. */
export function createReportFormSchema(
  t: TFunction,
): z.ZodType<DraftFields, z.ZodTypeDef, DraftFields> {
  const createTextSchema = (limit: number): z.ZodString =>
    z.string().trim().max(limit, t('pass.textTooLong', { limit }));

  return z.object({
    title: createTextSchema(TEXT_LIMITS.title).min(1, t('savePass.titleRequired')),
    weldDate: z.string().refine((date) => date <= getLocalToday(), t('editor.futureDate')),
    initials: createTextSchema(TEXT_LIMITS.initials),
    reference: createTextSchema(TEXT_LIMITS.reference),
    description: createTextSchema(TEXT_LIMITS.description),
  });
}

export function isCaptionTooLong({ caption = '' }: Photo): boolean {
  return caption.trim().length > TEXT_LIMITS.caption;
}

/** Returns the message for the first photo whose caption is too long. */
export function getCaptionError(photos: Photo[], t: TFunction): string | undefined {
  const index = photos.findIndex(isCaptionTooLong);
  if (index === -1) return undefined;
  return t('photos.captionTooLong', { number: index + 1, limit: TEXT_LIMITS.caption });
}

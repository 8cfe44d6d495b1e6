import type { TFunction } from 'i18next';

import type { PhotoImportSummary } from './photo-import';
import { formatSaveFailure } from './save-failure';

/** Returns one sentence for each cause of a skipped image; an empty string if there is none. */
export function formatImportFailures(summary: PhotoImportSummary, t: TFunction): string {
  const { diskFullCount, failedCount, overLimitCount } = summary;
  return [
    diskFullCount > 0 && t('photos.diskFull', { count: diskFullCount }),
    failedCount > 0 && t('photos.failed', { count: failedCount }),
    overLimitCount > 0 && formatSaveFailure({ status: 'limitReached', limit: 'photos' }, t),
  ]
    .filter(Boolean)
    .join('\n');
}

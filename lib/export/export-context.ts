import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/i18n/formatter';

/** The language and units of an exported document. */
export interface ExportContext {
  t: TFunction;
  formatter: Formatter;
}

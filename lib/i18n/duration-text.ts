import type { DecimalSeparator } from '@/lib/units/parse-number';
import { roundToDecimals } from '@/lib/units/rounding';

/** Formats seconds as `m:ss.t`: 67.4 is "1:07.4". */
export function formatDuration(totalS: number, decimalSeparator: DecimalSeparator): string {
  const tenthCount = roundToDecimals(totalS * 10, 0);
  const minutes = Math.floor(tenthCount / 600);
  const seconds = String(Math.floor((tenthCount % 600) / 10)).padStart(2, '0');
  return `${minutes}:${seconds}${decimalSeparator}${tenthCount % 10}`;
}

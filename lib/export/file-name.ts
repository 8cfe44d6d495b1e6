import type { ReportFields } from '@/lib/reports/schemas';

/** File systems allow 255 bytes. The rest is for the date, the extension and a copy's suffix. */
const MAX_TITLE_BYTES = 200;

/**
 * Characters that Windows reserves, URI delimiters, control characters, text direction controls
 * (which can disguise the extension) and unpaired surrogates.
 */
const UNSAFE_CHARACTER_PATTERN =
  /[<>:"/\\|?*#%\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;

/** Counts the bytes of the decomposed form, in which iOS passes names to the file system. */
function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  const characters = [...text];
  while (encoder.encode(characters.join('').normalize('NFD')).length > maxBytes) characters.pop();
  return characters.join('');
}

/**
 * Returns "2026-03-02 Crane boom.pdf". With the date first, files sort by date, and no title can
 * produce a hidden file or a Windows device name such as CON.
 */
export function createFileName(
  { title, weldDate }: ReportFields,
  extension: 'pdf' | 'csv',
): string {
  const safeTitle = title.replace(UNSAFE_CHARACTER_PATTERN, ' ').replace(/\s+/g, ' ').trim();
  const baseName = `${weldDate} ${truncateToBytes(safeTitle, MAX_TITLE_BYTES)}`;
  return `${baseName.replace(/[. ]+$/, '')}.${extension}`;
}

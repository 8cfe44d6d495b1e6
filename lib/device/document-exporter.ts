import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DocumentExporter, PageLayout } from '@/lib/services';

import { assertDiskSpace, createParentDirectory, writeLocalFile } from './file-writes';

const EXPORTS_DIRECTORY = 'exports';

/** Where expo-print writes. A file stays there if its export timed out. */
const PRINT_DIRECTORY = 'Print';

/** iOS takes margins as an option; Android ignores that option and follows CSS. */
function getPrintOptions(html: string, layout: PageLayout): FilePrintOptions {
  const { marginPt } = layout;
  // Android accepts only integers.
  const size = { width: Math.round(layout.widthPt), height: Math.round(layout.heightPt) };
  if (Platform.OS === 'ios') {
    const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
    return { ...size, html, margins };
  }
  const marginStyle = `<style>@page { margin: ${marginPt}pt; }</style>`;
  return { ...size, html: html.replace('</head>', `${marginStyle}</head>`), textZoom: 100 };
}

/** Each export has its own directory, since another app may still read one of the same name. */
function getExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORTS_DIRECTORY, randomUUID());
  // The library's own joining leaves `[` and `]` unescaped, which Android's URI parser rejects.
  return new File(directory.uri + encodeURIComponent(fileName));
}

export const documentExporter: DocumentExporter = {
  async printPdf(html, layout) {
    // The embedded photos make up most of both the HTML and the PDF.
    assertDiskSpace(html.length, PRINT_DIRECTORY);
    const { uri } = await printToFileAsync(getPrintOptions(html, layout));
    return uri;
  },
  async sharePdf(uri, fileName) {
    const file = getExportFile(fileName);
    createParentDirectory(file);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
  async shareCsv(text, fileName) {
    const file = getExportFile(fileName);
    writeLocalFile(file, text);
    await shareAsync(file.uri, { mimeType: 'text/csv' });
  },
};

/** Call at launch only: the receiving app can read a file after `shareAsync` has resolved. */
export async function deleteTemporaryExports(): Promise<void> {
  for (const name of [EXPORTS_DIRECTORY, PRINT_DIRECTORY]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

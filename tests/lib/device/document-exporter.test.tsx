import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deleteTemporaryExports, documentExporter } from '@/lib/device/document-exporter';

import { disk, resetDisk } from './file-system-mock';

jest.mock('expo-file-system', () => require('./file-system-mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HTML = '<html><head></head><body></body></html>';
const PRINTED_URI = 'file:///cache/Print/1.pdf';

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
});

test('applies the margin by one mechanism, on a page of integer size', async () => {
  printToFileAsync.mockResolvedValue({ uri: PRINTED_URI });
  const expectedOptions = {
    ios: { html: HTML, margins: { top: 36, right: 36, bottom: 36, left: 36 } },
    android: {
      html: '<html><head><style>@page { margin: 36pt; }</style></head><body></body></html>',
      textZoom: 100,
    },
  }[Platform.OS];

  await documentExporter.printPdf(HTML, { widthPt: 595.28, heightPt: 841.89, marginPt: 36 });

  expect(printToFileAsync).toHaveBeenCalledWith({ width: 595, height: 842, ...expectedOptions });
});

test('shares a PDF under its escaped file name', async () => {
  disk.files.set(PRINTED_URI, new Uint8Array());

  await documentExporter.sharePdf(PRINTED_URI, 'Joint [A] #2.pdf');

  const [sharedUri] = shareAsync.mock.calls[0];
  expect(sharedUri).toMatch(/\/Joint%20%5BA%5D%20%232\.pdf$/);
  expect([...disk.files.keys()]).toEqual([sharedUri]);
});

test('keeps the byte order mark of a CSV', async () => {
  await documentExporter.shareCsv('\uFEFFa', 'Joint.csv');

  expect([...disk.files.get(shareAsync.mock.calls[0][0])]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});

test('keeps an earlier export of the same name', async () => {
  await documentExporter.shareCsv('a', 'Joint.csv');
  await documentExporter.shareCsv('b', 'Joint.csv');

  expect(disk.files.size).toBe(2);
});

test('deletes earlier exports, but not a pending photo', async () => {
  const photoUri = 'file:///cache/ImagePicker/1.jpg';
  disk.files.set(PRINTED_URI, new Uint8Array()).set(photoUri, new Uint8Array());
  await documentExporter.shareCsv('a', 'Joint.csv');

  await deleteTemporaryExports();

  expect([...disk.files.keys()]).toEqual([photoUri]);
});

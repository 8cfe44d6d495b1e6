import { randomUUID } from 'node:crypto';

import { createNewDraft } from '@/lib/reports/editor-draft';
import { importPhotos } from '@/lib/reports/photo-import';
import { getPhotoPath } from '@/lib/reports/photo-path';
import { createTestStorage, JPEG_BYTES } from '@/tests/support/create-test-storage';

const REPORT_ID = randomUUID();

let storage;
let dependencies;
let photos;

beforeEach(() => {
  storage = createTestStorage();
  photos = [];
  const encodeBytes = jest.fn(async (uri) => {
    if (uri === 'corrupt') throw new Error('Cannot decode the image');
    return { bytes: JPEG_BYTES, width: 2048, height: 1536 };
  });
  dependencies = {
    ...storage.start(),
    jpegEncoder: { encodeBytes },
    photoPicker: { discardPickedFile: jest.fn() },
  };
});

function importUris(uris, overrides = {}) {
  const onPhotoImported = (photo) => photos.push(photo);
  return importPhotos(dependencies, {
    reportId: REPORT_ID,
    uris,
    photoCount: 0,
    onPhotoImported,
    ...overrides,
  });
}

test('stores the 2048 px encoding under the id of its record', async () => {
  await importUris(['first']);

  expect(dependencies.jpegEncoder.encodeBytes).toHaveBeenCalledWith('first', 2048);
  expect(photos).toMatchObject([{ width: 2048, height: 1536 }]);
  expect([...storage.files]).toEqual([[getPhotoPath(REPORT_ID, photos[0].id), JPEG_BYTES]]);
});

test('encodes one image at a time and reports each', async () => {
  const steps = [];
  const onProgress = ({ completedCount, totalCount }) =>
    steps.push([
      completedCount,
      totalCount,
      dependencies.jpegEncoder.encodeBytes.mock.calls.length,
    ]);

  await importUris(['first', 'second'], { onProgress });

  expect(steps).toEqual([
    [0, 2, 0],
    [1, 2, 1],
    [2, 2, 2],
  ]);
});

test('continues after an image that cannot be decoded', async () => {
  expect(await importUris(['first', 'corrupt', 'third'])).toMatchObject({
    importedCount: 2,
    failedCount: 1,
  });
});

test('leaves no file and no record when the disk is full', async () => {
  storage.isDiskFull = true;

  expect(await importUris(['first'])).toMatchObject({ importedCount: 0, diskFullCount: 1 });
  expect(photos).toEqual([]);
  expect(storage.files.size).toBe(0);
});

test('stops at 30 photos', async () => {
  expect(await importUris(['first', 'second'], { photoCount: 29 })).toMatchObject({
    importedCount: 1,
    overLimitCount: 1,
  });
});

test('discards every picker copy, imported or not', async () => {
  await importUris(['corrupt', 'second', 'third'], { photoCount: 29 });

  expect(dependencies.photoPicker.discardPickedFile.mock.calls).toEqual([
    ['corrupt'],
    ['second'],
    ['third'],
  ]);
});

test.each([
  ['recovery', (repository) => repository.loadList()],
  ['a discarded draft', (repository) => repository.discardDraft()],
  ['a deletion', (repository) => repository.deleteReport(REPORT_ID)],
])('keeps a photo that no record names yet during the clean-up of %s', async (_name, cleanUp) => {
  await dependencies.repository.saveDraft(createNewDraft(REPORT_ID, '2026-03-02'));

  await importUris(['first'], { onPhotoImported: () => cleanUp(dependencies.repository) });

  expect(storage.listPaths('photos')).toHaveLength(1);
});

import { openPreview } from '@/tests/browser/support/open-preview';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

let preview;

function countSnapshots() {
  return preview.page.evaluate(() =>
    window.previewServices.fileStore.list('snapshots').then((names) => names.length),
  );
}

afterEach(() => preview.close());

test('shows the app at phone size on a desktop', async () => {
  preview = await openPreview({ viewport: DESKTOP_VIEWPORT });

  expect(await preview.page.getByTitle('Arcjoule').boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
});

test('applies a failure state from the panel without a restart', async () => {
  preview = await openPreview({ viewport: DESKTOP_VIEWPORT });

  await preview.page.getByLabel('Camera denied').check();

  await preview.page.waitForFunction(() => window[0].previewServices.scenario.cameraDenied);
  expect(
    await preview.page.evaluate(() => window[0].previewServices.photoPicker.takePhoto()),
  ).toEqual({ status: 'denied' });
});

test('keeps the stored data and the failure states across a restart', async () => {
  preview = await openPreview({ query: { reportCount: 30, diskFull: 1 } });

  await preview.restart();

  expect(await countSnapshots()).toBe(30);
  expect(await preview.page.evaluate(() => window.previewServices.scenario.diskFull)).toBe(true);
});

test('a reset removes the reports and keeps the external directory', async () => {
  preview = await openPreview({ query: { reportCount: 3 } });
  await preview.page.evaluate(() => window.previewServices.externalFiles.set('a.json', '{}').size);

  await preview.restart('/', { reset: 1 });

  expect(await countSnapshots()).toBe(0);
  expect(await preview.page.evaluate(() => window.previewServices.externalFiles.size)).toBe(1);
});

test('downscales landscape and portrait gallery photos', async () => {
  preview = await openPreview();

  const sizes = await preview.page.evaluate(() => {
    const { photoPicker, jpegEncoder } = window.previewServices;
    return photoPicker
      .pickFromGallery(2)
      .then(({ uris }) => Promise.all(uris.map((uri) => jpegEncoder.encodeBytes(uri, 2048))))
      .then((photos) => photos.map(({ width, height }) => `${width} × ${height}`));
  });

  expect(sizes).toEqual(['2048 × 1536', '1536 × 2048']);
});

test('downloads a shared CSV', async () => {
  preview = await openPreview();
  const download = preview.page.waitForEvent('download');

  await preview.page.evaluate(() =>
    window.previewServices.documentExporter.shareCsv('a', 'Joint.csv'),
  );

  expect((await download).suggestedFilename()).toBe('Joint.csv');
});

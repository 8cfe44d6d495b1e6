import { randomUUID } from 'node:crypto';

import { createDraftFromReport, createNewDraft } from '@/lib/reports/editor-draft';
import { getPhotoPath } from '@/lib/reports/photo-path';
import {
  createTestStorage,
  JPEG_BYTES,
  readAllReports,
  storeReport,
} from '@/tests/support/create-test-storage';
import { buildPass, buildPhoto } from '@/tests/support/report-builders';

let storage;
let repository;
let report;
let draft;

beforeEach(async () => {
  storage = createTestStorage();
  ({ repository } = storage.start());
  report = await storeReport(repository, { passes: [buildPass(), buildPass()] });
  draft = createDraftFromReport(report);
});

function withFields(base, fields) {
  return { ...base, fields: { ...base.fields, ...fields } };
}

async function saveDraftWithNewPhoto(base) {
  const photo = buildPhoto();
  await repository.writePhoto(base.reportId, photo.id, JPEG_BYTES);
  await repository.saveDraft({ ...base, photos: [...base.photos, photo] });
  return getPhotoPath(base.reportId, photo.id);
}

describe('at start-up', () => {
  test('reads only the draft key when there is no draft', async () => {
    const app = storage.start();
    const getItem = jest.spyOn(app.keyValueStore, 'getItem');
    const list = jest.spyOn(app.fileStore, 'list');

    expect(await app.repository.loadDraft()).toEqual({ status: 'missing' });
    expect(getItem.mock.calls).toEqual([['editorDraft']]);
    expect(list).not.toHaveBeenCalled();
  });

  test('returns invalid fields as typed', async () => {
    const invalidDraft = withFields(draft, { title: ' ', initials: 'more than ten characters' });
    await repository.saveDraft(invalidDraft);

    expect(await storage.start().repository.loadDraft()).toEqual({
      status: 'valid',
      value: invalidDraft,
    });
  });

  test('returns a draft whose report gained a pass from the Calculator', async () => {
    await repository.saveDraft(withFields(draft, { title: 'Edited' }));
    await repository.appendPass(report.id, buildPass());

    expect((await storage.start().repository.loadDraft()).status).toBe('valid');
  });

  test('drops a draft that was persisted again after its commit', async () => {
    const editedDraft = withFields(draft, { title: 'Edited ' });
    await repository.commitDraft(editedDraft);
    await repository.saveDraft(editedDraft);
    await repository.appendPass(report.id, buildPass());

    expect(await storage.start().repository.loadDraft()).toEqual({ status: 'missing' });
  });

  test('returns a draft into which a megabyte of text was pasted', async () => {
    await repository.saveDraft(withFields(draft, { description: '溶'.repeat(1_000_000) }));

    expect((await storage.start().repository.loadDraft()).value.passes).toEqual(report.passes);
  });

  test('keeps the photos of a new report that exists only as a draft', async () => {
    const path = await saveDraftWithNewPhoto(createNewDraft(randomUUID(), '2026-03-02'));

    await storage.start().repository.loadList();

    expect(storage.files.has(path)).toBe(true);
  });

  test('removes no photo while the draft is unreadable', async () => {
    const path = await saveDraftWithNewPhoto(createNewDraft(randomUUID(), '2026-03-02'));
    storage.values.set('editorDraft', 'corrupt');
    ({ repository } = storage.start());

    await repository.loadList();

    expect(await repository.loadDraft()).toEqual({ status: 'unreadable' });
    expect(storage.files.has(path)).toBe(true);
  });
});

describe('committing', () => {
  test('creates a new report with trimmed fields', async () => {
    const newDraft = createNewDraft(randomUUID(), '2026-03-01');

    const result = await repository.commitDraft(
      withFields(newDraft, { title: ' Flange ', reference: ' ' }),
    );

    expect(result.report).toMatchObject({
      id: newDraft.reportId,
      title: 'Flange',
      reference: undefined,
    });
  });

  test('keeps a pass appended meanwhile, and omits one removed in the editor', async () => {
    const appendedPass = buildPass();
    await repository.appendPass(report.id, appendedPass);

    const result = await repository.commitDraft({ ...draft, passes: [report.passes[1]] });

    expect(result.report.passes).toEqual([report.passes[1], appendedPass]);
  });

  test('keeps the draft when appended passes take it over the limit', async () => {
    await repository.appendPass(report.id, buildPass());
    const fullDraft = { ...draft, passes: Array.from({ length: 200 }, () => buildPass()) };

    expect(await repository.commitDraft(fullDraft)).toEqual({
      status: 'limitReached',
      limit: 'passes',
    });
    expect(await repository.loadDraft()).toEqual({ status: 'valid', value: fullDraft });
  });

  test('removes a deleted photo on commit, and not before', async () => {
    await repository.saveDraft({ ...draft, photos: [] });
    await repository.releasePhotos(report.id, []);
    expect(storage.listPaths('photos')).toHaveLength(1);

    await repository.commitDraft({ ...draft, photos: [] });
    expect(storage.listPaths('photos')).toEqual([]);
  });

  test('recreates a report that was deleted during the edit, with its photos', async () => {
    await repository.saveDraft(draft);
    await repository.deleteReport(report.id);

    await repository.commitDraft(draft);

    expect(await readAllReports(repository)).toMatchObject([
      { passes: report.passes, photos: report.photos },
    ]);
    expect(storage.listPaths('photos')).toHaveLength(1);
  });
});

describe('discarding', () => {
  test('removes the photos that only the draft names', async () => {
    await saveDraftWithNewPhoto(draft);

    await repository.discardDraft();

    expect(storage.listPaths('photos')).toEqual([getPhotoPath(report.id, report.photos[0].id)]);
    expect(await storage.start().repository.loadDraft()).toEqual({ status: 'missing' });
  });

  test('keeps a copy of an unreadable draft', async () => {
    storage.values.set('editorDraft', 'corrupt');

    await storage.start().repository.discardDraft();

    expect([...storage.values]).toContainEqual([
      expect.stringContaining('unreadable:editorDraft'),
      'corrupt',
    ]);
  });
});

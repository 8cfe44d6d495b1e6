import { createMemoryFileStore } from '@/dev/fakes/memory-file-store';
import { createMemoryKeyValueStore } from '@/dev/fakes/memory-key-value-store';
import { loadAppStores } from '@/hooks/app-stores';
import { createEditorSessions } from '@/hooks/editor-sessions';
// Users' phones hold this format. Never regenerate or edit the fixture.
import fixture from '@/tests/fixtures/storage-version-1-settings.json';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

function loadFixtureStores() {
  const keyValueStore = createMemoryKeyValueStore({ values: new Map(Object.entries(fixture)) });
  return loadAppStores({ keyValueStore, fileStore: createMemoryFileStore() });
}

function getStoredData(key) {
  return JSON.parse(fixture[key]).data;
}

test.each([
  ['prefs', 'preferences'],
  ['defaults', 'processDefaults'],
  ['calculatorDraft', 'calculatorDraft'],
  ['finderDraft', 'finderDraft'],
])('loads the version 1 key %s', async (key, storeName) => {
  const stores = await loadFixtureStores();

  expect(stores[storeName].getState()).toMatchObject(getStoredData(key));
});

test('loads the version 1 key passEditorDraft', async () => {
  const { storedPassEdit } = createEditorSessions(await loadFixtureStores());

  expect(await storedPassEdit.load()).toMatchObject({ value: getStoredData('passEditorDraft') });
});

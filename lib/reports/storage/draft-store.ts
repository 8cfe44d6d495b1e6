import type { KeyValueStore } from '@/lib/services';
import type { LoadResult } from '@/lib/storage/stored-value';

import { editorDraftSchema, type DraftFields, type EditorDraft } from '../editor-draft';
import { createUnqueuedValue } from './writes';

/** Five times the longest valid field. A longer paste could make the whole draft unreadable. */
const MAX_FIELD_LENGTH = 10_000;

/** The key `editorDraft`, which holds `null` when no editor is open. */
export interface DraftStore {
  get(): Promise<LoadResult<EditorDraft>>;
  set(draft: EditorDraft): Promise<void>;
  clear(): Promise<void>;
}

function truncateFields(fields: DraftFields): DraftFields {
  const truncate = (text: string): string => text.slice(0, MAX_FIELD_LENGTH);
  return {
    title: truncate(fields.title),
    weldDate: fields.weldDate,
    description: truncate(fields.description),
    reference: truncate(fields.reference),
    initials: truncate(fields.initials),
  };
}

export function createDraftStore(keyValueStore: KeyValueStore): DraftStore {
  const storedValue = createUnqueuedValue(
    keyValueStore,
    'editorDraft',
    editorDraftSchema.nullable(),
  );
  let current: LoadResult<EditorDraft> | undefined;

  async function loadDraft(): Promise<LoadResult<EditorDraft>> {
    const result = await storedValue.load();
    if (result.status !== 'valid') return result;
    return result.value ? { status: 'valid', value: result.value } : { status: 'missing' };
  }

  async function getDraft(): Promise<LoadResult<EditorDraft>> {
    current ??= await loadDraft();
    return current;
  }

  return {
    get: getDraft,
    async set(draft) {
      // Loading first makes `save` keep a copy of an unreadable draft.
      await getDraft();
      // The open editor needs the draft's photos even if the write fails.
      current = { status: 'valid', value: draft };
      await storedValue.save({ ...draft, fields: truncateFields(draft.fields) });
    },
    async clear() {
      if ((await getDraft()).status === 'missing') return;
      await storedValue.save(null);
      current = { status: 'missing' };
    },
  };
}

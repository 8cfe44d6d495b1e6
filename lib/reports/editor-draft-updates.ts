import type { EditorDraft } from './editor-draft';
import type { Pass, Photo } from './schemas';

/** Replaces the pass that has the same id, or else appends `pass`. */
export function upsertPass(draft: EditorDraft, pass: Pass): EditorDraft {
  const passes = draft.passes.some(({ id }) => id === pass.id)
    ? draft.passes.map((other) => (other.id === pass.id ? pass : other))
    : [...draft.passes, pass];
  return { ...draft, passes };
}

/** Swaps the pass at `index` with its neighbor. At either end of the list nothing changes. */
export function movePass(draft: EditorDraft, index: number, offset: -1 | 1): EditorDraft {
  const pass = draft.passes[index];
  const neighbor = draft.passes[index + offset];
  if (!pass || !neighbor) return draft;
  const passes = [...draft.passes];
  passes[index] = neighbor;
  passes[index + offset] = pass;
  return { ...draft, passes };
}

export function removePass(draft: EditorDraft, passId: string): EditorDraft {
  return { ...draft, passes: draft.passes.filter(({ id }) => id !== passId) };
}

export function appendPhoto(draft: EditorDraft, photo: Photo): EditorDraft {
  return { ...draft, photos: [...draft.photos, photo] };
}

export function setCaption(draft: EditorDraft, photoId: string, text: string): EditorDraft {
  const photos = draft.photos.map((photo) =>
    photo.id === photoId ? { ...photo, caption: text || undefined } : photo,
  );
  return { ...draft, photos };
}

export function removePhoto(draft: EditorDraft, photoId: string): EditorDraft {
  return { ...draft, photos: draft.photos.filter(({ id }) => id !== photoId) };
}

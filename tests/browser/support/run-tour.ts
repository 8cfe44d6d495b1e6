import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createI18n } from '@/lib/i18n/create-i18n';

import { openPreview } from './open-preview';
import { createPageActions } from './page-actions';

const TOURS_DIRECTORY = path.resolve(__dirname, '../tours');

/** Longer than any transition of the app. */
const TRANSITION_TIMEOUT_MS = 350;

/** A tour is a file in `tours/` that exports `runTour(context)` and, optionally, its `query`. */
export function listTourNames() {
  return readdirSync(TOURS_DIRECTORY).map((fileName) => path.parse(fileName).name);
}

/**
 * Runs one tour on a fresh install in `language`. `onState(stateName, page)` is called for each
 * state that the tour captures. Returns the console errors and warnings, and the requested URLs.
 */
export async function runTour(tourName, { language = 'en', query, onState, ...previewOptions }) {
  const tour = require(path.join(TOURS_DIRECTORY, tourName));
  const preview = await openPreview({
    ...previewOptions,
    locale: language,
    query: { ...query, ...tour.query },
  });
  const { page } = preview;

  async function capture(stateName) {
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    await onState(`${tourName}-${stateName}`, page);
  }

  try {
    await tour.runTour({
      ...preview,
      ...createPageActions(page),
      t: createI18n(language).t,
      capture,
    });
    return preview;
  } finally {
    await preview.close();
  }
}

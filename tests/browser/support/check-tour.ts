import { setTimeout as delay } from 'node:timers/promises';

import { loadCatalogue } from '@/lib/i18n/load-catalogue';

import { findTextFaults } from './find-text-faults';
import { runTour } from './run-tour';

const POLL_INTERVAL_MS = 120;
const MAX_POLL_COUNT = 25;

/** A resize takes several renders to settle, so only a fault that persists is returned. */
async function findPersistentFaults(page, appText) {
  let faults = [];
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await delay(POLL_INTERVAL_MS);
    faults = await page.evaluate(findTextFaults, appText);
    if (faults.length === 0) break;
  }
  return faults;
}

/** Returns the text faults of every state at every viewport, the console messages and the foreign requests. */
export async function checkTour(tourName, language, viewports) {
  const appText = JSON.stringify(loadCatalogue(language));
  const faults = [];
  const { errors, warnings, requestUrls, origin } = await runTour(tourName, {
    language,
    viewport: viewports.at(-1),
    query: { frame: 0 },
    async onState(stateName, page) {
      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        const stateFaults = await findPersistentFaults(page, appText);
        faults.push(...stateFaults.map((fault) => `${stateName} at ${viewport.width}: ${fault}`));
      }
    },
  });
  const foreignUrls = requestUrls.filter(
    (url) => !url.startsWith(`${origin}/`) && !/^(blob|data|about):/.test(url),
  );
  return { textFaults: faults, consoleMessages: [...errors, ...warnings], foreignUrls };
}

import { setTimeout as delay } from 'node:timers/promises';

import { loadCatalogue } from '@/lib/i18n/load-catalogue';

import { findTextFaults } from './find-text-faults';
import { runTour } from './run-tour';

/** Lets the app receive the resize event, render, and lay out again after `onLayout`. */
const LAYOUT_DELAY_MS = 120;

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
        await delay(LAYOUT_DELAY_MS);
        const stateFaults = await page.evaluate(findTextFaults, appText);
        faults.push(...stateFaults.map((fault) => `${stateName} at ${viewport.width}: ${fault}`));
      }
    },
  });
  const foreignUrls = requestUrls.filter(
    (url) => !url.startsWith(`${origin}/`) && !/^(blob|data|about):/.test(url),
  );
  return { textFaults: faults, consoleMessages: [...errors, ...warnings], foreignUrls };
}

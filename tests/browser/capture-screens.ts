import path from 'node:path';
import { parseArgs } from 'node:util';

import { listTourNames, runTour } from '@/tests/browser/support/run-tour';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', default: 'en' },
    size: { type: 'string', default: '390x844' },
    scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    scale: { type: 'string', default: '1' },
    output: { type: 'string', default: 'dist/screenshots' },
  },
});

async function captureTour(tourName, colorScheme) {
  const [width, height] = options.size.split('x').map(Number);
  const directory = path.join(options.output, `${options.language}-${options.size}-${colorScheme}`);
  const { errors, warnings } = await runTour(tourName, {
    language: options.language,
    viewport: { width, height },
    deviceScaleFactor: Number(options.scale),
    colorScheme,
    query: { statusBar: 1, frame: 0 },
    onState: (stateName, page) =>
      page.screenshot({ path: path.join(directory, `${stateName}.png`) }),
  });
  console.log(`${tourName}: ${directory}`, ...errors, ...warnings);
}

async function captureScreens() {
  for (const tourName of positionals.length > 0 ? positionals : listTourNames()) {
    await Promise.all(options.scheme.map((colorScheme) => captureTour(tourName, colorScheme)));
  }
}

captureScreens();

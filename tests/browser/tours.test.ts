import { LANGUAGES } from '@/lib/i18n/languages';
import { checkTour } from '@/tests/browser/support/check-tour';
import { listTourNames } from '@/tests/browser/support/run-tour';

const PHONES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const TABLET = [{ width: 820, height: 1180 }];

const CASES = listTourNames().flatMap((tourName) => [
  ...LANGUAGES.map((language) => [tourName, language, 'phones', PHONES]),
  [tourName, 'de', 'a tablet', TABLET],
]);

test.concurrent.each(CASES)(
  '%s in %s on %s: text fits, the console is quiet, and no request leaves the app',
  async (tourName, language, _deviceName, viewports) => {
    const result = await checkTour(tourName, language, viewports);

    expect(result).toEqual({ textFaults: [], consoleMessages: [], foreignUrls: [] });
  },
);

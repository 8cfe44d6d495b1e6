import { findTextFaults } from '@/tests/browser/support/find-text-faults';
import { launchChromium } from '@/tests/browser/support/launch-chromium';

const WORD = 'Wärmeeinbringung';

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

async function findFaultsInHtml(html) {
  const page = await browser.newPage();
  await page.setContent(html);
  return page.evaluate(findTextFaults, JSON.stringify([WORD]));
}

test.each([
  ['outside its container', `<div style="width: 40px">${WORD}</div>`],
  ['breaks inside', `<div style="width: 40px; overflow-wrap: break-word">${WORD}</div>`],
  [
    'truncated',
    `<div style="width: 40px; overflow: hidden; text-overflow: ellipsis">${WORD}</div>`,
  ],
  ['overlaps', `<div>${WORD}</div><div style="margin-top: -18px">${WORD}</div>`],
  ['clipped field', '<input inputmode="decimal" style="width: 20px" value="123456">'],
])('reports "%s"', async (expectedFault, html) => {
  expect(await findFaultsInHtml(html)).toEqual([expect.stringContaining(expectedFault)]);
});

test('accepts text that wraps between words', async () => {
  expect(await findFaultsInHtml(`<div style="width: 200px">${WORD} ${WORD}</div>`)).toEqual([]);
});

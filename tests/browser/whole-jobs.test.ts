import { openPreview } from '@/tests/browser/support/open-preview';
import { createPageActions } from '@/tests/browser/support/page-actions';

let preview;
let actions;

async function startApp(options) {
  preview = await openPreview(options);
  actions = createPageActions(preview.page);
}

afterEach(() => preview.close());

async function fillFields(texts) {
  for (const [label, text] of Object.entries(texts)) await actions.fillField(label, text);
}

async function setTarget(min, max) {
  await actions.pressButton('Target');
  await fillFields({ Min: min, Max: max });
  await actions.pressRadio('With k · ISO');
  await actions.pressButton('Set target');
}

async function createReportWithPass(title) {
  await actions.pressButton('New report');
  await actions.fillField('Title', title);
  await actions.pressButton('Create and save');
}

/** Times a run on the arc timer, and opens the save sheet with its layer and temperature. */
async function weldPass({ seconds, layer, temperature }) {
  const { page } = preview;
  await actions.pressButton('Start timer');
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + seconds * 1000);
  await actions.pressButton('Stop');
  await actions.pressButton('Save to report');
  if (layer) await actions.pressRadio(layer);
  await actions.fillField('Interpass (optional)', String(temperature));
}

async function exportPdfHtml() {
  await actions.pressButton('Export PDF');
  await preview.page.waitForFunction(() => window.previewServices.activity.sharedFiles.length > 0);
  return (await preview.getActivity()).sharedFiles[0].html;
}

test('a 24-pass duplex pipe joint goes from the timer to a PDF with four photos', async () => {
  await startApp();
  const { page } = preview;
  await actions.selectOption('Process', 'TIG');
  await actions.pressRadio('Length + time');
  await setTarget('0.5', '1.5');
  await fillFields({ Current: '95', Voltage: '11' });
  await actions.pressButton('Length from pipe diameter');
  await actions.fillField('Diameter at this pass', '136');
  await actions.pressButton(/^Use/);
  await weldPass({ seconds: 400, layer: 'Root', temperature: 21 });
  await createReportWithPass('Duplex spool 7');

  await actions.selectOption('Process', 'MMA');
  await setTarget('0.6', '1.5');
  await fillFields({ Current: '105', Voltage: '24', Length: '240' });
  for (let number = 2; number <= 24; number += 1) {
    const layer = { 2: 'Fill', 22: 'Cap' }[number];
    await weldPass({ seconds: number === 9 ? 200 : 95 + number, layer, temperature: 80 + number });
    await actions.pressButton(/^Duplex spool 7/);
    await page.getByText(`Pass ${number} saved`).waitFor();
  }

  await actions.openTab('Reports');
  await actions.pressButton(/^Duplex spool 7/);
  await actions.pressButton('Edit');
  for (let count = 1; count <= 4; count += 1) {
    await actions.pressButton('Camera');
    await page.getByText(`${count} of 30`).waitFor();
  }
  await actions.pressButton('Save report');
  await actions.pressButton(/^Duplex spool 7/);
  const html = await exportPdfHtml();

  // Pass 9 is 0.8 × 24 V × 105 A × 200 s over 240 mm: 1.68 kJ/mm.
  expect(html).toContain('1 of 24');
  expect(html.match(/<img /g)).toHaveLength(4);
});

test('a US structural weld goes from the Finder to a failed pass in its report', async () => {
  await startApp({ locale: 'en-US' });
  const { page } = preview;
  await actions.openTab('Settings');
  await actions.selectOption('Length', 'in');
  await actions.pressButton('Yes, count without k');

  await actions.openTab('Finder');
  await actions.selectOption('Process', 'FCAW');
  await actions.pressRadio('Range');
  await fillFields({ Max: '50', Current: '280', Voltage: '28' });
  expect(await page.getByTestId('solved-value').textContent()).toBe('9.41');

  await actions.pressButton('Send to Calculator');
  expect(await page.getByTestId('target-band').textContent()).toBe('Within target');

  await actions.pressRadio('Length + time');
  await fillFields({ Length: '12', Time: '1:20' });
  await actions.pressButton('Save to report');
  await createReportWithPass('Girder G2 flange');
  await actions.openTab('Reports');
  await actions.pressButton(/^Girder G2 flange/);
  const html = await exportPdfHtml();

  expect(html).toMatch(/52\.27.*≤ 50\.0.*▲ Above/s);
});

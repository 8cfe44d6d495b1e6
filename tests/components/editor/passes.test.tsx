import { screen } from '@testing-library/react-native';

import { openEditor, openReportView, readStoredReport } from '@/tests/support/editor-actions';
import { buildPass } from '@/tests/support/report-builders';
import { getField, pressButton, replaceText } from '@/tests/support/user-actions';

const buildPasses = (length) => Array.from({ length }, () => buildPass());

test.each([
  ['Move up', [1, 0, 2]],
  ['Move down', [0, 2, 1]],
])('"%s" on pass 2 gives the order %j', async (name, expectedIndexes) => {
  const passes = buildPasses(3);
  const { user, services } = await openEditor({ passes });

  await pressButton(user, 'Options for pass 2');
  await pressButton(user, name);
  await pressButton(user, 'Close');
  await pressButton(user, 'Save report');

  const expectedPasses = expectedIndexes.map((index) => passes[index]);
  expect((await readStoredReport(services)).passes).toEqual(expectedPasses);
});

test.each([
  ['Remove', 1],
  ['Cancel', 0],
])('answering a removal with "%s" removes %i pass', async (answer, removedCount) => {
  const passes = buildPasses(2);
  const { user, services } = await openEditor({ passes });

  await pressButton(user, 'Options for pass 1');
  await pressButton(user, 'Remove');
  await pressButton(user, answer);
  await pressButton(user, 'Save report');

  expect((await readStoredReport(services)).passes).toEqual(passes.slice(removedCount));
});

test('"Edit" in the options opens the pass', async () => {
  const { user } = await openEditor({ passes: buildPasses(2) });

  await pressButton(user, 'Options for pass 2');
  await pressButton(user, 'Edit');

  expect(screen.getByRole('heading', { name: 'Pass 2' })).toBeOnTheScreen();
  expect(screen).toHavePathname('/report/pass');
});

test('a long report shows its earlier passes on request', async () => {
  const { user } = await openEditor({ passes: buildPasses(31) });
  expect(screen.queryByLabelText('Options for pass 1')).toBeNull();

  await pressButton(user, 'Show earlier passes');

  expect(screen.getByLabelText('Options for pass 1')).toBeOnTheScreen();
});

test('a pass stays out of the stored report until the report is saved', async () => {
  const { user, services } = await openEditor();

  await pressButton(user, 'Add pass');
  await replaceText(user, 'Current', '180');
  await pressButton(user, 'Save pass');

  expect(screen.getByRole('button', { name: 'Pass 1' })).toBeOnTheScreen();
  expect((await readStoredReport(services)).passes).toEqual([]);
});

test.each([
  ['editor', openEditor],
  ['view', openReportView],
])('the %s refuses a 201st pass', async (_name, openScreen) => {
  const { user } = await openScreen({ passes: buildPasses(200) });

  await user.press(screen.getByLabelText('Add pass'));

  expect(screen.getByText(/A report holds up to 200 passes/)).toBeOnTheScreen();
});

test('typing in a field does not render the passes again', async () => {
  const { user } = await openEditor({ passes: buildPasses(2) });
  const { props } = screen.getAllByTestId('pass-row')[0];

  await user.type(getField('Title'), 'abc');

  expect(screen.getAllByTestId('pass-row')[0].props === props).toBe(true);
});

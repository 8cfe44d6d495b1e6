import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { getSnapshotPath } from '@/lib/reports/snapshot-path';
import { getButton } from '@/tests/support/calculator-queries';
import { renderApp } from '@/tests/support/render-app';
import {
  createServicesWithReports,
  readStoredReports,
  renderWithReports,
} from '@/tests/support/render-with-reports';
import { buildPass } from '@/tests/support/report-builders';
import { fillFields, openTab, pressButton } from '@/tests/support/user-actions';

const TITLE = 'Gate post';

const renderList = (overridesList) => renderWithReports(overridesList, { route: '/reports' });

function performDeleteAction(title) {
  fireEvent(getButton(title), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

test('groups reports by month, newest first', async () => {
  await renderList([
    { title: 'Older', weldDate: '2026-02-27' },
    { title: 'Newer', weldDate: '2026-03-02' },
  ]);

  const texts = screen.getAllByText(/^(Older|Newer|\w+ 2026)$/).map((text) => text.props.children);
  expect(texts).toEqual(['March 2026', 'Newer', 'February 2026', 'Older']);
});

// Each pass is 0.80 kJ/mm.
test.each([
  ['all within', [{ targetMax: 1 }, { targetMax: 1 }], /2 passes.+All within target$/],
  ['one below', [{ targetMin: 0.9 }, {}], /2 passes.+1 outside target$/],
  ['one not checked', [{ targetMax: 1 }, {}], /2 passes$/],
  ['no passes', [], /0 passes$/],
])('summarizes a report with %s', async (_name, targets, expectedText) => {
  await renderList([{ title: TITLE, passes: targets.map((target) => buildPass(target)) }]);

  expect(getButton(TITLE)).toHaveAccessibilityValue({ text: expectedText });
});

test('searches without regard to case and accents', async () => {
  const { user } = await renderList([{ title: 'Brücke' }, { title: TITLE }]);

  await fillFields(user, { 'Search reports': 'BRUCKE' });

  expect(getButton('Brücke')).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('clearing a search without matches shows the reports again', async () => {
  const { user } = await renderList([{ title: TITLE }]);
  await fillFields(user, { 'Search reports': 'xyzzy' });
  expect(screen.getByText('No matching reports')).toBeOnTheScreen();

  await pressButton(user, 'Clear search');

  expect(getButton(TITLE)).toBeOnTheScreen();
});

test('loads the list on a retry after a failure', async () => {
  const { services, user } = await renderWithReports([{ title: TITLE }]);
  jest.spyOn(services.fileStore, 'list').mockRejectedValueOnce(new Error('Simulated I/O failure'));
  await openTab(user, 'Reports');

  await pressButton(user, 'Try again');

  expect(getButton(TITLE)).toBeOnTheScreen();
});

test('counts an unreadable report and shows the others', async () => {
  const { services } = await createServicesWithReports([{ title: TITLE }]);
  services.files.set(getSnapshotPath(randomUUID(), 1), '{"version":1,"da');

  await renderApp({ services, route: '/reports' });

  expect(screen.getByText(/^1 report cannot be read/)).toBeOnTheScreen();
  expect(getButton(TITLE)).toBeOnTheScreen();
});

test('labels a restored copy', async () => {
  const restoredFrom = { id: randomUUID(), updatedAt: '2026-03-01T10:00:00.000Z' };

  await renderList([{ restoredFrom }]);

  expect(screen.getByText('Restored copy')).toBeOnTheScreen();
});

test('shows a pass that was saved while the tab was hidden', async () => {
  const { user } = await renderList([{ title: TITLE }]);
  await openTab(user, 'Calculator');
  await pressButton(user, 'Save to report');
  await pressButton(user, TITLE);

  await openTab(user, 'Reports');

  expect(getButton(TITLE)).toHaveAccessibilityValue({ text: /1 pass$/ });
});

test('the screen reader action deletes the named report only', async () => {
  const { services, user } = await renderList([{ title: TITLE }, { title: 'Other' }]);

  performDeleteAction(TITLE);
  expect(screen.getByText('Delete “Gate post”?')).toBeOnTheScreen();
  await pressButton(user, 'Delete');

  expect(screen.queryByText(TITLE)).toBeNull();
  expect(await readStoredReports(services)).toMatchObject([{ title: 'Other' }]);
});

test('cancelling the confirmation keeps the report', async () => {
  const { services, user } = await renderList([{ title: TITLE }]);
  performDeleteAction(TITLE);

  await pressButton(user, 'Cancel');

  expect(await readStoredReports(services)).toHaveLength(1);
});

test('reports a failed deletion', async () => {
  const { services, user } = await renderList([{ title: TITLE }]);
  jest.spyOn(services.fileStore, 'remove').mockRejectedValue(new Error('Simulated I/O failure'));
  performDeleteAction(TITLE);

  await pressButton(user, 'Delete');

  expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
  expect(getButton(TITLE)).toBeOnTheScreen();
});

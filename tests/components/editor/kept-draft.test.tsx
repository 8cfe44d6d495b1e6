import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FailingRoute } from '@/tests/support/failing-route';
import { flushPendingWork } from '@/tests/support/render-app';
import { readStoredReports, renderWithReports } from '@/tests/support/render-with-reports';
import { buildPass } from '@/tests/support/report-builders';
import { getField, openTab, pressButton, replaceText } from '@/tests/support/user-actions';

async function openBoomEditor() {
  const app = await renderWithReports(
    [
      { title: 'Boom', passes: [buildPass()] },
      { title: 'Gate', passes: [buildPass()] },
    ],
    { route: '/reports', routeOverrides: { failing: FailingRoute } },
  );
  await pressButtons(app.user, ['Boom', 'Edit']);
  return app;
}

async function pressButtons(user, names) {
  for (const name of names) await pressButton(user, name);
}

/** A render error unmounts the editors without closing their sessions. */
async function recoverFromRenderError(user) {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  act(() => router.push('/failing'));
  await pressButton(user, 'Back to Calculator');
  await flushPendingWork();
  await openTab(user, 'Reports');
}

async function readCurrentsByTitle(services) {
  const reports = await readStoredReports(services);
  return Object.fromEntries(
    reports.map(({ title, passes }) => [title, passes.map((pass) => pass.readings.currentA)]),
  );
}

test.each([[['New report']], [['Gate', 'Edit']], [['Gate', 'Add pass']]])(
  '%j reopens a kept report draft, and says so',
  async (buttonNames) => {
    const { user } = await openBoomEditor();
    await replaceText(user, 'Title', 'Boom 2');
    await recoverFromRenderError(user);

    await pressButtons(user, buttonNames);

    expect(getField('Title')).toHaveDisplayValue('Boom 2');
    expect(screen.getByText('Your unsaved changes are back.')).toBeOnTheScreen();
  },
);

test('a kept pass is saved to its own report, not to the one opened next', async () => {
  const { user, services } = await openBoomEditor();
  await pressButton(user, 'Pass 1');
  await replaceText(user, 'Current', '250');
  await recoverFromRenderError(user);

  await pressButtons(user, ['Gate', 'Edit', 'Save pass', 'Save report']);

  expect(await readCurrentsByTitle(services)).toEqual({ Boom: [250], Gate: [200] });
});

test('unchanged editors do not reopen', async () => {
  const { user } = await openBoomEditor();
  await pressButton(user, 'Pass 1');
  await recoverFromRenderError(user);

  await pressButtons(user, ['Gate', 'Edit']);

  expect(getField('Title')).toHaveDisplayValue('Gate');
});

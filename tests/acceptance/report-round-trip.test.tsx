import { screen, within } from '@testing-library/react-native';

import { listPhotoPaths, readStoredReport } from '@/tests/support/editor-actions';
import { renderApp, restartApp } from '@/tests/support/render-app';
import { fillFields, openTab, pressButton } from '@/tests/support/user-actions';

test('check 8: a report with 2 passes and 1 photo persists across a restart', async () => {
  const { user, services } = await renderApp();
  await openTab(user, 'Reports');
  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  await pressButton(user, 'New report');
  await fillFields(user, { Title: 'Crane boom', 'Project description': 'S690QL butt weld' });
  for (const current of ['200', '250']) {
    await pressButton(user, 'Add pass');
    await fillFields(user, { Current: current, Voltage: '25', 'Travel speed': '300' });
    await pressButton(user, 'Save pass');
  }
  await pressButton(user, 'Camera');
  await pressButton(user, 'Save report');

  const restarted = await restartApp(services);
  await openTab(restarted.user, 'Reports');

  const row = within(screen.getByRole('button', { name: 'Crane boom' }));
  const [photoPath] = listPhotoPaths(services);
  expect(row.getByText(/2 passes/)).toBeOnTheScreen();
  expect(row.getByTestId('photo-image')).toHaveProp('source', [
    { uri: `file:///documents/${photoPath}` },
  ]);
  expect(await readStoredReport(services)).toMatchObject({
    description: 'S690QL butt weld',
    passes: [{ heatInputKjMm: expect.closeTo(0.8) }, { heatInputKjMm: expect.closeTo(1) }],
    photos: [{ width: 2048, height: 1536 }],
  });
});

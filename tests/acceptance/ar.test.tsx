import { screen } from '@testing-library/react-native';

import { addPoints, renderArScreen } from '@/tests/support/ar-actions';
import { getHeatInput } from '@/tests/support/calculator-queries';
import { createTestStorage } from '@/tests/support/create-test-storage';
import { getField, pressButton, replaceText } from '@/tests/support/user-actions';

test('check 6: measuring between two points and tapping "Use" fills the length', async () => {
  const app = await renderArScreen();

  await addPoints(app);
  await pressButton(app.user, 'Use');

  expect(getField('Length')).toHaveDisplayValue('300');
});

test('check 6: a pass saved from the measured length has lengthSource ar', async () => {
  const app = await renderArScreen();
  await addPoints(app);
  await pressButton(app.user, 'Use');

  await pressButton(app.user, 'Save to report');
  await pressButton(app.user, 'New report');
  await replaceText(app.user, 'Title', 'Crane boom');
  await pressButton(app.user, 'Create and save');

  const { repository } = createTestStorage(app.services).start();
  await repository.loadList();
  const { report } = await repository.readReport(repository.getListState().entries[0].id);
  expect(report.passes).toMatchObject([{ readings: { lengthMm: 300, lengthSource: 'ar' } }]);
});

test('check 7: a denied camera permission shows its message', async () => {
  await renderArScreen({ scenario: { cameraDenied: true } });

  expect(screen.getByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
});

test('check 7: manual entry still works after a denial', async () => {
  const { user } = await renderArScreen({ scenario: { cameraDenied: true } });

  await pressButton(user, 'Type the length');
  await replaceText(user, 'Length', '300');

  expect(getHeatInput()).toHaveTextContent('0.80');
});

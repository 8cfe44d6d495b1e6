import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FailingRoute } from '@/tests/support/failing-route';
import { renderApp } from '@/tests/support/render-app';
import { getField, pressButton, replaceText } from '@/tests/support/user-actions';

test('leads from a failed screen back to the Calculator and its values', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { user } = await renderApp({ routeOverrides: { failing: FailingRoute } });
  await replaceText(user, 'Current', '187');
  act(() => router.push('/failing'));
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

  await pressButton(user, 'Back to Calculator');

  expect(getField('Current')).toHaveDisplayValue('187');
});

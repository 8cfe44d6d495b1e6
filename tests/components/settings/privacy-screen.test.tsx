import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { renderApp } from '@/tests/support/render-app';
import { pressButton } from '@/tests/support/user-actions';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { name: 'Arcjoule', version: '2.3.4', scheme: 'arcjoule' } },
}));

beforeEach(async () => {
  const { user } = await renderApp({ route: '/settings' });
  await pressButton(user, 'Privacy and about');
});

test('shows the version of the app config', () => {
  expect(screen.getByText(`Version ${Constants.expoConfig.version}`)).toBeOnTheScreen();
});

test("says whether the platform's device backup contains the reports", () => {
  const expectedText = Platform.select({
    ios: /iPhone’s own backup.* contains your reports/,
    android: /Android’s own backup does not contain your reports/,
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the Google Play Services for AR notice on Android only', () => {
  expect(screen.queryAllByText(/Google Play Services for AR/)).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});

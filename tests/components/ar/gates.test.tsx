import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/create-fake-services';
import { changeScenario, openArScreen, renderArScreen } from '@/tests/support/ar-actions';
import { getButton } from '@/tests/support/calculator-queries';
import { restartApp } from '@/tests/support/render-app';
import { setAppState } from '@/tests/support/simulate-phone';
import { pressButton } from '@/tests/support/user-actions';

const getHeading = (name) => screen.getByRole('heading', { name });
const queryCamera = () => screen.queryByTestId('ar-tap-area');

describe('the ARCore notice', () => {
  const renderNotice = () => renderArScreen({ scenario: { arNotice: true } });

  test('appears before the camera is mounted', async () => {
    await renderNotice();

    expect(screen.getByText(/Google Play Services for AR/)).toBeOnTheScreen();
    expect(queryCamera()).toBeNull();
  });

  test('appears again after it was declined', async () => {
    const { user } = await renderNotice();

    await pressButton(user, 'Type the length');
    await openArScreen(user);

    expect(getButton('Accept and continue')).toBeOnTheScreen();
  });

  test('stays accepted after a restart', async () => {
    const { services, user } = await renderNotice();
    await pressButton(user, 'Accept and continue');

    await openArScreen((await restartApp(services)).user);

    expect(queryCamera()).toBeOnTheScreen();
  });
});

describe('the installation', () => {
  /** The installer opens, and reports `outcome` once the app is active again. */
  async function runInstaller(outcome) {
    const services = createFakeServices({ scenario: { arInstallRequired: true } });
    services.arCamera.requestInstall = async (userRequested) =>
      userRequested ? 'INSTALL_REQUESTED' : outcome;
    const { user } = await renderArScreen({ services });
    await pressButton(user, 'Install');
    await setAppState('active');
  }

  test('leads to the camera', async () => {
    await runInstaller('INSTALLED');

    expect(queryCamera()).toBeOnTheScreen();
  });

  test('is offered again after it was declined', async () => {
    await runInstaller('DECLINED');

    expect(getButton('Install')).toBeEnabled();
  });

  test('shows its failure', async () => {
    await runInstaller('FAILED');

    expect(screen.getByRole('alert')).toHaveTextContent(/not installed/);
  });
});

describe('the camera permission', () => {
  const renderDenial = () => renderArScreen({ scenario: { cameraDenied: true } });

  test('is explained while the system asks for it', async () => {
    await renderArScreen({ scenario: { arPermissionPending: true } });

    expect(getHeading('Allow the camera')).toBeOnTheScreen();
  });

  test('leads to the camera once it is granted', async () => {
    const app = await renderArScreen({ scenario: { arPermissionPending: true } });

    await changeScenario(app, { arPermissionPending: false });

    expect(queryCamera()).toBeOnTheScreen();
  });

  test('can be changed in the system settings', async () => {
    const { services, user } = await renderDenial();

    await pressButton(user, 'Open settings');

    expect(services.activity.systemSettingsOpenCount).toBe(1);
  });

  test('is rechecked on return to the foreground', async () => {
    const { services } = await renderDenial();

    services.scenario.cameraDenied = false;
    await setAppState('active');

    expect(queryCamera()).toBeOnTheScreen();
  });

  test('is not requested again on return to the foreground', async () => {
    const { services } = await renderDenial();
    const requestPermission = jest.spyOn(services.arCamera, 'requestPermission');

    await setAppState('active');

    expect(requestPermission).not.toHaveBeenCalled();
  });
});

import { WELD_END, WELD_START } from '@/dev/fakes/ar/scene';

const TRACKING_STATES = {
  initializing: 'arInitializing',
  relocalizing: 'arRelocalizing',
  excessiveMotion: 'arExcessiveMotion',
  insufficientLight: 'arInsufficientLight',
  insufficientFeatures: 'arInsufficientFeatures',
  cameraUnavailable: 'arCameraUnavailable',
  trackingLost: 'arTrackingLost',
};

async function captureSetup({ t, capture, pressButton, setScenario }) {
  await setScenario({
    arNotice: true,
    arInstallRequired: true,
    arInstallFailure: true,
    arPermissionPending: true,
  });
  await pressButton(t('ar.title'));
  await capture('notice');
  await pressButton(t('ar.notice.accept'));
  await capture('install');
  await pressButton(t('ar.install.action'));
  await capture('install-failed');
  await setScenario({ arInstallFailure: false });
  await pressButton(t('ar.install.action'));
  await capture('permission');
  await setScenario({ arPermissionPending: false, cameraDenied: true });
  await capture('denied');
  await pressButton(t('ar.typeLength'));

  await setScenario({ cameraDenied: false, arSessionFailure: true });
  await pressButton(t('ar.title'));
  await pressButton(t('common.retry'));
  await capture('camera-error');
  await setScenario({ arSessionFailure: false, arNoSurface: true });
  await pressButton(t('common.retry'));
}

async function captureMeasurement({ t, page, capture, pressButton, findControl, setScenario }) {
  const waitForInstruction = (name) => page.getByText(t(`ar.guidance.${name}`)).waitFor();
  const aimAt = (point) =>
    page.evaluate((target) => window.previewServices.arCamera.aimAt(target), point);

  async function addPoint(point) {
    const pointCount = await page.getByTestId('ar-point').count();
    await aimAt(point);
    await pressButton(t('ar.addPoint'));
    await page.getByTestId('ar-point').nth(pointCount).waitFor({ state: 'attached' });
  }

  await waitForInstruction('searching');
  await capture('searching');
  await page.getByTestId('ar-tap-area').click();
  await capture('missed');
  await setScenario({ arNoSurface: false });

  await addPoint(WELD_START);
  await aimAt({ x: 0.03, z: -0.04 });
  await capture('start-point');
  await addPoint({ x: 0, z: 0 });
  await capture('short-weld');
  await addPoint({ x: 0.025, z: -0.02 });
  await addPoint(WELD_END);
  await capture('close-points');

  await setScenario({ arInterrupted: true });
  await capture('interrupted');
  await setScenario({ arInterrupted: false });

  await addPoint(WELD_START);
  await addPoint(WELD_END);
  await aimAt({ x: 0.015, z: 0.06 });
  for (const [name, flag] of Object.entries(TRACKING_STATES)) {
    await setScenario({ [flag]: true });
    await capture(`guidance-${name}`);
    await setScenario({ [flag]: false });
  }
  await findControl('switch', t('ar.torch')).click();
  await capture('measured');
  await pressButton(t('ar.use'));
}

export async function runTour(context) {
  const { t, page, capture, pressRadio, fillField, setScenario } = context;
  await pressRadio(t('calculator.modes.lengthTime'));
  await fillField(t('quantities.current'), '200');
  await fillField(t('quantities.voltage'), '25');
  await fillField(t('quantities.time'), '60');

  await captureSetup(context);
  await captureMeasurement(context);
  await capture('estimate');

  for (const [name, flag] of [
    ['unknown', 'arAvailabilityUnknown'],
    ['unsupported', 'arUnsupported'],
  ]) {
    await pressRadio(t('calculator.modes.speed'));
    await setScenario({ [flag]: true });
    await pressRadio(t('calculator.modes.lengthTime'));
    await page.getByText(t(`ar.availability.${name}`)).scrollIntoViewIfNeeded();
    await capture(`availability-${name}`);
  }
}

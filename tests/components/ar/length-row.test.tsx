import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/create-fake-services';
import { UNIT_SETS } from '@/lib/units/units';
import {
  addPoints,
  getArLength,
  openArScreen,
  renderArScreen,
  renderLengthMode,
} from '@/tests/support/ar-actions';
import { getBand, getButton, getHeatInput } from '@/tests/support/calculator-queries';
import { renderApp } from '@/tests/support/render-app';
import { setAppState } from '@/tests/support/simulate-phone';
import {
  getField,
  openTab,
  pressButton,
  pressRadio,
  replaceText,
  setTarget,
} from '@/tests/support/user-actions';

const queryArButton = () => screen.queryByRole('button', { name: 'Measure with AR' });

describe('availability', () => {
  test('is not checked until a length row is shown', async () => {
    const services = createFakeServices();
    const getAvailability = jest.spyOn(services.arCamera, 'getAvailability');

    await renderApp({ services });

    expect(getAvailability).not.toHaveBeenCalled();
  });

  test('shows neither the button nor a hint while it is being checked', async () => {
    const services = createFakeServices();
    services.arCamera.getAvailability = () => new Promise(() => {});

    await renderLengthMode({ services });

    expect(screen.queryByText(/with AR/)).toBeNull();
  });

  test.each([
    ['arUnsupported', 'This phone cannot measure with AR.'],
    ['arAvailabilityUnknown', 'Go online once to measure with AR.'],
  ])('%s replaces the button with a hint', async (flag, expectedHint) => {
    await renderLengthMode({ scenario: { [flag]: true } });

    expect(queryArButton()).toBeNull();
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  test('is rechecked on return to the foreground', async () => {
    const { services } = await renderLengthMode({ scenario: { arAvailabilityUnknown: true } });

    services.scenario.arAvailabilityUnknown = false;
    await setAppState('active');

    expect(queryArButton()).toBeOnTheScreen();
  });
});

describe('a measured length', () => {
  async function renderFixedLength() {
    const { user } = await renderLengthMode({ scenario: { arFixedLength: true } });
    await pressButton(user, 'Measure with AR');
    return user;
  }

  test('marks the result as an estimate', async () => {
    await renderFixedLength();

    // 0.8 × 25 V × 200 A × 60 s / 250 mm = 960 J/mm.
    expect(getHeatInput()).toHaveTextContent('≈0.96');
    expect(screen.getByText('AR estimate')).toBeOnTheScreen();
  });

  test('marks the verdict as an estimate', async () => {
    const user = await renderFixedLength();

    await setTarget(user, { min: '0.6', max: '1' });

    expect(getBand()).toHaveTextContent('Within (estimate)');
  });

  test('becomes a manual one when it is edited', async () => {
    const user = await renderFixedLength();

    await replaceText(user, 'Length', '300');

    expect(getHeatInput()).toHaveTextContent('0.80');
  });

  test('fills the length in energy mode', async () => {
    const { user } = await renderApp({
      services: createFakeServices({ scenario: { arFixedLength: true } }),
    });
    await pressRadio(user, 'Energy');

    await pressButton(user, 'Measure with AR');

    expect(getField('Length')).toHaveDisplayValue('250');
  });

  test('is filled in as it was displayed in inches', async () => {
    const app = await renderArScreen({ preferences: UNIT_SETS.in });
    await addPoints(app);
    expect(getArLength()).toHaveTextContent('11.8');

    await pressButton(app.user, 'Use');

    expect(getField('Length')).toHaveDisplayValue('11.8');
  });
});

describe('in the pass editor', () => {
  async function measureInPassEditor() {
    const app = await renderLengthMode();
    await openTab(app.user, 'Reports');
    await pressButton(app.user, 'New report');
    await pressButton(app.user, 'Add pass');
    await pressRadio(app.user, 'Length + time');
    await openArScreen(app.user);
    await addPoints(app);
    await pressButton(app.user, 'Use');
    return app;
  }

  test('"Use" fills the length of the pass', async () => {
    await measureInPassEditor();

    expect(getButton('Save pass')).toBeOnTheScreen();
    expect(getField('Length')).toHaveDisplayValue('300');
  });

  test('"Use" leaves the length of the Calculator unchanged', async () => {
    const { services } = await measureInPassEditor();

    expect(JSON.parse(services.values.get('calculatorDraft')).data).toMatchObject({
      entries: { lengthMm: 100 },
      lengthSource: 'manual',
    });
  });
});

test('closing the AR screen changes nothing', async () => {
  const app = await renderArScreen();
  await addPoints(app);

  await pressButton(app.user, 'Close');

  expect(getField('Length')).toHaveDisplayValue('100');
  expect(getHeatInput()).toHaveTextContent('2.40');
});

test('closing the AR screen ends the request', async () => {
  const { services, user } = await renderArScreen();

  await pressButton(user, 'Close');

  expect(services.arMeter.requests.isPending()).toBe(false);
});

test('a link to the AR route opens the Calculator', async () => {
  await renderApp({ route: '/measure' });

  expect(getButton('Save to report')).toBeOnTheScreen();
});

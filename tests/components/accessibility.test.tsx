import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeServices } from '@/dev/fakes/create-fake-services';
import { createSampleReports } from '@/dev/sample-data/sample-reports';
import { storeReports } from '@/dev/sample-data/store-reports';
import { renderApp } from '@/tests/support/render-app';
import { pressButton, pressRadio, replaceText } from '@/tests/support/user-actions';

const REPORT_ROUTE = `/report/${createSampleReports()[0].id}`;

/** The route of each screen or sheet, and the buttons that lead from there to it. */
const STATES = [
  ['/', []],
  ['/', ['Target']],
  ['/', ['Factor k']],
  ['/', ['Save to report']],
  ['/finder', []],
  ['/reports', []],
  ['/settings', []],
  ['/settings/default-factors', []],
  ['/settings/formulas', []],
  ['/settings/privacy', []],
  ['/settings/backup', []],
  [REPORT_ROUTE, []],
  [REPORT_ROUTE, ['Edit']],
  [REPORT_ROUTE, ['Add pass']],
  [REPORT_ROUTE, ['Delete report']],
];

async function renderState(route, buttonNames) {
  const services = createFakeServices();
  await storeReports(services, createSampleReports().slice(0, 1));
  const { user } = await renderApp({ services, route });
  for (const name of buttonNames) await pressButton(user, name);
}

/** Returns the host elements that take a tap or text, and that a screen reader stops on. */
function findControls(root = screen.UNSAFE_root) {
  return root.findAll(
    ({ type, props }) =>
      type === 'TextInput' ||
      (typeof type === 'string' &&
        props.onClick !== undefined &&
        props.accessible &&
        !props['aria-hidden']),
  );
}

function getName({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function hasRoleAndName(control) {
  const { role, accessibilityRole } = control.props;
  return Boolean((control.type === 'TextInput' || role || accessibilityRole) && getName(control));
}

describe.each(STATES)('%s after pressing %j', (route, buttonNames) => {
  beforeEach(() => renderState(route, buttonNames));

  test('every control has a role and a name', () => {
    const controls = findControls();

    expect(controls).not.toHaveLength(0);
    expect(controls.filter((control) => !hasRoleAndName(control)).map(getName)).toEqual([]);
  });

  test('no control is hidden inside another', () => {
    const outerControls = findControls().filter((control) => findControls(control).length > 1);

    expect(outerControls.map(getName)).toEqual([]);
  });
});

test('the Calculator is read from the result down to its action', async () => {
  await renderApp();

  const names = findControls().map(getName);

  expect(
    names.filter((name) =>
      /^(Target|Current|Voltage|Travel speed|Save to report|Finder)$/.test(name),
    ),
  ).toEqual(['Target', 'Current', 'Voltage', 'Travel speed', 'Save to report', 'Finder']);
});

test('an open sheet holds the focus', async () => {
  const { user } = await renderApp();
  await pressRadio(user, 'Length + time');

  await pressButton(user, 'Start timer');

  const modal = screen.UNSAFE_root.find(({ type }) => type === 'Modal');
  expect(findControls(modal).map(getName)).toEqual(['Close', 'Pause', 'Stop']);
});

test('an inline error is announced', async () => {
  const { user } = await renderApp();

  await replaceText(user, 'Current', '0');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter a current from 1 to 2000\u00a0A.',
  );
});

import { screen } from '@testing-library/react-native';

import { renderFinder } from '@/tests/support/finder-actions';
import { flushPendingWork } from '@/tests/support/render-app';
import { getField, openTab, pressButton, pressRadio } from '@/tests/support/user-actions';

const RANGE_DRAFT = { target: { min: 1, max: 1.4 } };
const SEND = 'Send to Calculator';

/** The button of the sheet follows that of the screen. */
const getLastSendButton = () => screen.getAllByRole('button', { name: SEND }).at(-1);

test('a selected end row arrives within target', async () => {
  const { user } = await renderFinder({
    draft: { ...RANGE_DRAFT, selectedRowIndex: 4 },
    preferences: { hasChosenBasis: true },
  });

  await pressButton(user, SEND);

  expect(screen.getByTestId('target-band')).toHaveTextContent('Within target');
});

test('nothing can be sent without an answer', async () => {
  await renderFinder({ draft: { target: null } });

  expect(getLastSendButton()).toBeDisabled();
});

describe('the first range that is sent', () => {
  async function openBasisQuestion() {
    const { user } = await renderFinder({ draft: RANGE_DRAFT });
    await pressButton(user, SEND);
    return user;
  }

  test('needs a basis, of which none is preselected', async () => {
    await openBasisQuestion();

    expect(screen.getByRole('radio', { name: 'With k · ISO' })).not.toBeChecked();
    expect(getLastSendButton()).toBeDisabled();
  });

  test('is shown under the chosen basis first', async () => {
    const user = await openBasisQuestion();

    await pressRadio(user, 'No k · ASME, AWS');

    expect(screen.getByTestId('sent-value')).toHaveTextContent('166.7');
  });

  test('arrives under the chosen basis', async () => {
    const user = await openBasisQuestion();
    await pressRadio(user, 'No k · ASME, AWS');

    await user.press(getLastSendButton());
    await flushPendingWork();

    expect(screen.getByText('Heat input · no k')).toBeOnTheScreen();
    expect(getField('Current')).toHaveDisplayValue('166.7');
  });

  test('leaves the Calculator unchanged if the question is closed', async () => {
    const user = await openBasisQuestion();

    await pressButton(user, 'Close');
    await openTab(user, 'Calculator');

    expect(getField('Current')).toHaveDisplayValue('210');
  });
});

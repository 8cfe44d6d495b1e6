import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { flushPendingWork } from './render-app';

export async function pressButton(user, name) {
  await user.press(screen.getByRole('button', { name }));
  await flushPendingWork();
}

export async function pressRadio(user, name) {
  await user.press(screen.getByRole('radio', { name }));
  await flushPendingWork();
}

export function getTab(name) {
  return screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
}

export async function openTab(user, name) {
  await user.press(getTab(name));
  await flushPendingWork();
}

export function getField(label) {
  // A segment or a button can have the same name as a field.
  const elements = screen.getAllByLabelText(label, { exact: true });
  return elements.findLast((element) => element.type === 'TextInput') ?? elements.at(-1);
}

/** Focuses the field named `label`, replaces its text and leaves it. */
export async function replaceText(user, label, text) {
  await user.paste(getField(label), text);
}

/** `texts` maps field labels to their new text. */
export async function fillFields(user, texts) {
  for (const [label, text] of Object.entries(texts)) await replaceText(user, label, text);
}

/** Chooses `value` in a `Select`: on the wheel on iOS, and in the dropdown on Android. */
export async function selectOption(user, label, value) {
  if (Platform.OS === 'ios') {
    await pressButton(user, label);
    fireEvent(screen.getByTestId('select-wheel'), 'valueChange', value);
    await pressButton(user, 'Done');
  } else {
    fireEvent(getField(label), 'valueChange', value);
    await flushPendingWork();
  }
}

/** Sets the target of the Calculator through its sheet. */
export async function setTarget(user, { min = '', max = '', basis = 'With k · ISO' }) {
  await pressButton(user, 'Target');
  await fillFields(user, { Min: min, Max: max });
  await pressRadio(user, basis);
  await pressButton(user, 'Set target');
}

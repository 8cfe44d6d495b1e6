import { useEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { parseEntry, type NumberEntry } from '@/lib/units/number-entry';
import type { Quantity } from '@/lib/units/units';

import { useFormatter } from './use-formatter';
import { useOfferKeypadKeys } from './use-keypad-keys';

export interface NumberInputOptions {
  quantity: Quantity;
  entry: NumberEntry;
  onChange(entry: NumberEntry): void;
  onBlur?(): void;
}

interface NumberInput {
  inputRef: RefObject<TextInput | null>;
  isFocused: boolean;
  inputProps: TextInputProps;
}

const MAX_TEXT_LENGTH = 20;

/**
 * Binds a text input to an SI entry. Typed text is shown unchanged until blur, and `onChange` is
 * called for edits only, so a value that is rounded for display is never written back.
 */
export function useNumberInput({
  quantity,
  entry,
  onChange,
  onBlur,
}: NumberInputOptions): NumberInput {
  const formatter = useFormatter();
  const unit = formatter.units[quantity];
  const [isFocused, setIsFocused] = useState(false);
  const [typed, setTyped] = useState<{ text: string; entry: NumberEntry; unit: string }>();
  const inputRef = useRef<TextInput>(null);
  const selection = useRef({ start: 0, end: 0 });
  const [requestedSelection, requestSelection] = useState<{ start: number; end: number }>();

  // In an effect, so that the input already has the text that the selection refers to.
  useEffect(() => {
    if (!requestedSelection) return;
    selection.current = requestedSelection;
    inputRef.current?.setSelection?.(requestedSelection.start, requestedSelection.end);
  }, [requestedSelection]);

  function getText(): string {
    // A slider or stepper can change the entry while the field keeps the focus.
    if (typed?.entry === entry && typed.unit === unit) return typed.text;
    return typeof entry === 'number'
      ? formatter.formatReading(quantity, entry)
      : (entry?.text ?? '');
  }
  const text = getText();

  function changeText(nextText: string): void {
    const nextEntry = parseEntry(nextText, unit, formatter.decimalSeparator);
    setTyped({ text: nextText, entry: nextEntry, unit });
    onChange(nextEntry);
  }

  useOfferKeypadKeys(isFocused, unit, formatter.decimalSeparator, (key) => {
    const { start, end } = selection.current;
    requestSelection({ start: start + 1, end: start + 1 });
    changeText(text.slice(0, start) + key + text.slice(end));
  });

  return {
    inputRef,
    isFocused,
    inputProps: {
      value: text,
      inputMode: 'decimal',
      // Android also selects all at the next layout, which would make a digit replace the first.
      selectTextOnFocus: typed === undefined,
      autoCorrect: false,
      maxLength: MAX_TEXT_LENGTH,
      onChangeText: changeText,
      onSelectionChange: (event) => {
        selection.current = event.nativeEvent.selection;
      },
      onFocus: () => {
        // On iOS, `selectTextOnFocus` does not apply to a direct tap.
        requestSelection({ start: 0, end: text.length });
        setIsFocused(true);
      },
      onBlur: () => {
        setIsFocused(false);
        setTyped(undefined);
        onBlur?.();
      },
    },
  };
}

import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { useEntryError } from '@/hooks/use-entry-error';
import { useFormatter } from '@/hooks/use-formatter';
import { useNumberInput, type NumberInputOptions } from '@/hooks/use-number-input';
import { RADIUS, VERTICAL_HIT_SLOP } from '@/lib/theme/metrics';

import { FieldFrame } from './field-frame';
import { NumberTextInput } from './number-text-input';

interface NumberFieldProps extends NumberInputOptions {
  label: string;
  /**
   * `filled` shows its label and error itself. `outlined` is the large field at the end of a row;
   * the row shows the label, and the error from `useEntryError`.
   */
  variant?: 'filled' | 'outlined';
}

/** A field for an SI value, typed and displayed in the user's unit. */
export function NumberField({
  label,
  variant = 'filled',
  ...options
}: NumberFieldProps): ReactElement {
  const colors = useColors();
  const formatter = useFormatter();
  const { inputRef, isFocused, inputProps } = useNumberInput(options);
  const error = useEntryError(options.quantity, options.entry);
  const focusInput = (): void => inputRef.current?.focus();
  const isFilled = variant === 'filled';

  const input = (
    <NumberTextInput
      ref={inputRef}
      label={label}
      unitLabel={formatter.getUnitLabel(options.quantity)}
      error={error}
      variant={isFilled ? 'statistic' : 'input'}
      align={isFilled ? 'left' : 'right'}
      inputProps={inputProps}
    />
  );

  if (isFilled) {
    return (
      <FieldFrame label={label} error={error} isFocused={isFocused} onPress={focusInput}>
        {input}
      </FieldFrame>
    );
  }

  const focusColor = isFocused ? colors.accentText : colors.inputBorder;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      hitSlop={VERTICAL_HIT_SLOP}
      onPress={focusInput}
      style={[styles.outline, { borderColor: error ? colors.errorText : focusColor }]}
    >
      {input}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  outline: {
    minWidth: 96,
    maxWidth: '70%',
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
});

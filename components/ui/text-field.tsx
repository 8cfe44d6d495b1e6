import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { DEFAULT_MAX_FONT_SCALE, TEXT_STYLES } from '@/lib/theme/typography';

import { FieldFrame } from './field-frame';

type InputProps = Pick<
  TextInputProps,
  'multiline' | 'autoFocus' | 'autoCapitalize' | 'returnKeyType' | 'onSubmitEditing'
>;

interface TextFieldProps extends InputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onBlur?(): void;
  error?: string;
  /** Shows a count near this length. Longer text is never cut: the caller reports an error. */
  lengthLimit?: number;
  ref?: Ref<{ focus(): void }>;
}

/** The character count appears from this share of the limit. */
const COUNT_THRESHOLD = 0.8;

export function TextField({
  label,
  error,
  lengthLimit = Infinity,
  onBlur,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { length } = inputProps.value;
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <FieldFrame
      label={label}
      error={error}
      isFocused={isFocused}
      note={length > lengthLimit * COUNT_THRESHOLD ? `${length}/${lengthLimit}` : undefined}
      onPress={focusInput}
    >
      <TextInput
        {...inputProps}
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error}
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}

        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // A line height on a single-line input misplaces the text on iOS.
  input: {
    fontFamily: TEXT_STYLES.value.fontFamily,
    fontSize: TEXT_STYLES.value.fontSize,
    minHeight: 24,
    padding: 0,
  },
  multiline: { minHeight: 66, maxHeight: 200, textAlignVertical: 'top' },
});

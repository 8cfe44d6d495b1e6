import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { SPACING } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES, TEXT_STYLES } from '@/lib/theme/typography';

import { Text } from './text';

interface NumberTextInputProps {
  label: string;
  unitLabel: string;
  error: string | undefined;
  variant: 'input' | 'statistic';
  align: 'left' | 'right';
  inputProps: TextInputProps;
  ref: Ref<TextInput>;
}

const EMPTY_PLACEHOLDER = '–';

/** A number followed by its unit. An invisible copy of the text gives the input its width. */
export function NumberTextInput({
  label,
  unitLabel,
  error,
  variant,
  align,
  inputProps,
  ref,
}: NumberTextInputProps): ReactElement {
  const colors = useColors();
  const { fontFamily, fontSize, fontVariant } = TEXT_STYLES[variant];
  const color = error ? colors.errorText : colors.text;

  return (
    <View style={styles.row}>
      <View style={[styles.inputArea, align === 'right' && styles.rightAlignedArea]}>
        <View style={styles.sizer} aria-hidden>
          <Text variant={variant} numberOfLines={1}>
            {inputProps.value || EMPTY_PLACEHOLDER}
          </Text>
        </View>
        <TextInput
          {...inputProps}
          ref={ref}
          aria-label={label}
          accessibilityHint={error ?? unitLabel}
          maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
          placeholder={EMPTY_PLACEHOLDER}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          style={[styles.input, { fontFamily, fontSize, fontVariant, color, textAlign: align }]}
        />
      </View>
      <View style={styles.unit} aria-hidden>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}>
          {unitLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  inputArea: { flexShrink: 1, minWidth: SPACING.md },
  rightAlignedArea: { flexGrow: 1 },
  // The padding leaves room for the caret.
  sizer: { opacity: 0, paddingRight: 3 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    includeFontPadding: false,
  },
  unit: { paddingBottom: 2 },
});

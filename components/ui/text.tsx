import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import type { ColorToken } from '@/lib/theme/colors';
import {
  DEFAULT_MAX_FONT_SCALE,
  MAX_FONT_SCALES,
  TEXT_STYLES,
  type TextVariant,
} from '@/lib/theme/typography';

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[variantStyles[variant], styles.text, { color: colors[color], textAlign: align }]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_STYLES);

// Without `flexShrink`, text in a row overflows instead of wrapping.
const styles = StyleSheet.create({ text: { flexShrink: 1 } });

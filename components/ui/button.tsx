import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import type { ColorToken } from '@/lib/theme/colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

interface ButtonProps {
  label: string;
  /** Shown instead of `label`, which stays the accessible name. */
  value?: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** `pill` fits a header; `large` is for a gloved hand. */
  size?: 'pill' | 'regular' | 'large';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Share of the free width inside a `ButtonRow`. */
  grow?: number;
}

const PALETTES: Record<
  ButtonVariant | 'disabled',
  Record<'fill' | 'border' | 'text', ColorToken>
> = {
  primary: { fill: 'accent', border: 'accent', text: 'onAccent' },
  secondary: { fill: 'surface', border: 'gaugeTrack', text: 'text' },
  danger: { fill: 'danger', border: 'danger', text: 'onDanger' },
  disabled: { fill: 'trackBackground', border: 'trackBackground', text: 'textMuted' },
};

export function Button({
  label,
  value,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  grow,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const palette = PALETTES[isDisabled ? 'disabled' : variant];
  const labelVariant = size === 'large' ? 'sheetTitle' : 'button';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-valuetext={value}
      hitSlop={size === 'pill' ? SPACING.xs : undefined}
      style={[
        styles.button,
        styles[size],
        {
          backgroundColor: colors[palette.fill],
          borderColor: colors[palette.border],
          flexGrow: grow,
        },
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[palette.text]} />}
      {icon && !isBusy && <Icon name={icon} color={palette.text} />}
      <Text variant={value ? 'statistic' : labelVariant} color={palette.text} align="center">
        {value ?? label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  pill: { minHeight: 40, borderRadius: RADIUS.pill },
  regular: { minHeight: 52 },
  large: { minHeight: 104 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING, VERTICAL_HIT_SLOP } from '@/lib/theme/metrics';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: 'label' | 'bodyStrong';
}

export function TextButton({
  label,
  onPress,
  icon,
  variant = 'bodyStrong',
}: TextButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} hitSlop={VERTICAL_HIT_SLOP} style={styles.button}>
      {icon && <Icon name={icon} size={16} color="accentText" />}
      <Text variant={variant} color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 40,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import type { ColorToken } from '@/lib/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/metrics';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  color?: ColorToken;
  /** Draws a circle behind the icon, for use over a picture. */
  fill?: ColorToken;
  isDisabled?: boolean;
  /** Makes the button a switch with this state. */
  isChecked?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  fill,
  isDisabled,
  isChecked,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={24} color={isDisabled ? 'inputBorder' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

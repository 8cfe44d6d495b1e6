import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface RowContentProps {
  label: string;
  icon?: IconName;
  value?: string;
  /** `link` ends in a chevron; `danger` is a destructive action. */
  kind?: 'link' | 'action' | 'danger';
  isDisabled?: boolean;
}

/** The look of a row without its behavior, for use as the trigger of a `Select`. */
export function RowContent({
  label,
  icon,
  value,
  kind = 'link',
  isDisabled,
}: RowContentProps): ReactElement {
  const isDanger = kind === 'danger';
  const enabledColor = isDanger ? 'errorText' : 'text';
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={isDanger ? 'errorText' : 'textMuted'} />}
      <View style={styles.texts}>
        <Text variant="value" color={isDisabled ? 'textMuted' : enabledColor}>
          {label}
        </Text>
        {value !== undefined && <Text color="textMuted">{value}</Text>}
      </View>
      {kind === 'link' && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </View>
  );
}

export function ListRow({
  onPress,
  ...content
}: RowContentProps & { onPress(): void }): ReactElement {
  return (
    <Touchable
      label={content.label}
      aria-valuetext={content.value}
      onPress={onPress}
      disabled={content.isDisabled}
    >
      <RowContent {...content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

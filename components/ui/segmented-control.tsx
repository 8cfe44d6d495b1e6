import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { useIsLargeText } from '@/hooks/use-layout';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  /** No segment is selected if no option has this value. */
  value: Value | null | undefined;
  /** Also called when the selected segment is pressed, so that a caller can clear it. */
  onChange(value: NoInfer<Value>): void;
  /** The color token of the view behind the control. */
  parentColor?: 'surface' | 'background';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  parentColor = 'surface',
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const backgroundColor =
    parentColor === 'surface' ? colors.controlBackground : colors.trackBackground;
  const hasSelection = options.some((option) => option.value === value);
  const unselectedStyle = hasSelection
    ? undefined
    : { borderWidth: 1, borderColor: colors.gaugeTrack, backgroundColor: colors.background };
  const selectedStyle = {
    backgroundColor: colors.selectedControl,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor, flexDirection: isLargeText ? 'column' : 'row' }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected ? selectedStyle : unselectedStyle]}>
              <Text variant="control" color={isSelected ? 'text' : 'textMuted'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.control + 2 },
  // Segments share the free width equally, so a long label gets more room than a short one.
  touchArea: { flexGrow: 1, flexShrink: 1, minWidth: 56, padding: 3 },
  segment: {
    flexGrow: 1,
    minHeight: 42,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.control - 1,
  },
});

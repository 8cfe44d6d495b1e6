import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import type { ColorToken } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export type Tone = 'within' | 'above' | 'below' | 'neutral';

interface ToneStyle {
  icon: IconName;
  color: ColorToken;
  fill: ColorToken;
}

/** Each tone has its own icon, so that a status never depends on color alone. */
export const TONE_STYLES: Record<Tone, ToneStyle> = {
  within: { icon: 'checkmark-circle', color: 'withinText', fill: 'withinBackground' },
  above: { icon: 'arrow-up-circle', color: 'aboveText', fill: 'aboveBackground' },
  below: { icon: 'arrow-down-circle', color: 'belowText', fill: 'belowBackground' },
  neutral: { icon: 'information-circle', color: 'textMuted', fill: 'controlBackground' },
};

interface ChipProps {
  tone: Tone;
  label: string;
  /** Replaces the icon of the tone. */
  icon?: IconName;
  testID?: string;
}

export function Chip({ tone, label, icon, testID }: ChipProps): ReactElement {
  const colors = useColors();
  const { color, fill, icon: toneIcon } = TONE_STYLES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      <Icon name={icon ?? toneIcon} size={17} color={color} />
      <Text variant="label" color={color} testID={testID}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    paddingLeft: 7,
    paddingRight: 10,
    paddingVertical: SPACING.xs,
    borderRadius: 14,
  },
});

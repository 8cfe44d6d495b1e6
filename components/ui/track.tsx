import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import type { ColorToken } from '@/lib/theme/colors';
import { getRangeFraction, type Range } from '@/lib/units/range';

interface TrackProps {
  scale: Range;
  /** The on-target part of `scale`. An absent end reaches the end of the track. */
  zone: Partial<Range> | undefined;
  color: ColorToken;
}

const TRACK_HEIGHT = 10;

/** The bar of a slider or gauge, with its green zone. */
export function Track({ scale, zone, color }: TrackProps): ReactElement {
  const colors = useColors();
  const start = getRangeFraction(zone?.min ?? scale.min, scale);
  const end = getRangeFraction(zone?.max ?? scale.max, scale);
  return (
    <View style={[styles.track, { backgroundColor: colors[color] }]}>
      {zone && (
        <View
          testID="target-zone"
          style={[
            styles.zone,
            {
              left: `${start * 100}%`,
              width: `${(end - start) * 100}%`,
              backgroundColor: colors.targetZone,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, overflow: 'hidden' },
  zone: { position: 'absolute', top: 0, bottom: 0 },
});

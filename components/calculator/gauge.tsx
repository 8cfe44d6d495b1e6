import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Track } from '@/components/ui/track';
import { useColors } from '@/hooks/use-colors';
import { getRangeFraction } from '@/lib/units/range';
import { getGaugeScale } from '@/lib/welding/gauge-scale';
import { hasTarget, type Target } from '@/lib/welding/target';

interface GaugeProps {
  heatInputKjMm: number | undefined;
  target: Target;
}

const MARKER_WIDTH = 9;

/** Shows where the result lies relative to the target. The chip states the same in words. */
export function Gauge({ heatInputKjMm, target }: GaugeProps): ReactElement {
  const colors = useColors();
  const scale = getGaugeScale(target);
  const zone = hasTarget(target) ? { min: target.targetMin, max: target.targetMax } : undefined;

  return (
    <View aria-hidden style={styles.gauge}>
      <Track scale={scale} zone={zone} color="gaugeTrack" />
      {heatInputKjMm !== undefined && (
        <View
          style={[
            styles.marker,
            {
              left: `${getRangeFraction(heatInputKjMm, scale) * 100}%`,
              backgroundColor: colors.text,
              borderColor: colors.resultSurface,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { height: 22, justifyContent: 'center' },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: '100%',
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: MARKER_WIDTH / 2,
    borderWidth: 2,
  },
});

import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';

const RIPPLE_OPACITIES = [0.45, 0.6, 0.75, 0.9, 1];

/** A sheet of paper with a bead of overlapping weld ripples. */
export function EmptyReportsPicture(): ReactElement {
  const colors = useColors();
  return (
    <Svg width={72} height={90} viewBox="0 0 72 90">
      <Rect width={72} height={90} rx={10} fill={colors.surface} />
      <Rect x={12} y={14} width={34} height={6} rx={3} fill={colors.textMuted} />
      <Rect x={12} y={26} width={48} height={5} rx={2.5} fill={colors.gaugeTrack} />
      {RIPPLE_OPACITIES.map((opacity, index) => (
        <Circle
          key={opacity}
          cx={20 + index * 8}
          cy={60}
          r={10}
          fill={colors.accent}
          fillOpacity={opacity}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}

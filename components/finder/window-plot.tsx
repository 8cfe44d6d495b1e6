import type { ReactElement } from 'react';
import Svg, { Circle, ClipPath, Defs, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import type { Point, WindowChart } from '@/lib/finder/window-chart';
import { FONTS } from '@/lib/theme/typography';

interface TickLabelProps extends Point {
  text: string;
  anchor: 'middle' | 'end';
}

interface WindowPlotProps {
  chart: WindowChart;
  width: number;
  height: number;
}

const CLIP_ID = 'finder-valid-area';
const LABEL_FONT_SIZE = 11;
/** From the edge of the plot to the anchor of a label. */
const Y_LABEL_OFFSET = { x: -8, y: 4 };
const X_LABEL_OFFSET_Y = 18;

function formatPath(points: Point[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

function TickLabel({ text, x, y, anchor }: TickLabelProps): ReactElement {
  const colors = useColors();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={FONTS.medium}
      fontSize={LABEL_FONT_SIZE}
      fill={colors.textMuted}
    >
      {text}
    </SvgText>
  );
}

/** Lines of one style share a path, because every element is redrawn on each keystroke. */
export function WindowPlot({ chart, width, height }: WindowPlotProps): ReactElement {
  const colors = useColors();
  const formatter = useFormatter();
  const { plot, validArea, xTicks, yTicks, lines, selectedPoint } = chart;
  const gridPath = yTicks.map(({ position }) => `M${plot.left} ${position}H${plot.right}`).join('');

  return (
    <Svg width={width} height={height}>
      <Defs>
        <ClipPath id={CLIP_ID}>
          <Rect
            x={validArea.left}
            y={validArea.top}
            width={validArea.right - validArea.left}
            height={validArea.bottom - validArea.top}
          />
        </ClipPath>
      </Defs>
      <Path d={gridPath} stroke={colors.border} />
      {chart.windowCorners.length > 0 && (
        <Path
          d={formatPath(chart.windowCorners)}
          fill={colors.targetZone}
          fillOpacity={0.2}
          clipPath={`url(#${CLIP_ID})`}
        />
      )}
      <Path
        d={lines.map(formatPath).join('')}
        stroke={colors.targetZone}
        strokeWidth={2}
        clipPath={`url(#${CLIP_ID})`}
      />
      <Path
        d={`M${plot.left} ${selectedPoint.y}H${selectedPoint.x}V${plot.bottom}`}
        fill="none"
        stroke={colors.textMuted}
        strokeDasharray="3 3"
      />
      <Circle
        cx={selectedPoint.x}
        cy={selectedPoint.y}
        r={7}
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={2.5}
      />
      {yTicks.map(({ label, position }, index) => (
        <TickLabel
          key={index}
          text={formatter.formatNumber(label)}
          x={plot.left + Y_LABEL_OFFSET.x}
          y={position + Y_LABEL_OFFSET.y}
          anchor="end"
        />
      ))}
      {xTicks.map(({ label, position }, index) => (
        <TickLabel
          key={index}
          text={formatter.formatNumber(label)}
          x={position}
          y={plot.bottom + X_LABEL_OFFSET_Y}
          anchor="middle"
        />
      ))}
    </Svg>
  );
}

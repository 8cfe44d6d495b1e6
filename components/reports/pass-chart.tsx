import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { TONE_STYLES } from '@/components/ui/chip';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { createPassChart, type ChartBar, type ChartLabel } from '@/lib/reports/pass-chart';
import type { Pass } from '@/lib/reports/schemas';
import type { ColorToken } from '@/lib/theme/colors';
import { FONTS } from '@/lib/theme/typography';
import { isOutsideBand } from '@/lib/units/range';

const CHART_HEIGHT = 124;
const FONT_SIZE = 11;
const MARKER_SIZE = 7;
const MARKER_GAP = 3;
const ZONE_OPACITY = 0.3;

function getBarColor({ verdict }: ChartBar): ColorToken {
  if (!verdict) return 'inputBorder';
  return verdict === 'within' ? 'text' : TONE_STYLES[verdict].color;
}

/** Returns a triangle above the bar that points up or down, so that color is not the only cue. */
function createMarkerPath({ x, y, width, verdict }: ChartBar): string {
  const isAbove = verdict === 'above';
  const baseY = y - MARKER_GAP - (isAbove ? 0 : MARKER_SIZE);
  const tipOffsetY = isAbove ? -MARKER_SIZE : MARKER_SIZE;
  const baseX = x + (width - MARKER_SIZE) / 2;
  return `M${baseX} ${baseY}h${MARKER_SIZE}l${-MARKER_SIZE / 2} ${tipOffsetY}z`;
}

/** One bar for each pass against its own target. Requires at least one pass. */
export function PassChart({ passes }: { passes: Pass[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  // The margin keeps the marker of a narrow last bar inside the drawing.
  const chart = createPassChart(
    passes,
    { width: width - MARKER_SIZE / 2, height: CHART_HEIGHT, fontSize: FONT_SIZE },
    formatter,
  );
  const outsideBars = chart.bars.filter((bar) => isOutsideBand(bar.verdict));
  const numbers = outsideBars.map((bar) => bar.passNumber).join(', ');

  function renderLabels(labels: ChartLabel[], textAnchor: 'start' | 'middle'): ReactElement[] {
    return labels.map(({ text, x, y }) => (
      <SvgText key={`${x} ${y}`} x={x} y={y} textAnchor={textAnchor}>
        {text}
      </SvgText>
    ));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={numbers ? t('reportView.chartWithOutside', { numbers }) : t('reportView.chart')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          {chart.targetZones.map((zone) => (
            <Rect key={zone.x} {...zone} fill={colors.targetZone} fillOpacity={ZONE_OPACITY} />
          ))}
          {chart.bars.map((bar) => (
            <Rect
              key={bar.passNumber}
              x={bar.x}
              y={bar.y}
              width={bar.width}
              height={bar.height}
              rx={bar.cornerRadius}
              fill={colors[getBarColor(bar)]}
              fillOpacity={bar.verdict === 'within' ? 0.8 : 1}
            />
          ))}
          {outsideBars.map((bar) => (
            <Path key={bar.passNumber} d={createMarkerPath(bar)} fill={colors[getBarColor(bar)]} />
          ))}
          <G fill={colors.textMuted} fontFamily={FONTS.medium} fontSize={FONT_SIZE}>
            {renderLabels(chart.limitLabels, 'start')}
            {renderLabels(chart.passLabels, 'middle')}
          </G>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });

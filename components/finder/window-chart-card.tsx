import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { useFinderResult } from '@/hooks/use-finder';
import { useFormatter } from '@/hooks/use-formatter';
import { createWindowChart, getChartParameter } from '@/lib/finder/window-chart';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/lib/theme/metrics';
import { PARAMETER_QUANTITIES, type ArcParameter } from '@/lib/welding/parameters';

import { WindowPlot } from './window-plot';

const PLOT_HEIGHT = 210;
/** The padding of the screen and of the card, on each side. */
const PLOT_INSET = SPACING.lg + SPACING.sm;

function AxisTitle({ parameter }: { parameter: ArcParameter }): ReactElement {
  const { t } = useTranslation();
  const quantity = PARAMETER_QUANTITIES[parameter];
  const unitLabel = useFormatter().getUnitLabel(quantity);
  return (
    <Text variant="caption" color="textMuted">
      {`${t(`quantities.${quantity}`)}, ${unitLabel}`}
    </Text>
  );
}

function Legend(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.legend}>
      <View style={[styles.swatch, { backgroundColor: colors.targetZone }]} />
      <Text variant="caption" color="textMuted">
        {t('finder.chart.onTarget')}
      </Text>
    </View>
  );
}

export function WindowChartCard(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * PLOT_INSET;
  const { solution } = useFinderResult();
  if (!solution?.values) return null;

  const { unknown, values } = solution;
  const xParameter = getChartParameter(unknown);
  const chart = createWindowChart(solution, values, {
    width,
    height: PLOT_HEIGHT,
    units: formatter.units,
  });

  function formatValue(parameter: ArcParameter): string {
    return formatter.formatReadingWithUnit(PARAMETER_QUANTITIES[parameter], values[parameter]);
  }
  const description = t(`finder.chart.description.${PARAMETER_QUANTITIES[unknown]}`, {
    value: formatValue(unknown),
    knownValue: formatValue(xParameter),
  });

  return (
    <Card content="rows">
      <View accessible role="img" aria-label={description} style={styles.chart}>
        <View style={styles.header}>
          <AxisTitle parameter={unknown} />
          <Legend />
        </View>
        <WindowPlot chart={chart} width={width} height={PLOT_HEIGHT} />
        <AxisTitle parameter={xParameter} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  header: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  swatch: { width: 14, height: 4, borderRadius: RADIUS.pill },
});

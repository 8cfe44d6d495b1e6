import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TONE_STYLES } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { joinFacts } from '@/lib/i18n/join-facts';
import { formatFactor, formatReadings, formatResult } from '@/lib/reports/pass-text';
import type { Pass } from '@/lib/reports/schemas';
import { SPACING } from '@/lib/theme/metrics';
import { hasArLength } from '@/lib/welding/readings';
import { getTargetBand } from '@/lib/welding/target';

interface PassRowProps {
  pass: Pass;
  /** The position in the report, from 1. */
  number: number;
  /** Also shows a standard k, which matters in a report that mixes the two bases. */
  isFactorShown?: boolean;
  /** Makes the row a button named "Pass {number}". */
  onPress?(): void;
  /** A control at the end of the row, outside its touch target. */
  accessory?: ReactNode;
}

/** One pass in a `Card` of rows. */
export function PassRow({
  pass,
  number,
  isFactorShown = false,
  onPress,
  accessory,
}: PassRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const band = getTargetBand(pass.heatInputKjMm, pass);
  const temperatureC = pass.interpassTemperatureC;

  const name = t('pdf.passNumber', { number });
  const title = joinFacts([
    pass.layer && t(`layers.${pass.layer}`),
    t(`processes.${pass.process}.name`),
  ]);
  const result = formatResult(pass, formatter);
  const readings = formatReadings(pass.readings, formatter);
  const conditions = joinFacts([
    band && t('pass.target', { limits: formatter.formatTarget(pass) }),
    formatFactor(pass, isFactorShown, t, formatter),
    temperatureC !== undefined && formatter.formatReadingWithUnit('temperature', temperatureC),
    hasArLength(pass.readings) && t('calculator.estimate'),
  ]);
  const description = joinFacts([
    title,
    formatter.appendUnit(result, 'heatInput'),
    band ? t(`bands.${band}`) : t('pdf.verdicts.none'),
    readings,
    conditions,
    pass.note,
  ]);

  const content = (
    <>
      <View style={[styles.number, { backgroundColor: colors.controlBackground }]}>
        <Text variant="control">{number}</Text>
      </View>
      <View style={styles.texts}>
        <View style={styles.headline}>
          <Text variant="bodyStrong">{title}</Text>
          <View style={styles.result}>
            {band && (
              <View style={styles.verdict}>
                <Icon name={TONE_STYLES[band].icon} size={17} color={TONE_STYLES[band].color} />
                <Text variant="label" color={TONE_STYLES[band].color}>
                  {t(`pdf.verdicts.${band}`)}
                </Text>
              </View>
            )}
            <View style={styles.value}>
              <Text variant="statistic">{result}</Text>
              <Text variant="small" color="textMuted">
                {formatter.getUnitLabel('heatInput')}
              </Text>
            </View>
          </View>
        </View>
        <Text variant="caption" color="textMuted">
          {readings}
        </Text>
        {conditions !== '' && (
          <Text variant="caption" color="textMuted">
            {conditions}
          </Text>
        )}
        {pass.note ? <Text variant="caption">{pass.note}</Text> : null}
      </View>
    </>
  );
  const contentStyle = [styles.content, accessory ? undefined : styles.endPadding];

  return (
    <View style={styles.row} testID="pass-row">
      {onPress ? (
        <Touchable label={name} aria-valuetext={description} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={joinFacts([name, description])} style={contentStyle}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  endPadding: { paddingRight: 14 },
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: 10,
  },
  texts: { flex: 1, gap: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  verdict: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 3 },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});

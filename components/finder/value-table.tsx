import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { InlineMessage } from '@/components/ui/inline-message';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppStores } from '@/hooks/use-app-stores';
import { useColors } from '@/hooks/use-colors';
import { useFinderResult } from '@/hooks/use-finder';
import { useFormatter } from '@/hooks/use-formatter';
import type { FinderSolution } from '@/lib/finder/evaluate-draft';
import { getInwardRounding } from '@/lib/finder/finder-target';
import { playStepHaptic } from '@/lib/haptics';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';
import type { Quantity } from '@/lib/units/units';
import { PARAMETER_QUANTITIES } from '@/lib/welding/parameters';

function Cell({ text, quantity }: { text: string; quantity: Quantity }): ReactElement {
  const unitLabel = useFormatter().getUnitLabel(quantity);
  return (
    <View style={styles.cell}>
      <Text variant="statistic">{text}</Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
        {unitLabel}
      </Text>
    </View>
  );
}

interface RowProps {
  index: number;
  heatInput: string;
  /** `undefined` if it is outside the input range. */
  value: string | undefined;
  quantity: Quantity;
  isSelected: boolean;
}

function Row({ index, heatInput, value, quantity, isSelected }: RowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const store = useAppStores().finderDraft;
  const valueText = value ? formatter.appendUnit(value, quantity) : t('finder.status.outOfRange');

  function selectRow(): void {
    playStepHaptic();
    store.commit((draft) => ({ ...draft, selectedRowIndex: index }));
  }

  return (
    <Touchable
      role="radio"
      label={`${formatter.appendUnit(heatInput, 'heatInput')}, ${valueText}`}
      aria-checked={isSelected}
      disabled={!value}
      onPress={selectRow}
      style={[
        styles.row,
        index > 0 && { borderTopWidth: 1, borderColor: colors.border },
        isSelected && { backgroundColor: colors.accentBackground },
      ]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'accentText' : 'inputBorder'}
      />
      <View style={styles.heatInput}>
        <Cell text={heatInput} quantity="heatInput" />
      </View>
      {value ? (
        <Cell text={value} quantity={quantity} />
      ) : (
        <Text variant="caption" color="textMuted">
          {valueText}
        </Text>
      )}
    </Touchable>
  );
}

function Rows({ solution }: { solution: FinderSolution }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card content="rows">
      <View role="radiogroup" aria-label={t('quantities.heatInput')}>
        {solution.rows.map((row, index) => (
          <Row
            key={index}
            index={index}
            heatInput={formatter.formatReading(
              'heatInput',
              row.heatInputKjMm,
              getInwardRounding(row.limit),
            )}
            value={row.value && formatter.formatNumber(row.value.displayed)}
            quantity={PARAMETER_QUANTITIES[solution.unknown]}
            isSelected={row === solution.selectedRow}
          />
        ))}
      </View>
    </Card>
  );
}

/** The value of the unknown at five heat inputs. The selected row is the answer. */
export function ValueTable(): ReactElement {
  const { t } = useTranslation();
  const { draft, solution } = useFinderResult();
  return (
    <Section title={t(`finder.table.${draft.targetMode}`)}>
      {solution ? (
        <Rows solution={solution} />
      ) : (
        <Card content="text">
          <InlineMessage tone="hint" message={t('finder.table.empty')} />
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
  heatInput: { flexGrow: 1 },
  cell: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});

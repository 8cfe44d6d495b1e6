import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineMessage } from '@/components/ui/inline-message';
import { NumberField } from '@/components/ui/number-field';
import { Text } from '@/components/ui/text';
import { useCalculatorDraft, useCalculatorStore } from '@/hooks/use-calculator-draft';
import { useEntryError } from '@/hooks/use-entry-error';
import { setEntry } from '@/lib/calculator/draft-updates';
import { SPACING } from '@/lib/theme/metrics';
import { isUnusualValue, PARAMETER_QUANTITIES, type Parameter } from '@/lib/welding/parameters';

import { ParameterSlider } from './parameter-slider';

interface ParameterRowProps {
  parameter: Parameter;
  /** Shown beside the label. */
  accessory?: ReactNode;
  /** Shown below the slider. */
  message?: ReactNode;
}

/** One parameter: its label, field, slider, steppers and messages. */
export function ParameterRow({ parameter, accessory, message }: ParameterRowProps): ReactElement {
  const { t } = useTranslation();
  const store = useCalculatorStore();
  const process = useCalculatorDraft((draft) => draft.process);
  const entry = useCalculatorDraft((draft) => draft.entries[parameter]);
  const quantity = PARAMETER_QUANTITIES[parameter];
  const label = t(`quantities.${quantity}`);
  const error = useEntryError(quantity, entry);
  const isUnusual =
    !error && typeof entry === 'number' && isUnusualValue(entry, parameter, process);

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <View style={styles.labelArea}>
          <Text variant="bodyStrong" aria-hidden>
            {label}
          </Text>
          {accessory}
        </View>
        <NumberField
          variant="outlined"
          label={label}
          quantity={quantity}
          entry={entry}
          onChange={(nextEntry) => store.update((draft) => setEntry(draft, parameter, nextEntry))}
          onBlur={store.persist}
        />
      </View>
      <ParameterSlider parameter={parameter} />
      <InlineMessage tone="error" message={error} />
      {isUnusual && (
        <InlineMessage
          tone="hint"
          message={t('calculator.unusual', { process: t(`processes.${process}.name`) })}
        />
      )}
      {message}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingTop: 6,
    paddingBottom: 2,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  labelArea: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 100,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});

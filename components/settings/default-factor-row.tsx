import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineMessage } from '@/components/ui/inline-message';
import { NumberField } from '@/components/ui/number-field';
import { Text } from '@/components/ui/text';
import { useDefaultKEntry } from '@/hooks/use-default-k-entry';
import { useEntryError } from '@/hooks/use-entry-error';
import { useFormatter } from '@/hooks/use-formatter';
import { useDefaultK } from '@/hooks/use-preferences';
import { SPACING } from '@/lib/theme/metrics';
import { isStandardK, PROCESS_DEFINITIONS, type Process } from '@/lib/welding/processes';

export function DefaultFactorRow({ process }: { process: Process }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const k = useDefaultK(process);
  const fieldProps = useDefaultKEntry(process);
  const error = useEntryError('k', fieldProps.entry);
  const name = t(`processes.${process}.name`);
  const standardText = formatter.formatReading('k', PROCESS_DEFINITIONS[process].standardK);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color="textMuted">
            {t(`processes.${process}.description`)}
          </Text>
          {!isStandardK(process, k) && (
            <Text variant="caption" color="accentText">
              {t('defaultFactors.standardValue', { k: standardText })}
            </Text>
          )}
        </View>
        <NumberField
          variant="outlined"
          label={t('defaultFactors.field', { process: name })}
          quantity="k"
          {...fieldProps}
        />
      </View>
      <InlineMessage tone="error" message={error} />
      <InlineMessage
        tone="hint"
        message={error && t('defaultFactors.unchanged', { k: formatter.formatReading('k', k) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingHorizontal: 14, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});

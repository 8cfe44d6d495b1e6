import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { usePreference, useSetPreferences } from '@/hooks/use-preferences';
import { SPACING } from '@/lib/theme/metrics';

const DECIMAL_COUNTS = [1, 2, 3];
const SAMPLE_VALUE = 0.8;

export function DecimalsRow(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const setPreferences = useSetPreferences();
  const decimals = usePreference('decimals');
  const options = DECIMAL_COUNTS.map((count) => ({
    value: count,
    label: formatter.formatNumber({ value: SAMPLE_VALUE, decimals: count }),
  }));

  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Icon name="calculator-outline" color="textMuted" />
        <Text variant="value">{t('settings.decimals')}</Text>
      </View>
      <View style={styles.control}>
        <SegmentedControl
          label={t('settings.decimals')}
          options={options}
          value={decimals}
          onChange={(value) => setPreferences({ decimals: value })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  // The control keeps its own width beside the label, and fills the line once it wraps.
  label: { flexDirection: 'row', alignItems: 'center', gap: 10, flexGrow: 100, flexShrink: 1 },
  control: { flexGrow: 1 },
});

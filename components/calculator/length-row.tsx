import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { InlineMessage } from '@/components/ui/inline-message';
import { TextButton } from '@/components/ui/text-button';
import { useArSupport } from '@/hooks/use-ar-support';
import { useCalculatorStore } from '@/hooks/use-calculator-draft';
import { useIsLargeText } from '@/hooks/use-layout';
import { useServices } from '@/hooks/use-services';
import { setLength } from '@/lib/calculator/draft-updates';
import { SPACING } from '@/lib/theme/metrics';

import { ParameterRow } from './parameter-row';
import { PipeLengthButton } from './pipe-length-button';

export function LengthRow(): ReactElement {
  const { t } = useTranslation();
  const { arMeter } = useServices();
  const store = useCalculatorStore();
  const isLargeText = useIsLargeText();
  const support = useArSupport();

  async function measureLength(): Promise<void> {
    Keyboard.dismiss();
    const result = await arMeter.measure();
    if (result.status === 'measured') {
      store.commit((draft) => setLength(draft, result.lengthMm, 'ar'));
    }
  }

  return (
    <ParameterRow
      parameter="lengthMm"
      accessory={
        <View style={[styles.actions, isLargeText && styles.wrapped]}>
          {support === 'supported' && (
            <View style={styles.arButton}>
              <TextButton
                label={t('ar.title')}
                icon="scan-outline"
                variant="label"
                onPress={() => void measureLength()}
              />
            </View>
          )}
          <PipeLengthButton />
        </View>
      }
      message={
        (support === 'unsupported' || support === 'unknown') && (
          <InlineMessage tone="hint" message={t(`ar.availability.${support}`)} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The Ø button's empty side takes the gap before the field, so that the row fits on one line.
  actions: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, marginRight: -SPACING.sm },
  wrapped: { flexWrap: 'wrap' },
  arButton: { flexShrink: 1 },
});

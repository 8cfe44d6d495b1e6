import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCalculatorStore } from '@/hooks/use-calculator-draft';
import { setLength } from '@/lib/calculator/draft-updates';
import { MIN_TOUCH_SIZE, VERTICAL_HIT_SLOP } from '@/lib/theme/metrics';

import { PipeLengthForm } from './pipe-length-form';

const DIAMETER_SIGN = 'Ø';

export function PipeLengthButton(): ReactElement {
  const { t } = useTranslation();
  const store = useCalculatorStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        label={t('pipe.title')}
        hitSlop={VERTICAL_HIT_SLOP}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Text variant="heading" color="accentText">
          {DIAMETER_SIGN}
        </Text>
      </Touchable>
      <Sheet title={t('pipe.title')} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <PipeLengthForm
          onSubmit={(lengthMm) => {
            store.commit((draft) => setLength(draft, lengthMm, 'manual'));
            setIsSheetOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

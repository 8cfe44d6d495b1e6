import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { InlineMessage } from '@/components/ui/inline-message';
import { RowContent } from '@/components/ui/list-row';
import { Select } from '@/components/ui/select';
import { useAppStores } from '@/hooks/use-app-stores';
import { useFinderResult } from '@/hooks/use-finder';
import { useFormatter } from '@/hooks/use-formatter';
import { setDiameter } from '@/lib/finder/draft-updates';
import { getConsumableBand, getCurrentA } from '@/lib/finder/guidance';
import { formatConsumableSize } from '@/lib/finder/guidance-text';
import { SPACING } from '@/lib/theme/metrics';
import {
  CONSUMABLES,
  findConsumableSize,
  type Consumable,
  type ConsumableSize,
} from '@/lib/welding/consumables';

const NO_SIZE = 'none';

interface SizeSelectProps {
  consumable: Consumable;
  size: ConsumableSize | undefined;
}

function SizeSelect({ consumable, size }: SizeSelectProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const store = useAppStores().finderDraft;
  const label = t(`finder.consumable.kinds.${consumable.kind}`);
  const value = size ? String(size.diameterMm) : NO_SIZE;
  const options = [
    { value: NO_SIZE, label: t('finder.consumable.none') },
    ...consumable.sizes.map((option) => ({
      value: String(option.diameterMm),
      label: formatConsumableSize(option, formatter),
    })),
  ];

  function changeSize(nextValue: string): void {
    const diameterMm = nextValue === NO_SIZE ? undefined : Number(nextValue);
    store.commit((draft) => setDiameter(draft, diameterMm));
  }

  return (
    <Select label={label} options={options} value={value} onChange={changeSize}>
      <RowContent label={label} value={options.find((option) => option.value === value)?.label} />
    </Select>
  );
}

/** The optional wire or electrode size with its usual current, if the process has such data. */
export function ConsumableCard(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { draft, solution } = useFinderResult();
  const consumable = CONSUMABLES[draft.process];
  if (!consumable) return null;

  const size = findConsumableSize(draft.process, draft.diametersMm[draft.process]);
  const band = getConsumableBand(draft, solution?.values) ?? 'within';
  const currentA = getCurrentA(draft, solution?.values);
  const message =
    size &&
    t(`finder.consumable.${band}`, {
      current: currentA && formatter.formatReadingWithUnit('current', currentA),
      range: formatter.appendUnit(`${size.usualCurrentA.min}–${size.usualCurrentA.max}`, 'current'),
    });

  return (
    <Card content="rows">
      <SizeSelect consumable={consumable} size={size} />
      {message && (
        <View style={styles.message}>
          <InlineMessage tone={band === 'within' ? 'hint' : 'warning'} message={message} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});

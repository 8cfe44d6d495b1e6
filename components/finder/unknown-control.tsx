import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAppStores } from '@/hooks/use-app-stores';
import { useFinderDraft, useFinderK } from '@/hooks/use-finder';
import { useFormatter } from '@/hooks/use-formatter';
import { setUnknown } from '@/lib/finder/draft-updates';
import { evaluateFinderDraft, getSolution } from '@/lib/finder/evaluate-draft';
import type { ArcParameter } from '@/lib/welding/parameters';

export function UnknownControl(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const store = useAppStores().finderDraft;
  const unknown = useFinderDraft((draft) => draft.unknown);
  const k = useFinderK();

  function changeUnknown(nextUnknown: ArcParameter): void {
    store.commit((draft) => {
      const solution = getSolution(evaluateFinderDraft(draft, k, formatter));
      return setUnknown(draft, nextUnknown, solution?.values);
    });
  }

  return (
    <Section title={t('finder.solveFor')}>
      <SegmentedControl<ArcParameter>
        label={t('finder.solveFor')}
        options={[
          { value: 'currentA', label: t('quantities.current') },
          { value: 'voltageV', label: t('quantities.voltage') },
          { value: 'speedMmMin', label: t('calculator.modes.speed') },
        ]}
        value={unknown}
        onChange={changeUnknown}
        parentColor="background"
      />
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { NumberField } from '@/components/ui/number-field';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { LimitUnitWarning, TargetFields } from '@/components/welding/target-fields';
import { useAppStores } from '@/hooks/use-app-stores';
import { useFinderDraft } from '@/hooks/use-finder';
import { TARGET_MODES } from '@/lib/finder/draft';
import { setTargetEntries, setTargetMode } from '@/lib/finder/draft-updates';

export function TargetSection(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStores().finderDraft;
  const targetMode = useFinderDraft((draft) => draft.targetMode);
  const entries = useFinderDraft((draft) => draft.targetEntries);

  return (
    // The single field is itself labelled with the full title.
    <Section title={targetMode === 'single' ? t('target.label') : t('target.title')}>
      <Card>
        <SegmentedControl
          label={t('finder.targetModes.label')}
          options={TARGET_MODES.map((value) => ({
            value,
            label: t(`finder.targetModes.${value}`),
          }))}
          value={targetMode}
          onChange={(mode) => store.commit((draft) => setTargetMode(draft, mode))}
        />
        {targetMode === 'single' ? (
          <>
            <NumberField
              label={t('target.title')}
              quantity="heatInput"
              entry={entries.single}
              onChange={(single) => store.update((draft) => setTargetEntries(draft, { single }))}
              onBlur={store.persist}
            />
            <LimitUnitWarning entries={[entries.single]} />
          </>
        ) : (
          <TargetFields
            entries={entries}
            onChange={(limits) => store.update((draft) => setTargetEntries(draft, limits))}
            onBlur={store.persist}
          />
        )}
      </Card>
    </Section>
  );
}

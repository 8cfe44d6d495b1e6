import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { FieldPair } from '@/components/ui/field-frame';
import { NumberField } from '@/components/ui/number-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { useCalculatorDraft, useCalculatorStore } from '@/hooks/use-calculator-draft';
import { isNoteTooLong, type DraftDetails } from '@/lib/calculator/pass-conversion';
import { LAYERS, TEXT_LIMITS } from '@/lib/reports/schemas';

/** A card with the optional layer, interpass temperature and note of the draft in context. */
export function PassDetailsFields(): ReactElement {
  const { t } = useTranslation();
  const store = useCalculatorStore();
  const { layer, interpassTemperatureC, note } = useCalculatorDraft((draft) => draft.details);

  function updateDetails(changes: Partial<DraftDetails>): void {
    store.update((draft) => ({ ...draft, details: { ...draft.details, ...changes } }));
  }

  return (
    <Card>
      <SegmentedControl
        label={t('layers.label')}
        options={LAYERS.map((value) => ({ value, label: t(`layers.${value}`) }))}
        value={layer}
        onChange={(value) => {
          updateDetails({ layer: value === layer ? null : value });
          store.persist();
        }}
      />
      <FieldPair>
        <NumberField
          label={t('pass.temperatureField')}
          quantity="temperature"
          entry={interpassTemperatureC}
          onChange={(entry) => updateDetails({ interpassTemperatureC: entry })}
          onBlur={store.persist}
        />
        <TextField
          label={t('pass.noteField')}
          value={note}
          lengthLimit={TEXT_LIMITS.note}
          error={
            isNoteTooLong(note) ? t('pass.textTooLong', { limit: TEXT_LIMITS.note }) : undefined
          }
          returnKeyType="done"
          onChangeText={(text) => updateDetails({ note: text })}
          onBlur={store.persist}
        />
      </FieldPair>
    </Card>
  );
}

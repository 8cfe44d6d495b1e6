import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Section } from '@/components/ui/section';
import { usePreference, useSetPreferences } from '@/hooks/use-preferences';
import {
  HEAT_INPUT_UNITS,
  LENGTH_UNITS,
  SPEED_UNITS,
  UNIT_SETS,
  type LengthUnit,
} from '@/lib/units/units';

import { DecimalsRow } from './decimals-row';
import { InchQuestion } from './inch-question';
import { LanguageRow } from './language-row';
import { SelectRow } from './select-row';

export function UnitsSection(): ReactElement {
  const { t } = useTranslation();
  const setPreferences = useSetPreferences();
  const lengthUnit = usePreference('lengthUnit');
  const speedUnit = usePreference('speedUnit');
  const heatInputUnit = usePreference('heatInputUnit');
  const [isInchQuestionOpen, setIsInchQuestionOpen] = useState(false);

  function changeLengthUnit(unit: LengthUnit): void {
    setPreferences(UNIT_SETS[unit]);
    setIsInchQuestionOpen(unit === 'in');
  }

  return (
    <Section title={t('settings.languageAndUnits')}>
      <Card content="rows">
        <LanguageRow />
        <Divider />
        <SelectRow
          icon="resize-outline"
          label={t('quantities.length')}
          options={LENGTH_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
          value={lengthUnit}
          onChange={changeLengthUnit}
        />
        <Divider />
        <SelectRow
          icon="speedometer-outline"
          label={t('quantities.speed')}
          options={SPEED_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
          value={speedUnit}
          onChange={(value) => setPreferences({ speedUnit: value })}
        />
        <Divider />
        <SelectRow
          icon="flame-outline"
          label={t('quantities.heatInput')}
          options={HEAT_INPUT_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
          value={heatInputUnit}
          onChange={(value) => setPreferences({ heatInputUnit: value })}
        />
        <Divider />
        <DecimalsRow />
      </Card>
      <InchQuestion isOpen={isInchQuestionOpen} onClose={() => setIsInchQuestionOpen(false)} />
    </Section>
  );
}

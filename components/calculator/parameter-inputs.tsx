import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { InlineMessage } from '@/components/ui/inline-message';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useCalculatorDraft, useCalculatorStore } from '@/hooks/use-calculator-draft';
import type { Parameter } from '@/lib/welding/parameters';
import { MODE_PARAMETERS, SPEED_MODES } from '@/lib/welding/readings';

import { DerivedSpeed, DerivedSpeedMessage } from './derived-speed';
import { LengthRow } from './length-row';
import { ParameterRow } from './parameter-row';

/** The mode control and the rows of the selected mode. */
export function ParameterInputs(): ReactElement {
  const { t } = useTranslation();
  const store = useCalculatorStore();
  const speedMode = useCalculatorDraft((draft) => draft.speedMode);

  function renderRow(parameter: Parameter): ReactElement {
    switch (parameter) {
      case 'lengthMm':
        return <LengthRow />;
      case 'timeS':
        return (
          <ParameterRow
            parameter="timeS"
            accessory={<DerivedSpeed />}
            message={<DerivedSpeedMessage />}
          />
        );
      case 'energyKj':
        return (
          <ParameterRow
            parameter="energyKj"
            message={<InlineMessage tone="hint" message={t('calculator.energyHint')} />}
          />
        );
      default:
        return <ParameterRow parameter={parameter} />;
    }
  }

  return (
    <>
      <SegmentedControl
        label={t('calculator.modes.label')}
        parentColor="background"
        options={SPEED_MODES.map((value) => ({ value, label: t(`calculator.modes.${value}`) }))}
        value={speedMode}
        onChange={(value) => store.commit((draft) => ({ ...draft, speedMode: value }))}
      />
      <Card content="rows">
        <View style={styles.rows}>
          {MODE_PARAMETERS[speedMode].map((parameter, index) => (
            <Fragment key={parameter}>
              {index > 0 && <Divider />}
              {renderRow(parameter)}
            </Fragment>
          ))}
        </View>
      </Card>
    </>
  );
}

// Keeps the last steppers clear of the card's corners.
const styles = StyleSheet.create({ rows: { paddingBottom: 4 } });

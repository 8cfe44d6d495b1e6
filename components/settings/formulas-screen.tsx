import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { InlineMessage } from '@/components/ui/inline-message';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { usePreference } from '@/hooks/use-preferences';
import { createWorkedFormulas } from '@/lib/formulas/worked-formulas';
import { SPACING } from '@/lib/theme/metrics';

import { Equation } from './equation';
import { Fact } from './fact';
import { StandardFactors } from './standard-factors';

interface TopicProps {
  title: string;
  message?: string;
  children: ReactNode;
}

function Topic({ title, message, children }: TopicProps): ReactElement {
  return (
    <View style={styles.topic}>
      <View style={styles.texts}>
        <Text variant="sheetTitle" role="heading">
          {title}
        </Text>
        {message && <Text color="textMuted">{message}</Text>}
      </View>
      {children}
    </View>
  );
}

export function FormulasScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const formulas = createWorkedFormulas(t, language, usePreference('lengthUnit'));

  return (
    <Screen kind="stack" title={t('formulas.title')}>
      <Topic title={t('quantities.arcEnergy')} message={t('formulas.arcEnergy')}>
        <Equation formula={formulas.arcEnergy} />
      </Topic>
      <Topic title={t('factor.title')} message={t('formulas.factor')}>
        <Equation formula={formulas.heatInput} />
        <Card content="text">
          <StandardFactors />
        </Card>
      </Topic>
      <Topic title={t('basis.title')}>
        <Card content="text">
          <Fact icon="globe-outline" title={t('basis.withK')} message={t('formulas.withK')} />
          <Fact icon="flag-outline" title={t('basis.withoutK')} message={t('formulas.withoutK')} />
        </Card>
      </Topic>
      <Topic
        title={t('formulas.pulsedTitle')}
        message={t('formulas.pulsed', { mode: t('calculator.modes.energy') })}
      >
        <Equation formula={formulas.pulsedArcEnergy} />
      </Topic>
      <Topic title={t('formulas.measuringTitle')}>
        <Card content="text">
          <Fact icon="play-outline" message={t('formulas.steps.start')} />
          <Fact icon="stop-outline" message={t('formulas.steps.stop')} />
          <Fact icon="resize-outline" message={t('formulas.steps.measure')} />
        </Card>
        <Equation formula={formulas.speed} />
      </Topic>
      <InlineMessage tone="hint" message={t('formulas.disclaimer')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  texts: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingBottom: 2 },
});

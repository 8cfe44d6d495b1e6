import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { InlineMessage } from '@/components/ui/inline-message';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { BasisControl } from '@/components/welding/basis-control';
import { useChooseBasis } from '@/hooks/use-choose-basis';
import { useHasCustomDefaultK } from '@/hooks/use-default-k-entry';
import { usePreference } from '@/hooks/use-preferences';

export function BasisSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const basis = usePreference('heatInputBasis');
  const chooseBasis = useChooseBasis();
  const hasCustomDefaultK = useHasCustomDefaultK();
  return (
    <Section title={t('basis.title')}>
      <Card content="rows">
        <Card>
          <BasisControl basis={basis} onChange={chooseBasis} />
          <InlineMessage tone="hint" message={t('settings.basisWarning')} />
        </Card>
        <Divider />
        <ListRow
          icon="options-outline"
          label={t('defaultFactors.title')}
          value={t(hasCustomDefaultK ? 'defaultFactors.custom' : 'defaultFactors.standard')}
          onPress={() => router.navigate('/settings/default-factors')}
        />
      </Card>
    </Section>
  );
}

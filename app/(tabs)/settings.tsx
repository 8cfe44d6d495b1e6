import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BasisSection } from '@/components/settings/basis-section';
import { DataSection } from '@/components/settings/data-section';
import { UnitsSection } from '@/components/settings/units-section';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen kind="tab" title={t('tabs.settings')}>
      <UnitsSection />
      <BasisSection />
      <DataSection />
      <Card content="rows">
        <ListRow
          icon="book-outline"
          label={t('formulas.title')}
          onPress={() => router.navigate('/settings/formulas')}
        />
        <Divider />
        <ListRow
          icon="lock-closed-outline"
          label={t('privacy.title')}
          onPress={() => router.navigate('/settings/privacy')}
        />
      </Card>
    </Screen>
  );
}

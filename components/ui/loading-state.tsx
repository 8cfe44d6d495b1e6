import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { SPACING } from '@/lib/theme/metrics';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.accentText} aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/hooks/use-go-back';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

import { IconButton } from './icon-button';
import { Text } from './text';

interface HeaderProps {
  title: string;
  accessory?: ReactNode;
}

export function TabHeader({ title, accessory }: HeaderProps): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

export function StackHeader({ title, accessory }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.stackHeader}>
      <View style={styles.side}>
        <IconButton label={t('common.back')} icon="chevron-back" onPress={goBack} />
      </View>
      <Text variant="heading" align="center" role="heading" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>
        <View style={styles.accessory}>{accessory}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  stackHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 52 },
  side: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE + SPACING.lg, paddingRight: SPACING.lg },
  // Balances the back button, so that the title is centered.
  accessory: { minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end' },
  end: { alignItems: 'flex-end' },
});

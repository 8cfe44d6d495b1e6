import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';

const COLLAPSED_LINE_COUNT = 5;

/** A longer description would push the statistics off the first screen. */
const MAX_UNCOLLAPSED_LENGTH = 320;

export function ReportDescription({ description }: { description: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || description.length <= MAX_UNCOLLAPSED_LENGTH) return <Text>{description}</Text>;

  return (
    <View style={styles.collapsed}>
      <Text numberOfLines={COLLAPSED_LINE_COUNT}>{description}</Text>
      <TextButton
        label={t('reportView.readMore')}
        variant="label"
        onPress={() => setIsExpanded(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ collapsed: { alignItems: 'flex-start' } });

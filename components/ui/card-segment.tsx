import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { RADIUS } from '@/lib/theme/metrics';

import { Divider } from './divider';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card in a virtualized list, where the rows cannot share a parent `Card`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast ? styles.last : styles.overlap,
        { backgroundColor: colors.surface },
      ]}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden' },
  // FlashList ignores a height difference of one point, which would leave a gap between rows.
  overlap: { paddingBottom: 1, marginBottom: -1 },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});

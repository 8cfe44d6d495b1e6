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
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {children}
      {!isFirst && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden' },
  // FlashList ignores a height difference of one point, which would leave a gap between rows.
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});

import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useColors } from '@/hooks/use-colors';
import { SPACING } from '@/lib/theme/metrics';

interface SwipeToDeleteProps {
  /** Identifies the row's item. The row closes when a list recycles it for another item. */
  recyclingKey: string;
  onDelete(): void;
  /** The row must ignore presses while `isSwiped`, or releasing a swipe could count as one. */
  children(isSwiped: boolean): ReactNode;
}

/** The button is hidden from screen readers; `children` must offer the same accessibility action. */
export function SwipeToDelete({
  recyclingKey,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [recyclingKey]);

  useLayoutEffect(() => {
    swipeableRef.current?.reset();
  }, [recyclingKey]);

  function renderAction(swipeable: SwipeableMethods): ReactElement {
    return (
      <View aria-hidden>
        <Touchable
          label={t('common.delete')}
          tabIndex={-1}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          style={[styles.action, { backgroundColor: colors.danger }]}
        >
          <Icon name="trash-outline" size={22} color="onDanger" />
          <Text variant="label" color="onDanger">
            {t('common.delete')}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      testID="swipe-row"
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={(_progress, _translation, swipeable) => renderAction(swipeable)}
    >
      {children(isSwiped)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});

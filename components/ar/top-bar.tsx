import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { ArSession } from '@/hooks/ar-session';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';
import { useGoBack } from '@/hooks/use-go-back';
import { getInstruction } from '@/lib/ar/measurement';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/metrics';

/** Close, the current instruction, and the torch. */
export function TopBar({ session }: { session: ArSession }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const goBack = useGoBack();
  const hasTorch = useStore(session, (state) => state.hasTorch);
  const isTorchOn = useStore(session, (state) => state.isTorchOn);
  const instruction = t(`ar.guidance.${useStore(session, getInstruction)}`);
  useAnnouncement(instruction);

  return (
    <View style={styles.bar}>
      <IconButton label={t('common.close')} icon="close" fill="surface" onPress={goBack} />
      <View style={[styles.instruction, { backgroundColor: colors.surface }]}>
        <Text variant="control" align="center" maxFontSizeMultiplier={1.4}>
          {instruction}
        </Text>
      </View>
      <View style={styles.torch}>
        {hasTorch && (
          <IconButton
            label={t('ar.torch')}
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            color={isTorchOn ? 'surface' : 'text'}
            fill={isTorchOn ? 'text' : 'surface'}
            isChecked={isTorchOn}
            onPress={session.toggleTorch}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  instruction: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.sheet,
  },
  torch: { width: MIN_TOUCH_SIZE },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Chip, type Tone } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { Readout } from '@/components/ui/readout';
import { ResultPanel } from '@/components/ui/result-panel';
import { Text } from '@/components/ui/text';
import type { ArSession } from '@/hooks/ar-session';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsShortScreen } from '@/hooks/use-layout';
import { usePreference } from '@/hooks/use-preferences';
import { canAddPoint } from '@/lib/ar/limits';
import {
  getAdvice,
  getDisplayedLengthMm,
  getSurfaceStatus,
  LENGTH_DECIMALS,
  type SurfaceStatus,
} from '@/lib/ar/measurement';
import { SPACING } from '@/lib/theme/metrics';
import { convertFromSi } from '@/lib/units/units';

import { UndoButton } from './undo-button';

const STATUS_CHIPS: Record<SurfaceStatus, { tone: Tone; icon: IconName }> = {
  searching: { tone: 'neutral', icon: 'scan' },
  found: { tone: 'within', icon: 'checkmark-circle' },
  lost: { tone: 'above', icon: 'alert-circle' },
};

interface LengthPanelProps {
  session: ArSession;
  onAddPoint(): void;
  onSubmit(lengthMm: number): void;
}

export function LengthPanel({ session, onAddPoint, onSubmit }: LengthPanelProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const unit = usePreference('lengthUnit');
  const isCompact = useIsShortScreen();
  const lengthMm = useStore(session, (state) => getDisplayedLengthMm(state, unit));
  const pointCount = useStore(session, (state) => state.anchorIds.length);
  const status = useStore(session, getSurfaceStatus);
  const advice = useStore(session, getAdvice);
  const isWarning = advice !== 'estimate';
  useAnnouncement(isWarning ? t(`ar.advice.${advice}`) : undefined);

  const value =
    lengthMm === undefined
      ? undefined
      : formatter.formatNumber({
          value: convertFromSi(lengthMm, unit),
          decimals: LENGTH_DECIMALS[unit],
        });

  return (
    <ResultPanel>
      <View style={styles.readout}>
        <Readout
          label={t('ar.length')}
          value={value}
          unit={formatter.getUnitLabel('length')}
          status={<Chip {...STATUS_CHIPS[status]} label={t(`ar.status.${status}`)} />}
          isCompact={isCompact}
          testID="ar-length-value"
        />
      </View>
      <Text
        variant="caption"
        color={isWarning ? 'accentText' : 'textMuted'}
        maxFontSizeMultiplier={1.4}
      >
        {t(`ar.advice.${advice}`)}
      </Text>
      <View style={styles.actions}>
        <ButtonRow>
          {!isCompact && <UndoButton session={session} />}
          <Button
            label={t('ar.addPoint')}
            icon={isCompact ? undefined : 'add'}
            variant={pointCount < 2 ? 'primary' : 'secondary'}
            grow={1}
            isDisabled={status !== 'found' || !canAddPoint(pointCount)}
            onPress={onAddPoint}
          />
          <Button
            label={t('ar.use')}
            icon={isCompact ? undefined : 'checkmark'}
            grow={1}
            isDisabled={lengthMm === undefined}
            onPress={() => lengthMm !== undefined && onSubmit(lengthMm)}
          />
        </ButtonRow>
      </View>
    </ResultPanel>
  );
}

const styles = StyleSheet.create({
  readout: { paddingTop: 2 },
  actions: { paddingVertical: SPACING.xs + 2 },
});

import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createArSession } from '@/hooks/ar-session';
import { ColorSchemeContext } from '@/hooks/use-colors';
import { useIsShortScreen } from '@/hooks/use-layout';
import { useServices } from '@/hooks/use-services';
import { INTERRUPTED_ERROR_CODE } from '@/lib/ar/contract';
import { playLimitHaptic } from '@/lib/haptics';
import { COLORS } from '@/lib/theme/colors';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/lib/theme/metrics';

import { LengthPanel } from './length-panel';
import { TapArea } from './tap-area';
import { TopBar } from './top-bar';
import { UndoButton } from './undo-button';

interface CameraScreenProps {
  onSubmit(lengthMm: number): void;
  onFailure(): void;
}

export function CameraScreen({ onSubmit, onFailure }: CameraScreenProps): ReactElement {
  const { View: CameraView } = useServices().arCamera;
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const [session] = useState(createArSession);
  const isTorchOn = useStore(session, (state) => state.isTorchOn);
  // Locking the screen would interrupt the session and discard the points.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function addPoint(normalizedX: number, normalizedY: number): Promise<void> {
    if (await session.addPoint(normalizedX, normalizedY)) playLimitHaptic();
  }

  return (
    <ColorSchemeContext value="dark">
      <View style={styles.screen}>
        <StatusBar style="light" />
        <CameraView
          ref={(camera) => session.setCamera(camera)}
          torchEnabled={isTorchOn}
          onArFrame={({ nativeEvent }) => session.receiveFrame(nativeEvent)}
          onArError={({ nativeEvent }) =>
            nativeEvent.code === INTERRUPTED_ERROR_CODE ? session.handleInterruption() : onFailure()
          }
        />
        <TapArea session={session} onTap={(x, y) => void addPoint(x, y)} />
        <View
          style={[
            styles.controls,
            {
              marginTop: insets.top + SPACING.sm,
              marginBottom: Math.max(insets.bottom, SPACING.md),
            },
          ]}
        >
          <TopBar session={session} />
          {isShortScreen && (
            <View style={styles.undo}>
              <UndoButton session={session} isIconOnly />
            </View>
          )}
          <ScrollView style={styles.panel} alwaysBounceVertical={false}>
            <LengthPanel
              session={session}
              onAddPoint={() => void addPoint(0.5, 0.5)}
              onSubmit={onSubmit}
            />
          </ScrollView>
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: COLORS.dark.background },
  controls: {
    flex: 1,
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  // On a short screen "Undo" sits above the panel, which has no room for a second row of buttons.
  undo: { alignSelf: 'flex-start', marginTop: 'auto', marginBottom: SPACING.sm },
  // With large text the panel scrolls, because it must not cover the reticle.
  panel: { flexGrow: 0, maxHeight: '47%', borderRadius: RADIUS.card },
});

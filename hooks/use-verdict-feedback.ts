import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { playLimitHaptic } from '@/lib/haptics';
import type { Band } from '@/lib/units/range';

/** Marks each change of the verdict with a haptic and a screen reader announcement. */
export function useVerdictFeedback(band: Band | undefined): void {
  const { t } = useTranslation();
  const previousBand = useRef(band);

  useEffect(() => {
    if (band && band !== previousBand.current) {
      playLimitHaptic();
      AccessibilityInfo.announceForAccessibility(t(`bands.${band}`));
    }
    previousBand.current = band;
  }, [band, t]);
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { useIsNarrowScreen } from '@/hooks/use-layout';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { PROCESS_DEFINITIONS, PROCESSES, type Process } from '@/lib/welding/processes';

interface ProcessSelectProps {
  process: Process;
  onChange(process: Process): void;
}

/** Returns the ISO 4063 number, and the US name if it differs from the displayed `name`. */
function formatDesignations(process: Process, name: string): string {
  const { isoNumber, usName } = PROCESS_DEFINITIONS[process];
  return usName === name ? String(isoNumber) : `${isoNumber} · ${usName}`;
}

export function ProcessSelect({ process, onChange }: ProcessSelectProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrowScreen = useIsNarrowScreen();
  const getName = (value: Process): string => t(`processes.${value}.name`);
  const options = PROCESSES.map((value) => ({
    value,
    label: `${getName(value)} ${formatDesignations(value, getName(value))} – ${t(`processes.${value}.description`)}`,
  }));

  return (
    <Select label={t('processes.label')} options={options} value={process} onChange={onChange}>
      <View style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        <Text variant="button" maxFontSizeMultiplier={1.3}>
          {getName(process)}
        </Text>
        {!isNarrowScreen && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {formatDesignations(process, getName(process))}
          </Text>
        )}
        <Icon name="chevron-down" size={16} />
      </View>
    </Select>
  );
}

const styles = StyleSheet.create({
  // The margin extends the touch target to 48.
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});

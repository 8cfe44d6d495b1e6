import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Statistic } from '@/components/ui/statistic';
import { useFormatter } from '@/hooks/use-formatter';
import type { HeatInputBasis } from '@/lib/welding/heat-input';
import { isStandardK, type Process } from '@/lib/welding/processes';

interface KStatisticProps {
  process: Process;
  k: number;
  basis: HeatInputBasis;
  onPress(): void;
}

/** The k of a result card, marked if it is not the standard value. */
export function KStatistic({ process, k, basis, onPress }: KStatisticProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isCustom = basis === 'withK' && !isStandardK(process, k);
  return (
    <Statistic
      label={isCustom ? t('factor.custom') : t('quantities.k')}
      value={basis === 'withK' ? formatter.formatReading('k', k) : t('factor.none')}
      isHighlighted={isCustom}
      onPress={onPress}
    />
  );
}

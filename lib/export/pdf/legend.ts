import type { Formatter } from '@/lib/i18n/formatter';
import type { Pass } from '@/lib/reports/schemas';
import { roundReading } from '@/lib/units/reading-precision';
import { removeFloatError } from '@/lib/units/rounding';
import { convertFromSi, convertToSi } from '@/lib/units/units';
import { hasNonStandardK } from '@/lib/welding/calculation';
import { JOULES_PER_KILOJOULE, SECONDS_PER_MINUTE } from '@/lib/welding/heat-input';

import type { ExportContext } from '../export-context';

/** Returns "× 60 ÷ 1000". Factors of 1, and those that both lists contain, are omitted. */
function formatFactors(multipliers: number[], divisors: number[], formatter: Formatter): string {
  function formatTerms(operator: string, factors: number[], oppositeFactors: number[]): string[] {
    return factors
      .filter((factor) => factor !== 1 && !oppositeFactors.includes(factor))
      .map((factor) => `${operator} ${formatter.formatNumber(roundReading(factor, 'mm'))}`);
  }
  return [
    ...formatTerms('×', multipliers, divisors),
    ...formatTerms('÷', divisors, multipliers),
  ].join(' ');
}

/** Returns the formulas and marks that `passes` use. The formulas hold in the displayed units. */
export function createLegendLines(passes: Pass[], { t, formatter }: ExportContext): string[] {
  const { units } = formatter;
  const speedScale = convertToSi(1, units.speed);
  const lengthScale = convertToSi(1, units.length);
  const heatInputScale = removeFloatError(convertFromSi(1, units.heatInput));
  const lines: string[] = [];

  if (passes.some((pass) => pass.readings.speedMode === 'lengthTime')) {
    const factors = formatFactors([SECONDS_PER_MINUTE, lengthScale], [speedScale], formatter);
    lines.push(t('pdf.legend.speed', { factors }));
  }
  if (passes.some((pass) => pass.readings.speedMode !== 'energy')) {
    const multipliers = [SECONDS_PER_MINUTE, heatInputScale];
    const factors = formatFactors(multipliers, [JOULES_PER_KILOJOULE, speedScale], formatter);
    lines.push(t('pdf.legend.arcEnergy', { factors }));
  }
  if (passes.some((pass) => pass.readings.speedMode === 'energy')) {
    const factors = formatFactors([heatInputScale], [lengthScale], formatter);
    lines.push(t('pdf.legend.arcEnergyFromEnergy', { factors }));
  }
  for (const basis of new Set(passes.map((pass) => pass.heatInputBasis))) {
    lines.push(t(`pdf.legend.${basis}`));
  }
  if (passes.some(hasNonStandardK)) lines.push(t('pdf.legend.nonStandardK'));
  return lines.map((line) => line.trim());
}

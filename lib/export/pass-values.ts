import type { Formatter } from '@/lib/i18n/formatter';
import type { Pass } from '@/lib/reports/schemas';
import { getSpeedMmMin } from '@/lib/welding/heat-input';
import { PARAMETER_QUANTITIES, type Parameter } from '@/lib/welding/parameters';
import { getReading } from '@/lib/welding/readings';

// The PDF and the CSV show the same digits. A value that a pass does not have is an empty string.

export function formatParameter(pass: Pass, parameter: Parameter, formatter: Formatter): string {
  const value = getReading(pass.readings, parameter);
  return value === undefined ? '' : formatter.formatReading(PARAMETER_QUANTITIES[parameter], value);
}

/** Returns the entered travel speed, or the one derived from length and time. */
export function formatSpeed(pass: Pass, formatter: Formatter): string {
  return pass.readings.speedMode === 'lengthTime'
    ? formatter.formatComputedValue('speed', getSpeedMmMin(pass.readings))
    : formatParameter(pass, 'speedMmMin', formatter);
}

export function formatTemperature({ interpassTemperatureC }: Pass, formatter: Formatter): string {
  return interpassTemperatureC === undefined
    ? ''
    : formatter.formatReading('temperature', interpassTemperatureC);
}

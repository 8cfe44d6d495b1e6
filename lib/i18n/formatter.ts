import { format as formatWithPattern } from 'date-fns/format';
import type { TFunction } from 'i18next';

import type { DecimalSeparator } from '@/lib/units/parse-number';
import {
  roundComputedValue,
  roundReading,
  type DisplayedNumber,
} from '@/lib/units/reading-precision';
import type { RoundingMode } from '@/lib/units/rounding';
import { getDisplayUnits, type Quantity, type Unit, type UnitPreferences } from '@/lib/units/units';
import type { Calculation } from '@/lib/welding/calculation';
import type { Target } from '@/lib/welding/target';
import { roundHeatInput, roundTargetLimits } from '@/lib/welding/verdict-precision';

import { createDateLocale } from './date-locale';
import { LANGUAGE_DEFINITIONS, type Language } from './languages';
import { parseIsoDate } from './local-date';

type DateStyle = 'dayMonth' | 'short' | 'long' | 'monthYear' | 'dateTime';

/** Formats SI values in the user's language and units. Digits are never grouped. */
export interface Formatter {
  language: Language;
  decimalSeparator: DecimalSeparator;
  units: Record<Quantity, Unit>;
  /** The translated symbol of the displayed unit; empty for k. */
  getUnitLabel(quantity: Quantity): string;
  appendUnit(text: string, quantity: Quantity): string;
  formatNumber(number: DisplayedNumber): string;
  /** An entered value or a limit, with all of its typed digits. */
  formatReading(quantity: Quantity, siValue: number, mode?: RoundingMode): string;
  formatReadingWithUnit(quantity: Quantity, siValue: number): string;
  /** A derived value other than heat input, at the fixed precision of its unit. */
  formatComputedValue(quantity: Quantity, siValue: number, mode?: RoundingMode): string;
  /** A heat input or arc energy. Pass `target` wherever the value appears with a verdict. */
  formatHeatInput(valueKjMm: number, target?: Target): string;
  /** With k = 1 the arc energy is the judged value, so it gets the digits of the heat input. */
  formatArcEnergy(calculation: Calculation): string;
  /** "0.60–1.00", "≥ 0.60" or "≤ 1.00"; empty without a target. */
  formatTarget(target: Target): string;
  /** `isoText` is a local `YYYY-MM-DD` date or an ISO timestamp. */
  formatDate(isoText: string, style: DateStyle): string;
}

interface FormatterOptions extends UnitPreferences {
  language: Language;
  decimals: number;
}

/** A line can break after a slash that precedes a non-ASCII letter, as in "кДж/мм". */
function preventLineBreak(unitLabel: string): string {
  return unitLabel.replace(/\/(?=[^ -~])/, '/\u2060');
}

/** Month names are lower case in most languages, but a heading starts with a capital. */
function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatter(t: TFunction, options: FormatterOptions): Formatter {
  const { language, decimals } = options;
  const { decimalSeparator } = LANGUAGE_DEFINITIONS[language];
  const units = getDisplayUnits(options);
  const dateLocale = createDateLocale(language);
  // Labels are looked up once, because a 200-pass export needs thousands of them.
  const unitLabels = new Map<Unit, string>();

  function formatNumber(number: DisplayedNumber): string {
    return number.value.toFixed(number.decimals).replace('.', decimalSeparator);
  }

  function getUnitLabel(quantity: Quantity): string {
    const unit = units[quantity];
    if (unit === 'ratio') return '';
    const label = unitLabels.get(unit) ?? t(`units.${unit}`);
    unitLabels.set(unit, label);
    return label;
  }

  function appendUnit(text: string, quantity: Quantity): string {
    return `${text}\u00a0${preventLineBreak(getUnitLabel(quantity))}`.trimEnd();
  }

  function formatReading(quantity: Quantity, siValue: number, mode?: RoundingMode): string {
    return formatNumber(roundReading(siValue, units[quantity], mode));
  }

  function formatHeatInput(valueKjMm: number, target: Target = {}): string {
    return formatNumber(roundHeatInput(valueKjMm, target, units.heatInput, decimals));
  }

  function formatTarget(target: Target): string {
    const { min, max } = roundTargetLimits(target, units.heatInput);
    if (min && max) return `${formatNumber(min)}–${formatNumber(max)}`;
    if (min) return `≥ ${formatNumber(min)}`;
    return max ? `≤ ${formatNumber(max)}` : '';
  }

  return {
    language,
    decimalSeparator,
    units,
    getUnitLabel,
    formatNumber,
    formatTarget,
    appendUnit,
    formatReading,
    formatReadingWithUnit: (quantity, siValue) =>
      appendUnit(formatReading(quantity, siValue), quantity),
    formatComputedValue: (quantity, siValue, mode) =>
      formatNumber(roundComputedValue(siValue, units[quantity], mode)),
    formatHeatInput,
    formatArcEnergy: (calculation) =>
      formatHeatInput(calculation.arcEnergyKjMm, calculation.k === 1 ? calculation : {}),
    formatDate: (isoText, style) =>
      capitalizeText(
        formatWithPattern(parseIsoDate(isoText), t(`datePatterns.${style}`), {
          locale: dateLocale,
        }),
      ),
  };
}

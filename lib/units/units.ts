export const LENGTH_UNITS = ['mm', 'in'] as const;
export const SPEED_UNITS = ['mm/min', 'cm/min', 'mm/s', 'in/min'] as const;
export const HEAT_INPUT_UNITS = ['kJ/mm', 'kJ/cm', 'kJ/in'] as const;

export type LengthUnit = (typeof LENGTH_UNITS)[number];
type SpeedUnit = (typeof SPEED_UNITS)[number];
export type HeatInputUnit = (typeof HEAT_INPUT_UNITS)[number];
export type Unit =
  | LengthUnit
  | SpeedUnit
  | HeatInputUnit
  | 'A'
  | 'V'
  | 's'
  | 'kJ'
  | 'celsius'
  | 'fahrenheit'
  | 'ratio';

/** Stored ("SI") units: A, V, mm/min, mm, s, kJ, kJ/mm, a ratio, and °C. */
export type Quantity =
  | 'current'
  | 'voltage'
  | 'speed'
  | 'length'
  | 'time'
  | 'energy'
  | 'heatInput'
  | 'k'
  | 'temperature';

export interface UnitPreferences {
  lengthUnit: LengthUnit;
  speedUnit: SpeedUnit;
  heatInputUnit: HeatInputUnit;
}

interface UnitDefinition {
  /** SI value = (value − `offset`) × `siPerUnit`. */
  siPerUnit: number;
  offset?: number;
  /** Decimals that a reading always shows. */
  minDecimals: number;
  /** Decimals of a converted or computed value, which has no short exact form. */
  roundedDecimals: number;
  /** Increment of a stepper button. */
  step: number;
}

const MM_PER_INCH = 25.4;

export const UNIT_DEFINITIONS: Record<Unit, UnitDefinition> = {
  A: { siPerUnit: 1, minDecimals: 0, roundedDecimals: 1, step: 1 },
  V: { siPerUnit: 1, minDecimals: 1, roundedDecimals: 2, step: 0.1 },
  s: { siPerUnit: 1, minDecimals: 1, roundedDecimals: 1, step: 1 },
  kJ: { siPerUnit: 1, minDecimals: 0, roundedDecimals: 1, step: 1 },
  ratio: { siPerUnit: 1, minDecimals: 2, roundedDecimals: 3, step: 0.05 },
  mm: { siPerUnit: 1, minDecimals: 0, roundedDecimals: 1, step: 1 },
  in: { siPerUnit: MM_PER_INCH, minDecimals: 0, roundedDecimals: 2, step: 0.125 },
  'mm/min': { siPerUnit: 1, minDecimals: 0, roundedDecimals: 1, step: 5 },
  'cm/min': { siPerUnit: 10, minDecimals: 0, roundedDecimals: 2, step: 0.5 },
  'mm/s': { siPerUnit: 60, minDecimals: 1, roundedDecimals: 3, step: 0.1 },
  'in/min': { siPerUnit: MM_PER_INCH, minDecimals: 1, roundedDecimals: 2, step: 0.1 },
  'kJ/mm': { siPerUnit: 1, minDecimals: 2, roundedDecimals: 4, step: 0.05 },
  'kJ/cm': { siPerUnit: 1 / 10, minDecimals: 1, roundedDecimals: 3, step: 0.5 },
  'kJ/in': { siPerUnit: 1 / MM_PER_INCH, minDecimals: 1, roundedDecimals: 2, step: 1 },
  celsius: { siPerUnit: 1, minDecimals: 0, roundedDecimals: 1, step: 1 },
  fahrenheit: { siPerUnit: 5 / 9, offset: 32, minDecimals: 0, roundedDecimals: 1, step: 1 },
};

/** The units that choosing a length unit selects. */
export const UNIT_SETS: Record<LengthUnit, UnitPreferences> = {
  mm: { lengthUnit: 'mm', speedUnit: 'mm/min', heatInputUnit: 'kJ/mm' },
  in: { lengthUnit: 'in', speedUnit: 'in/min', heatInputUnit: 'kJ/in' },
};

/** Returns the displayed unit of each quantity. The temperature unit follows the length unit. */
export function getDisplayUnits(preferences: UnitPreferences): Record<Quantity, Unit> {
  return {
    current: 'A',
    voltage: 'V',
    speed: preferences.speedUnit,
    length: preferences.lengthUnit,
    time: 's',
    energy: 'kJ',
    heatInput: preferences.heatInputUnit,
    k: 'ratio',
    temperature: preferences.lengthUnit === 'in' ? 'fahrenheit' : 'celsius',
  };
}

export function convertToSi(value: number, unit: Unit): number {
  const { siPerUnit, offset = 0 } = UNIT_DEFINITIONS[unit];
  return (value - offset) * siPerUnit;
}

export function convertFromSi(siValue: number, unit: Unit): number {
  const { siPerUnit, offset = 0 } = UNIT_DEFINITIONS[unit];
  return siValue / siPerUnit + offset;
}

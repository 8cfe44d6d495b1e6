import { isOutsideBand } from '@/lib/units/range';
import type { HeatInputBasis } from '@/lib/welding/heat-input';
import { getTargetBand, type Target } from '@/lib/welding/target';

import type { Pass } from './schemas';

export interface VerdictCounts {
  outsideCount: number;
  /** Passes without a target. */
  uncheckedCount: number;
}

export interface PassStatistics extends VerdictCounts {
  /** The first passes with the lowest and the highest heat input. */
  minPass: Pass;
  maxPass: Pass;
  /** The arithmetic mean, not weighted by length. */
  averageKjMm: number;
  /** Empty unless all passes have the same limits. The average is displayed against it. */
  sharedTarget: Target;
  basis: HeatInputBasis | 'mixed';
}

export function countVerdicts(passes: Pass[]): VerdictCounts {
  const bands = passes.map((pass) => getTargetBand(pass.heatInputKjMm, pass));
  return {
    outsideCount: bands.filter(isOutsideBand).length,
    uncheckedCount: bands.filter((band) => band === undefined).length,
  };
}

/** Returns `undefined` if `passes` is empty. */
export function calculatePassStatistics(passes: Pass[]): PassStatistics | undefined {
  const [firstPass] = passes;
  if (!firstPass) return undefined;

  const hasOneBasis = passes.every((pass) => pass.heatInputBasis === firstPass.heatInputBasis);
  const { targetMin, targetMax } = firstPass;
  const hasOneTarget = passes.every(
    (pass) => pass.targetMin === targetMin && pass.targetMax === targetMax,
  );
  return {
    ...countVerdicts(passes),
    minPass: passes.reduce((min, pass) => (pass.heatInputKjMm < min.heatInputKjMm ? pass : min)),
    maxPass: passes.reduce((max, pass) => (pass.heatInputKjMm > max.heatInputKjMm ? pass : max)),
    averageKjMm: passes.reduce((sum, pass) => sum + pass.heatInputKjMm, 0) / passes.length,
    sharedTarget: hasOneTarget ? { targetMin, targetMax } : {},
    basis: hasOneBasis ? firstPass.heatInputBasis : 'mixed',
  };
}

import type { Range } from '@/lib/units/range';

import type { Target } from './target';

/** Covers common manual and semi-automatic welding, in kJ/mm. */
const SCALE_WITHOUT_TARGET: Range = { min: 0, max: 3 };

/** The margin on each side of the target, as a multiple of the target's width. */
const MARGIN_RATIO = 0.75;

/** Returns the heat input range in kJ/mm that the gauge spans, so that each limit is well inside. */
export function getGaugeScale({ targetMin, targetMax }: Target): Range {
  const limit = targetMax ?? targetMin;
  if (limit === undefined) return SCALE_WITHOUT_TARGET;

  const width = limit - (targetMin ?? limit);
  if (targetMin === undefined || width <= 0) return { min: 0, max: limit * 2 };
  return { min: targetMin - width * MARGIN_RATIO, max: limit + width * MARGIN_RATIO };
}

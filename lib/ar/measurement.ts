import { isWithinRange } from '@/lib/units/range';
import { roundToDecimals } from '@/lib/units/rounding';
import { convertFromSi, convertToSi, type LengthUnit } from '@/lib/units/units';
import { INPUT_RANGES } from '@/lib/welding/parameters';

import type { ArFrame } from './contract';
import { getGuidanceCode, type GuidanceCode } from './guidance';
import { canAddPoint, hasShortSegment, shouldAdviseTape } from './limits';
import { calculatePathLengthMm, getPathPoints } from './path-length';

/** More decimals would suggest an accuracy that AR does not have. */
export const LENGTH_DECIMALS: Record<LengthUnit, number> = { mm: 0, in: 1 };

export interface Measurement {
  /** `undefined` before the first frame, and whenever the latest one is stale. */
  frame: ArFrame | undefined;
  /** In path order. */
  anchorIds: string[];
  /** Why the latest tap added no point, or why the points were discarded. */
  problem: 'missed' | 'interrupted' | undefined;
}

export type SurfaceStatus = 'searching' | 'found' | 'lost';

type Instruction =
  | Exclude<GuidanceCode, 'ready'>
  | NonNullable<Measurement['problem']>
  | 'addStart'
  | 'addEnd'
  | 'addCurve'
  | 'pointLimit';

export function isTracking(frame: ArFrame | undefined): frame is ArFrame {
  return frame?.trackingState === 'tracking';
}

/**
 * Returns the path length, rounded as it is displayed in `unit`. Returns `undefined` unless the
 * camera and all points are tracked and the length field would accept the value.
 */
export function getDisplayedLengthMm(
  { frame, anchorIds }: Measurement,
  unit: LengthUnit,
): number | undefined {
  const lengthMm = isTracking(frame) ? calculatePathLengthMm(frame.anchors, anchorIds) : undefined;
  if (lengthMm === undefined) return undefined;
  const displayedValue = roundToDecimals(convertFromSi(lengthMm, unit), LENGTH_DECIMALS[unit]);
  const displayedLengthMm = convertToSi(displayedValue, unit);
  return isWithinRange(displayedLengthMm, INPUT_RANGES.length) ? displayedLengthMm : undefined;
}

export function getSurfaceStatus({ frame, anchorIds }: Measurement): SurfaceStatus {
  const isPathTracked = isTracking(frame) && getPathPoints(frame.anchors, anchorIds) !== undefined;
  if (!isPathTracked) return anchorIds.length > 0 ? 'lost' : 'searching';
  return frame.centerHits.length > 0 ? 'found' : 'searching';
}

/** Returns what the user should do next. A tracking problem takes precedence over the next step. */
export function getInstruction(measurement: Measurement): Instruction {
  const { frame, anchorIds, problem } = measurement;
  const guidanceCode = getGuidanceCode(frame);
  if (frame && guidanceCode !== 'ready' && guidanceCode !== 'searching') return guidanceCode;
  if (getSurfaceStatus(measurement) === 'lost') return 'trackingLost';
  if (problem) return problem;
  if (anchorIds.length === 0) return guidanceCode === 'ready' ? 'addStart' : guidanceCode;
  if (anchorIds.length === 1) return 'addEnd';
  return canAddPoint(anchorIds.length) ? 'addCurve' : 'pointLimit';
}

export function getAdvice({
  frame,
  anchorIds,
}: Measurement): 'estimate' | 'shortWeld' | 'closePoints' {
  if (!isTracking(frame)) return 'estimate';
  const lengthMm = calculatePathLengthMm(frame.anchors, anchorIds);
  if (lengthMm !== undefined && shouldAdviseTape(lengthMm, frame.hasLidar)) return 'shortWeld';
  return hasShortSegment(getPathPoints(frame.anchors, anchorIds) ?? [])
    ? 'closePoints'
    : 'estimate';
}

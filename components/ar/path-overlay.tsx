import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import type { ArSession } from '@/hooks/ar-session';
import { useColors } from '@/hooks/use-colors';
import { isTracking } from '@/lib/ar/measurement';
import { buildOverlayShapes } from '@/lib/ar/overlay-shapes';
import type { Viewport } from '@/lib/ar/projection';

const OUTLINE_WIDTH = 3;
const PREVIEW_DASHES = [1, 9];
const SEARCHING_DASHES = [4, 8];

interface OutlinedPathProps {
  path: string;
  width: number;
  dashes?: number[];
}

/** The dark outline keeps a light stroke visible on bright steel. */
function OutlinedPath({ path, width, dashes }: OutlinedPathProps): ReactElement | null {
  const colors = useColors();
  if (!path) return null;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeDasharray={dashes}>
      <Path d={path} stroke={colors.scrim} strokeWidth={width + OUTLINE_WIDTH} />
      <Path d={path} stroke={colors.text} strokeWidth={width} />
    </G>
  );
}

interface PathOverlayProps {
  session: ArSession;
  viewport: Viewport;
}

/** The line, its points and the reticle. This is the only component that renders on every frame. */
export function PathOverlay({ session, viewport }: PathOverlayProps): ReactElement {
  const colors = useColors();
  const { frame, anchorIds } = useStore(session);
  const shapes = isTracking(frame) ? buildOverlayShapes(frame, anchorIds, viewport) : undefined;
  const center = { cx: viewport.width / 2, cy: viewport.height / 2 };

  return (
    <Svg width={viewport.width} height={viewport.height} aria-hidden>
      {shapes?.reticlePath ? (
        <>
          <OutlinedPath path={shapes.reticlePath} width={2.5} />
          <Circle {...center} r={4} fill={colors.text} stroke={colors.shadow} strokeWidth={2} />
        </>
      ) : (
        <Circle
          {...center}
          r={34}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={SEARCHING_DASHES}
          opacity={0.7}
        />
      )}
      {shapes && (
        <>
          <OutlinedPath path={shapes.previewPath} width={4} dashes={PREVIEW_DASHES} />
          <OutlinedPath path={shapes.linePath} width={4} />
          {shapes.points.map(({ x, y }, index) => {
            const radius = index === 0 || index === shapes.points.length - 1 ? 10 : 6;
            return (
              <G key={index} testID="ar-point">
                <Circle cx={x} cy={y} r={radius + OUTLINE_WIDTH} fill={colors.shadow} />
                <Circle
                  cx={x}
                  cy={y}
                  r={radius}
                  fill={colors.accent}
                  stroke={colors.text}
                  strokeWidth={3}
                />
              </G>
            );
          })}
        </>
      )}
    </Svg>
  );
}

import { useEffect, useRef, type ReactElement } from 'react';

import { getCameraMatrices, WELD_END, WELD_START, type PlatePoint } from '@/dev/fakes/ar/scene';
import type { CameraDisplay, CameraPictureProps } from '@/dev/fakes/ar/simulated-camera-view';
import { transformVector, type Vector4 } from '@/lib/ar/geometry';

import { drawPlate, PLATE_PX_PER_M, PLATE_SIZE_PX } from './draw-plate';

const KEY_STEP_M = 0.01;
const KEY_DIRECTIONS: Record<string, PlatePoint> = {
  ArrowLeft: { x: -1, z: 0 },
  ArrowRight: { x: 1, z: 0 },
  ArrowUp: { x: 0, z: -1 },
  ArrowDown: { x: 0, z: 1 },
};

function getAspectRatio(): number {
  return innerWidth / innerHeight;
}

/** Returns the CSS transform from plate pixels, about the plate's centre, to window pixels. */
function getPlateTransform(target: PlatePoint): string {
  const { viewMatrix, projectionMatrix } = getCameraMatrices(target, getAspectRatio());
  function getColumn(worldVector: Vector4): Vector4 {
    const [x, y, , w] = transformVector(projectionMatrix, transformVector(viewMatrix, worldVector));
    return [((w + x) * innerWidth) / 2, ((w - y) * innerHeight) / 2, 0, w];
  }
  const columns = [
    getColumn([1 / PLATE_PX_PER_M, 0, 0, 0]),
    getColumn([0, 0, 1 / PLATE_PX_PER_M, 0]),
    [0, 0, 1, 0],
    getColumn([0, 0, 0, 1]),
  ];
  return `matrix3d(${columns.join()})`;
}

function moveTarget(target: PlatePoint, key: string): void {
  target.x += (KEY_DIRECTIONS[key]?.x ?? 0) * KEY_STEP_M;
  target.z += (KEY_DIRECTIONS[key]?.z ?? 0) * KEY_STEP_M;
}

/** An invisible element, from which a browser test reads where `point` is drawn. */
function Marker({ id, point }: { id: string; point: PlatePoint }): ReactElement {
  return <i id={id} style={{ left: point.x * PLATE_PX_PER_M, top: point.z * PLATE_PX_PER_M }} />;
}

function CameraPicture({
  world: { target, scenario },
  torchEnabled,
  getImage,
}: CameraPictureProps & { getImage(): ImageData }): ReactElement {
  const plateRef = useRef<HTMLDivElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => canvasRef.current?.getContext('2d')?.putImageData(getImage(), 0, 0), [getImage]);

  useEffect(() => {
    function updatePlate(): void {
      const brightness = (scenario.arInsufficientLight ? 0.3 : 0.82) + (torchEnabled ? 0.15 : 0);
      const blurPx = scenario.arExcessiveMotion ? 6 : 0;
      plateRef.current?.style.setProperty('transform', getPlateTransform(target));
      canvasRef.current?.style.setProperty('filter', `brightness(${brightness}) blur(${blurPx}px)`);
      requestId = requestAnimationFrame(updatePlate);
    }
    let requestId = requestAnimationFrame(updatePlate);
    return () => cancelAnimationFrame(requestId);
  }, [scenario, target, torchEnabled]);

  useEffect(() => {
    const handleKeyDown = ({ key }: KeyboardEvent): void => moveTarget(target, key);
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  }, [target]);

  return (
    <div className="camera-display" aria-hidden>
      <div ref={plateRef}>
        <canvas ref={canvasRef} {...PLATE_SIZE_PX} />
        <Marker id="weld-start" point={WELD_START} />
        <Marker id="weld-end" point={WELD_END} />
      </div>
    </div>
  );
}

export function createCameraDisplay(): CameraDisplay {
  let image: ImageData | undefined;
  const getImage = (): ImageData => (image ??= drawPlate());
  return { Picture: (props) => <CameraPicture {...props} getImage={getImage} />, getAspectRatio };
}

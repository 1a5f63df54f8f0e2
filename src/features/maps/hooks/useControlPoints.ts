import { useMemo, useState } from 'react';

import type { LatLng } from '@/domain/geometry/types';
import {
  alignImage,
  type ControlPoint,
  type ImageAlignment,
  isPixelDistinct,
  isPositionDistinct,
} from '@/domain/maps/alignImage';
import type { PlanePoint, Size } from '@/domain/maps/types';

/** Each control point is marked on the picture, then on the map. */
export type AlignmentStep =
  { name: 'picture' } | { name: 'map'; pixel: PlanePoint } | { name: 'review' };

export interface ControlPoints {
  step: AlignmentStep;
  points: ControlPoint[];
  alignment: ImageAlignment | null;
  /** Why the last mark was refused. */
  problem: 'outsidePicture' | 'samePoint' | null;
  markPixel: (pixel: PlanePoint) => void;
  markPosition: (position: LatLng) => void;
  addPoint: () => void;
  undoStep: () => void;
}

export function useControlPoints(size: Size): ControlPoints {
  const [step, setStep] = useState<AlignmentStep>({ name: 'picture' });
  const [points, setPoints] = useState<ControlPoint[]>([]);
  const [problem, setProblem] = useState<ControlPoints['problem']>(null);
  const alignment = useMemo(() => alignImage(size, points), [size, points]);

  function goToStep(nextStep: AlignmentStep, nextPoints = points) {
    setStep(nextStep);
    setPoints(nextPoints);
    setProblem(null);
  }

  function markPixel(pixel: PlanePoint) {
    const isInside =
      pixel.x >= 0 && pixel.y >= 0 && pixel.x <= size.width && pixel.y <= size.height;
    if (!isInside) setProblem('outsidePicture');
    else if (!isPixelDistinct(points, pixel)) setProblem('samePoint');
    else goToStep({ name: 'map', pixel });
  }

  function markPosition(position: LatLng) {
    if (step.name !== 'map') return;
    if (!isPositionDistinct(points, position)) return setProblem('samePoint');
    const nextPoints = [...points, { pixel: step.pixel, position }];
    goToStep({ name: alignImage(size, nextPoints) ? 'review' : 'picture' }, nextPoints);
  }

  function undoStep() {
    const lastPoint = points.at(-1);
    if (step.name === 'map') goToStep({ name: 'picture' });
    else if (step.name === 'picture' && alignment) goToStep({ name: 'review' });
    else if (lastPoint) goToStep({ name: 'map', pixel: lastPoint.pixel }, points.slice(0, -1));
  }

  return {
    step,
    points,
    alignment,
    problem,
    markPixel,
    markPosition,
    addPoint: () => goToStep({ name: 'picture' }),
    undoStep,
  };
}

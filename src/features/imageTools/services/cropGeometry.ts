import { clamp, type Point, type Rect, type Size } from '@/imaging/geometry';

/** How far from an edge, in points, a touch still holds it. */
export const HANDLE_REACH = 24;
const MIN_CROP_FRACTION = 0.05;

/** On each axis, the edge that a drag moves. A drag that holds no edge moves the whole crop. */
export interface CropHandle {
  x: 'start' | 'end' | null;
  y: 'start' | 'end' | null;
}

function findEdge(position: number, start: number, length: number): CropHandle['x'] {
  'worklet';
  const startDistance = Math.abs(position - start);
  const endDistance = Math.abs(position - start - length);
  if (Math.min(startDistance, endDistance) > HANDLE_REACH) return null;
  return startDistance < endDistance ? 'start' : 'end';
}

/** `crop` is in fractions of `frameSize`, and `touch` is in points. */
export function findCropHandle(crop: Rect, touch: Point, frameSize: Size): CropHandle {
  'worklet';
  return {
    x: findEdge(touch.x, crop.x * frameSize.width, crop.width * frameSize.width),
    y: findEdge(touch.y, crop.y * frameSize.height, crop.height * frameSize.height),
  };
}

function dragEdge(edge: CropHandle['x'], start: number, length: number, offset: number) {
  'worklet';
  if (edge === 'start') {
    const newStart = clamp(start + offset, 0, start + length - MIN_CROP_FRACTION);
    return { start: newStart, length: start + length - newStart };
  }
  if (edge === 'end')
    return { start, length: clamp(length + offset, MIN_CROP_FRACTION, 1 - start) };
  return { start, length };
}

/** `offset` is in fractions, like `crop`. The result stays inside the image. */
export function dragCrop(crop: Rect, handle: CropHandle, offset: Point): Rect {
  'worklet';
  if (!handle.x && !handle.y) {
    return {
      ...crop,
      x: clamp(crop.x + offset.x, 0, 1 - crop.width),
      y: clamp(crop.y + offset.y, 0, 1 - crop.height),
    };
  }
  const horizontal = dragEdge(handle.x, crop.x, crop.width, offset.x);
  const vertical = dragEdge(handle.y, crop.y, crop.height, offset.y);
  return {
    x: horizontal.start,
    width: horizontal.length,
    y: vertical.start,
    height: vertical.length,
  };
}

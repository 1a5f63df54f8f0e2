import { dragCrop, findCropHandle } from '../services/cropGeometry';

const CROP = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };
const FRAME_SIZE = { width: 400, height: 400 };

it.each([
  ['a corner', { x: 110, y: 290 }, { x: 'start', y: 'end' }],
  ['an edge', { x: 320, y: 200 }, { x: 'end', y: null }],
  ['no edge', { x: 200, y: 200 }, { x: null, y: null }],
])('finds %s under a touch', (_name, touch, expectedHandle) => {
  expect(findCropHandle(CROP, touch, FRAME_SIZE)).toEqual(expectedHandle);
});

it('keeps the opposite corner in place', () => {
  expect(dragCrop(CROP, { x: 'start', y: 'start' }, { x: 0.25, y: -0.125 })).toEqual({
    x: 0.5,
    y: 0.125,
    width: 0.25,
    height: 0.625,
  });
});

it('stops a corner at the edge of the image', () => {
  const crop = dragCrop(CROP, { x: 'end', y: 'end' }, { x: 2, y: 2 });

  expect(crop).toEqual({ x: 0.25, y: 0.25, width: 0.75, height: 0.75 });
});

it('stops an edge before it crosses the opposite one', () => {
  expect(dragCrop(CROP, { x: 'end', y: null }, { x: -2, y: 0 }).width).toBe(0.05);
});

it('moves the whole crop, inside the image, when no edge is held', () => {
  const crop = dragCrop(CROP, { x: null, y: null }, { x: 2, y: -0.125 });

  expect(crop).toEqual({ x: 0.5, y: 0.125, width: 0.5, height: 0.5 });
});

import { WHOLE_PHOTO } from '@contracts/documentWorker/scanOperations';

import { moveCorner } from '../screens/ScanCropScreen/moveCorner';

test('a corner stops at the edge of the photo', () => {
  expect(moveCorner(WHOLE_PHOTO, 0, { x: -0.3, y: 0.2 })[0]).toEqual({ x: 0, y: 0.2 });
});

test('a move that would fold the outline is ignored', () => {
  expect(moveCorner(WHOLE_PHOTO, 0, { x: 0.8, y: 0.8 })).toEqual(WHOLE_PHOTO);
});

import { centerBox, moveBox, resizeBox, scaleBox, transferBox } from '../pageBoxes';
import { movePagesEarlier, movePagesLater, rotatePages } from '../pageOrder';
import { groupPages, parsePageRanges } from '../pageRanges';

describe('parsePageRanges', () => {
  test.each([
    ['1-3, 5', [[0, 1, 2], [4]]],
    [' १ – २ ,४ ', [[0, 1], [3]]],
    ['4-', [[3, 4]]],
    ['3 1', [[2], [0]]],
  ])('reads "%s"', (text, groups) => {
    expect(parsePageRanges(text, 5)).toEqual(groups);
  });

  test.each(['', '0', '6', '3-2', '1-6', '-2', '1.5', 'two', '1--2'])(
    'refuses "%s" for 5 pages',
    text => {
      expect(parsePageRanges(text, 5)).toBeNull();
    },
  );
});

test('groupPages leaves the remainder in the last group', () => {
  expect(groupPages(5, 2)).toEqual([[0, 1], [2, 3], [4]]);
});

describe('page order', () => {
  const pages = [0, 1, 2, 3].map(pageIndex => ({ pageIndex, quarterTurnCount: 3 }));
  const getOrder = editedPages => editedPages.map(page => page.pageIndex);

  test('moves adjacent selected pages earlier together', () => {
    expect(getOrder(movePagesEarlier(pages, new Set([2, 3])))).toEqual([0, 2, 3, 1]);
  });

  test('keeps a selected last page where it is, and moves the others later', () => {
    expect(getOrder(movePagesLater(pages, new Set([0, 3])))).toEqual([1, 0, 2, 3]);
  });

  test('turns only the selected pages, wrapping at a full turn', () => {
    expect(rotatePages(pages, new Set([1])).map(page => page.quarterTurnCount)).toEqual([
      3, 0, 3, 3,
    ]);
  });
});

describe('page boxes', () => {
  const box = { x: 0.25, y: 0.5, width: 0.5, height: 0.25 };

  test('a move stops at the edges of the page', () => {
    expect(moveBox(box, { x: 1, y: -1 })).toEqual({ ...box, x: 0.5, y: 0 });
  });

  test('a resize changes the sides independently', () => {
    expect(resizeBox(box, { x: -0.25, y: 1 })).toEqual({ ...box, width: 0.25, height: 0.5 });
  });

  test('scaling keeps the proportions up to the edge of the page', () => {
    expect(scaleBox(box, { x: 1, y: 0 })).toEqual({ ...box, width: 0.75, height: 0.375 });
  });

  test('a box taller than the page shrinks to fit', () => {
    expect(centerBox({ width: 1, height: 2 }, { x: 0.5, y: 0.5 })).toEqual({
      x: 0.25,
      y: 0,
      width: 0.5,
      height: 1,
    });
  });

  test('a square box stays square on a page of another shape', () => {
    const square = { x: 0.25, y: 0.375, width: 0.5, height: 0.25 };
    expect(transferBox(square, { width: 100, height: 200 }, { width: 100, height: 100 })).toEqual({
      x: 0.25,
      y: 0.25,
      width: 0.5,
      height: 0.5,
    });
  });
});

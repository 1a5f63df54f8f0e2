import {
  CORNER_A,
  CORNER_B,
  CORNER_C,
  createWavyOutline,
  getPosition,
  L_SHAPE,
  SQUARE,
} from '@test/fixtures/plots';

import { divideIntoLots } from '../divideIntoLots';
import { createPlacedCorner, deleteCorner, insertCorner, moveCorner } from '../editPlot';
import { EMPTY_PLOT, getPlotMethod, type MapPlot, measurePlot, type Plot } from '../plot';

const SQUARE_PLOT: MapPlot = { ...EMPTY_PLOT, points: SQUARE.map(createPlacedCorner) };

function createWalkedPlot(accuraciesM: (number | null)[]): MapPlot {
  const points = SQUARE.map((position, index) => ({
    ...position,
    acc: accuraciesM[index] ?? null,
  }));
  return { ...EMPTY_PLOT, points };
}

function addPartition<Base extends Plot>(plot: Base, shares: string[], sideIndex = 0): Base {
  const holders = shares.map(share => ({ name: '', share }));
  return { ...plot, partition: { holders, direction: { kind: 'perpendicular', sideIndex } } };
}

function divide(plot: Plot) {
  return divideIntoLots(plot, measurePlot(plot));
}

describe('measurePlot', () => {
  it('lists only the corners whose accuracy exceeds 10 m', () => {
    expect(measurePlot(createWalkedPlot([3, 10, 10.1, null])).inaccurateCornerIndexes).toEqual([2]);
  });

  it('gives no uncertainty when a corner was placed by hand', () => {
    expect(measurePlot(createWalkedPlot([3, 3, 3, null])).areaUncertaintyM2).toBeNull();
  });
});

describe('getPlotMethod', () => {
  it('follows the corners, not the selected mode', () => {
    expect(getPlotMethod({ ...SQUARE_PLOT, mode: 'walk' })).toBe('place');
  });

  it('is mixed when only some corners were walked', () => {
    expect(getPlotMethod(createWalkedPlot([3, null, 3, 3]))).toBe('mixed');
  });
});

describe('editing corners', () => {
  it('refuses a second tap on the last corner', () => {
    const plot = { ...EMPTY_PLOT, points: [CORNER_A, CORNER_B].map(createPlacedCorner) };
    expect(() => insertCorner(plot, 2, createPlacedCorner(CORNER_B))).toThrow(
      expect.objectContaining({ kind: 'cornerDuplicate' }),
    );
  });

  it('refuses to move a corner onto its neighbour', () => {
    expect(() => moveCorner(SQUARE_PLOT, 1, createPlacedCorner(CORNER_C))).toThrow(
      expect.objectContaining({ kind: 'cornerDuplicate' }),
    );
  });

  it('refuses a corner that is a degree away', () => {
    expect(() => insertCorner(SQUARE_PLOT, 4, { lat: 27.85, lng: 80.95, acc: null })).toThrow(
      expect.objectContaining({ kind: 'cornerTooFar' }),
    );
  });

  it('accepts corner 5,000', () => {
    const plot = { ...EMPTY_PLOT, points: createWavyOutline(4_999).map(createPlacedCorner) };
    expect(insertCorner(plot, 4_999, createPlacedCorner(CORNER_A)).points).toHaveLength(5_000);
  });

  it('refuses corner 5,001', () => {
    const plot = { ...EMPTY_PLOT, points: createWavyOutline(5_000).map(createPlacedCorner) };
    expect(() => insertCorner(plot, 5_000, createPlacedCorner(CORNER_A))).toThrow(
      expect.objectContaining({ kind: 'cornerLimit' }),
    );
  });

  it('keeps the partition on its side when an earlier corner is inserted', () => {
    const corner = createPlacedCorner(getPosition({ x: 50, y: -10 }));
    const plot = insertCorner(addPartition(SQUARE_PLOT, [], 2), 1, corner);
    expect(plot.partition?.direction).toMatchObject({ sideIndex: 3 });
  });

  it('keeps the partition on its side when an earlier corner is deleted', () => {
    const plot = deleteCorner(addPartition(SQUARE_PLOT, [], 2), 0);
    expect(plot.partition?.direction).toMatchObject({ sideIndex: 1 });
  });
});

describe('divideIntoLots', () => {
  const tapePlot: Plot = { ...EMPTY_PLOT, mode: 'tape', points: L_SHAPE };

  it('reads fractions, decimals and percents', () => {
    const division = divide(addPartition(SQUARE_PLOT, ['1/2', '०.३', '20%']));
    expect(division?.lots.map(lot => lot.areaM2)).toEqual([5_000, 3_000, 2_000]);
  });

  it('rounds the lots so that they add up to the plot', () => {
    const division = divide(addPartition(SQUARE_PLOT, ['1/3', '1/3', '1/3']));
    expect(division?.lots.map(lot => lot.areaM2)).toEqual([3_334, 3_333, 3_333]);
  });

  it('shares out the recorded area beside the measured one', () => {
    const division = divide(
      addPartition({ ...SQUARE_PLOT, recordedAreaM2: 9_600 }, ['1/4', '3/4']),
    );
    expect(division?.lots.map(lot => lot.recordedAreaM2)).toEqual([2_400, 7_200]);
  });

  it.each([[['1/2', '1/3']], [['1/2', '1/2', '']], [['1']]])('gives no lots for %j', shares => {
    expect(divide(addPartition(SQUARE_PLOT, shares))).toBeNull();
  });

  it('locates each new corner from the nearest old corner', () => {
    const division = divide(addPartition(SQUARE_PLOT, ['1/4', '3/4']));
    expect(division?.newCorners).toMatchObject([
      { label: 'A', tapeOffsets: [{ cornerIndex: 0, distanceM: expect.closeTo(25, 2) }, {}] },
      { label: 'B', tapeOffsets: [{ cornerIndex: 3, distanceM: expect.closeTo(25, 2) }, {}] },
    ]);
  });

  it('divides a plot measured by tape', () => {
    const division = divide(addPartition(tapePlot, ['1/2', '1/3', '1/6']));
    expect(division?.lots.map(lot => lot.areaM2)).toEqual([3_750, 2_500, 1_250]);
  });

  it('invents no coordinates for a plot measured by tape', () => {
    const division = divide(addPartition(tapePlot, ['1/2', '1/2']));
    expect(division?.newCorners.map(corner => corner.position)).toEqual([null, null]);
  });

  it('continues the letters after Z', () => {
    const division = divide(addPartition(SQUARE_PLOT, Array(15).fill('1/15')));
    expect(division?.newCorners.slice(25).map(corner => corner.label)).toEqual(['Z', 'AA', 'AB']);
  });

  it('falls back to the first side when the chosen side no longer exists', () => {
    expect(divide(addPartition(SQUARE_PLOT, ['1/2', '1/2'], 7))?.sideIndex).toBe(0);
  });
});

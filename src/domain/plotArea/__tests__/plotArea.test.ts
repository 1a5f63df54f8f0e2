import {
  type BaseChoice,
  listSegments,
  type PlotShape,
  sketchPlot,
  type SolvedPlot,
  solvePlot,
  type TapePlot,
} from '..';
import { getSignedArea } from '../../geometry/planar';

function createPlot(
  shape: PlotShape,
  lengths: TapePlot['lengths'],
  baseChoices: BaseChoice[] = [],
): TapePlot {
  return { shape, lengths, baseChoices };
}

const FOUR_SIDES = { AB: 30, BC: 40, CD: 120, AD: 130 };

describe('solvePlot', () => {
  it.each([
    ['rectangle', { AB: 30, BC: 40 }, 1200],
    ['triangle', { AB: 13, BC: 14, AC: 15 }, 84],
    ['trapezium', { AB: 50, CD: 30, h: 20 }, 800],
    ['quadrilateral', { ...FOUR_SIDES, AC: 50 }, 3600],
    ['average', FOUR_SIDES, 6375],
  ] as const)('solves the %s shape', (shape, lengths, expectedArea) => {
    expect(solvePlot(createPlot(shape, lengths))).toMatchObject({
      status: 'solved',
      area: expectedArea,
    });
  });

  it('is incomplete while a length is missing', () => {
    expect(solvePlot(createPlot('quadrilateral', FOUR_SIDES))).toEqual({ status: 'incomplete' });
  });

  it('names the side that is too long', () => {
    expect(solvePlot(createPlot('quadrilateral', { ...FOUR_SIDES, AC: 75 }))).toEqual({
      status: 'impossible',
      longSegment: 'AC',
      otherSegments: ['AB', 'BC'],
    });
  });

  it('refuses a flat triangle despite floating-point error', () => {
    expect(solvePlot(createPlot('triangle', { AB: 0.1, BC: 0.2, AC: 0.3 })).status).toBe(
      'impossible',
    );
  });

  it('refuses four sides that cannot close', () => {
    expect(solvePlot(createPlot('average', { ...FOUR_SIDES, AD: 200 }))).toMatchObject({
      longSegment: 'AD',
    });
  });

  it('lays out a chain whose outline encloses the sum of its triangles', () => {
    // A 40 × 30 rectangle ABCD, with a 3-4-5 triangle of 600 built on CD.
    const lengths = { AB: 40, BC: 30, AC: 50, CD: 40, AD: 30, CE: 30, DE: 50 };
    const { area, corners } = solvePlot(
      createPlot('triangleChain', lengths, ['start', 'end']),
    ) as SolvedPlot;

    expect(area).toBe(1800);
    expect(corners!.map(corner => corner.label)).toEqual(['A', 'B', 'C', 'E', 'D']);
    expect(getSignedArea(corners!)).toBeCloseTo(1800, 8);
  });

  it('refuses a fan that turns past a full circle', () => {
    const lengths = { AB: 10, BC: 19, AC: 11, CD: 20, AD: 10, DE: 18, AE: 10, EF: 12, AF: 12 };

    expect(
      solvePlot(createPlot('triangleChain', lengths, ['start', 'start', 'start'])).status,
    ).toBe('overlapping');
  });
});

describe('listSegments', () => {
  it('lists a shared side once', () => {
    expect(listSegments({ shape: 'triangleChain', baseChoices: ['end'] })).toEqual([
      'AB',
      'BC',
      'AC',
      'BD',
      'CD',
    ]);
  });
});

describe('sketchPlot', () => {
  it('gives finite corners for impossible lengths', () => {
    const corners = sketchPlot(createPlot('quadrilateral', { ...FOUR_SIDES, AC: 500 }));

    expect(corners.every(({ x, y }) => Number.isFinite(x + y))).toBe(true);
  });
});

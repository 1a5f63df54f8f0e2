import { CORNER_A, getPosition } from '@test/fixtures/plots';

import { getGuidance } from '../../geometry/guidance';
import { averageFixes, type PositionSample } from '../averageFixes';
import { hasFixExpired, isLiveFix } from '../freshness';

const NOW_MS = 1_800_000_000_000;
const MINUTE_MS = 60_000;

function createSample(eastM: number, overrides: Partial<PositionSample> = {}): PositionSample {
  return { ...getPosition({ x: eastM, y: 0 }), accuracyM: 3, isMocked: false, ...overrides };
}

function createArrival(timestampOffsetMs: number, receivedOffsetMs: number) {
  return { timestampMs: NOW_MS + timestampOffsetMs, receivedAtMs: NOW_MS + receivedOffsetMs };
}

describe('isLiveFix', () => {
  it('accepts a first fix that agrees with the clock', () => {
    expect(isLiveFix(createArrival(-500, 0), null)).toBe(true);
  });

  it('rejects a first fix dated five minutes ago', () => {
    expect(isLiveFix(createArrival(-5 * MINUTE_MS, 0), null)).toBe(false);
  });

  it('rejects a repeated fix', () => {
    expect(isLiveFix(createArrival(0, 1_000), createArrival(0, 0))).toBe(false);
  });

  it('rejects a cached fix that follows an older cached fix', () => {
    const previous = createArrival(-10 * MINUTE_MS, 0);
    expect(isLiveFix(createArrival(-5 * MINUTE_MS, 100), previous)).toBe(false);
  });

  it('accepts fixes that advance in step with a clock that is an hour wrong', () => {
    const previous = createArrival(-60 * MINUTE_MS, 0);
    expect(isLiveFix(createArrival(-60 * MINUTE_MS + 1_000, 1_000), previous)).toBe(true);
  });
});

describe('hasFixExpired', () => {
  it('expires a fix after five seconds', () => {
    expect([5_000, 5_001].map(ageMs => hasFixExpired(NOW_MS, NOW_MS + ageMs))).toEqual([
      false,
      true,
    ]);
  });
});

describe('averageFixes', () => {
  it('ignores one fix 80 m from nine others', () => {
    const samples = [...Array(9).fill(createSample(0)), createSample(80)];
    expect(getGuidance(CORNER_A, averageFixes(samples)).distanceM).toBeCloseTo(0);
  });

  it('weights fixes by the inverse square of their accuracy', () => {
    const samples = [createSample(0, { accuracyM: 2 }), createSample(5, { accuracyM: 4 })];
    expect(getGuidance(CORNER_A, averageFixes(samples)).distanceM).toBeCloseTo(1);
  });

  it('reports the scatter when it exceeds the claimed accuracy', () => {
    const samples = [-30, -15, 0, 15, 30].map(eastM => createSample(eastM));
    expect(averageFixes(samples).accuracyM).toBeCloseTo(15);
  });

  it('flags the result when any fix is mocked', () => {
    expect(averageFixes([createSample(0), createSample(0, { isMocked: true })]).isMocked).toBe(
      true,
    );
  });
});

import { fitToBudget } from '../fitToBudget';
import type { QualityLevel } from '../qualityLevels';

/** Pages whose size is `weight` times the level's side: 4,000, 3,400, 3,000 … 400 bytes. */
function createEncoders(weights: number[]) {
  return weights.map(weight => async (level: QualityLevel) => ({
    sizeBytes: weight * level.maxSidePx,
  }));
}

test('a generous budget keeps the best quality', async () => {
  expect((await fitToBudget(createEncoders([1, 1]), 1e6)).totalBytes).toBe(8000);
});

test('the best level within the budget is chosen', async () => {
  expect((await fitToBudget(createEncoders([1, 1]), 6500)).totalBytes).toBe(6000);
});

test('heavy pages outside the sample lower the level until the total fits', async () => {
  const result = await fitToBudget(createEncoders([1, 5, 1, 5, 1, 5]), 18_000);
  expect(result).toMatchObject({ totalBytes: 18_000, isWithinBudget: true });
});

test('light pages outside the sample raise the level', async () => {
  expect((await fitToBudget(createEncoders([5, 1, 5, 1, 5, 1]), 18_000)).totalBytes).toBe(18_000);
});

test('an impossible budget yields the smallest result', async () => {
  expect(await fitToBudget(createEncoders([1, 1]), 10)).toMatchObject({
    totalBytes: 800,
    isWithinBudget: false,
  });
});

import { createSignature, createStrokePath, signatureSchema } from '../signature';

describe('createStrokePath', () => {
  it('draws a single tap as a dot', () => {
    expect(createStrokePath([{ x: 4, y: 5 }])).toBe('M4 5L4 5');
  });

  it('curves through the midpoint between samples', () => {
    const stroke = [
      { x: 0, y: 0 },
      { x: 10, y: 20 },
      { x: 30, y: 0 },
    ];

    expect(createStrokePath(stroke)).toBe('M0 0Q10 20 20 10L30 0');
  });
});

describe('createSignature', () => {
  it('crops to the ink with a margin of one stroke width', () => {
    const stroke = [
      { x: 100, y: 60 },
      { x: 180, y: 90 },
    ];

    expect(createSignature([stroke])).toEqual({
      pathData: 'M2.5 2.5L82.5 32.5',
      width: 85,
      height: 35,
    });
  });

  it.each([
    ['an empty pad', []],
    ['an accidental touch', [[{ x: 50, y: 50 }]]],
  ])('returns null for %s', (_name, strokes) => {
    expect(createSignature(strokes)).toBeNull();
  });
});

it('rejects stored path data that contains markup', () => {
  const stored = { pathData: 'M0 0"/><image href="x', width: 10, height: 10 };

  expect(signatureSchema.safeParse(stored).success).toBe(false);
});

import { compareGataNumbers, normalizeGataNumber } from '../gata';

describe('normalizeGataNumber', () => {
  it.each([
    ['१२३', '123'],
    ['92मि0', '92मि'],
    ['९२ मि०', '92मि'],
    ['92मि.', '92मि'],
    ['176अ / 2', '176अ/2'],
    ['100/10', '100/10'],
  ])('normalises %s to %s', (text, expected) => {
    expect(normalizeGataNumber(text)).toBe(expected);
  });
});

describe('compareGataNumbers', () => {
  it('sorts by base number, then by suffix', () => {
    const expected = ['16', '16/2', '16/2/1', '16/10', '16क', '16ख', '९२मि०', '108'];

    expect([...expected].reverse().sort(compareGataNumbers)).toEqual(expected);
  });
});

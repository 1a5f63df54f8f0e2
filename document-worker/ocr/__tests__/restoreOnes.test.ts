import { restoreOnes } from '../restoreOnes';

const WORD_HEIGHT = 25;
const SHAPES = {
  wide: { width: 17, strokeHeight: 16 },
  narrow: { width: 8, strokeHeight: 24 },
  point: { width: 4, strokeHeight: 4 },
};
const createGlyphs = (names: string) => names.split(' ').map(name => SHAPES[name]);

test.each([
  ['a merged pair of 1s', '021', 'wide wide narrow narrow', '0211'],
  ['a 1 dropped after a decimal point', '2.14', 'wide point narrow narrow wide', '2.114'],
  ['a figure of only 1s', '', 'narrow narrow', '11'],
])('restores %s', (_case, figure, glyphNames, expectedFigure) => {
  expect(restoreOnes(figure, createGlyphs(glyphNames), WORD_HEIGHT)).toBe(expectedFigure);
});

test('does not guess a missing digit that is not a 1', () => {
  expect(restoreOnes('20', createGlyphs('wide wide wide'), WORD_HEIGHT)).toBeNull();
});

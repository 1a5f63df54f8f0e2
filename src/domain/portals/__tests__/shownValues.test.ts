import { isSameIdentifier, isSameValue, maskNumbers } from '../shownValues';

it.each([
  ['0.5000', '0.5'],
  ['०.५००० हे.', '.5'],
  ['1,250', '1250'],
  ['गेहूं', 'गेहूँ'],
  ['Wheat (गेहूँ)', 'गेहूँ'],
  ['Khiriya (खिरिया)-120241', '120241'],
  ['सिंचित', 'हाँ'],
  ['No', 'असिंचित'],
  ['-', ''],
])('a portal that shows %s shows the value "%s"', (shown, expected) => {
  expect(isSameValue(shown, expected)).toBe(true);
});

it.each([
  ['0.1235', '0.12345'],
  ['50', '5'],
  ['0.5 बीघा', '0.5'],
  ['चना (काबुली)', 'चना'],
  ['असिंचित', 'सिंचित'],
  ['1202410001000012', '1202410001000013'],
  ['0', ''],
  ['', 'नहर'],
])('a portal that shows "%s" does not show the value "%s"', (shown, expected) => {
  expect(isSameValue(shown, expected)).toBe(false);
});

it.each(['12/1', '120', '12.0', '12क'])('gata %s is not gata 12', shown => {
  expect(isSameIdentifier(shown, '12')).toBe(false);
});

it('tells a count of zero from other counts', () => {
  expect(['0 locked', '1 locked', '25 locked'].map(maskNumbers)).toEqual([
    '0 locked',
    '# locked',
    '# locked',
  ]);
});

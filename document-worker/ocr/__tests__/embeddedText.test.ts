import { isEmbeddedTextUsable } from '../embeddedText';

test.each([
  ['Unicode Hindi', 'ग्राम खिरिया की भूमि का विवरण '],
  ['English', 'The khatauni of village Khiriya was checked. '],
])('%s is usable', (_, sentence) => {
  expect(isEmbeddedTextUsable(sentence.repeat(8))).toBe(true);
});

test.each([
  ['Kruti Dev', 'xzke f[kfj;k dh Hkwfe dk fooj.k '],
  ['Hindi in visual order', 'ग्राम िखिरया की भूिम का िववरण '],
  ['private-use glyphs', 'ग्राम \ue001रिया की भूमि का विवरण '],
])('%s is not usable', (_, sentence) => {
  expect(isEmbeddedTextUsable(sentence.repeat(8))).toBe(false);
});

test('a footer alone does not stand for a scanned page', () => {
  expect(isEmbeddedTextUsable('Page 1 of 3')).toBe(false);
});

import { readFileSync } from 'node:fs';

import { findMissingFeatures } from '../findMissingFeatures';
import { HERMES_TAG } from '../hermesFeatures';

it('describes the Hermes that React Native ships', () => {
  const tagPath = 'node_modules/react-native/sdks/.hermesv1version';
  expect(HERMES_TAG).toBe(readFileSync(tagPath, 'utf8').trim());
});

it.each([
  ['new TextDecoder()', 'TextDecoder'],
  ['Object.groupBy([], String)', 'Object.groupBy'],
  ['new Intl.Segmenter()', 'Intl.Segmenter'],
  ['AbortSignal.timeout(5)', 'AbortSignal.timeout'],
  ['[2, 1]?.toSorted()', '.toSorted'],
])('reports %s', (code, expectedFeature) => {
  expect(findMissingFeatures(code)).toEqual([expectedFeature]);
});

it.each([
  ['what Hermes has', 'Object.hasOwn(new TextEncoder(), Object.prototype.toString.name)'],
  ['a local variable', '(function (Buffer) { Buffer.from([]); })'],
  ['a global that is tested first', "typeof crypto !== 'undefined' && crypto.randomUUID()"],
  ['a comment and a string', "// Buffer.toSorted()\n'Buffer.toSorted()'"],
])('accepts %s', (_name, code) => {
  expect(findMissingFeatures(code)).toEqual([]);
});

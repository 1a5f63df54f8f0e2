import { AppError } from '@/domain/AppError';

import { createI18n } from '../createI18n';
import * as en from '../en';
import { getErrorMessage } from '../getErrorMessage';
import * as hi from '../hi';

function flattenCatalogue(node, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (text: string) =>
  [...new Set(text.match(/{{\w+}}/g))].filter(name => name !== '{{count}}').sort();

const englishEntries = flattenCatalogue({ ...en });
const hindiTexts = new Map(flattenCatalogue({ ...hi }));

test('both catalogues have the same keys', () => {
  expect([...hindiTexts.keys()].sort()).toEqual(englishEntries.map(([key]) => key).sort());
});

test('a text has the same placeholders in both languages', () => {
  const mismatchedKeys = englishEntries
    .filter(
      ([key, text]) =>
        String(listPlaceholders(text)) !== String(listPlaceholders(hindiTexts.get(key)!)),
    )
    .map(([key]) => key);
  expect(mismatchedKeys).toEqual([]);
});

test('no English sentence is left in the Hindi catalogue', () => {
  const untranslatedEntries = [...hindiTexts].filter(([, text]) =>
    /[a-z]{3,} [a-z]{3,}/.test(text),
  );
  expect(untranslatedEntries).toEqual([]);
});

test('a Hindi singular shows its count, because Hindi uses that form for zero too', () => {
  expect(createI18n('hi').t('work:items.count', { count: 0 })).toBe('0\u00A0चीज');
});

test('each error kind is explained by one namespace', () => {
  const kinds = Object.values(en).flatMap(namespace => Object.keys(namespace.errors ?? {}));
  expect(kinds.filter((kind, index) => kinds.indexOf(kind) !== index)).toEqual([]);
});

test('an error kind is found in any namespace', () => {
  const error = new AppError('importUnsupported', 'technical text');
  expect(getErrorMessage(createI18n('en'), error)).toBe('Only PDFs and pictures can be added.');
});

test.each([new Error('technical text'), new AppError('unlistedKind', 'technical text')])(
  'an unexplained error never shows its technical message',
  error => {
    expect(getErrorMessage(createI18n('en'), error)).toBe(en.common.errors.unknown);
  },
);

test('user text that looks like a placeholder stays text', () => {
  const name = '{{name}} $t(common:save) <b>';
  expect(createI18n('en').t('work:village.named', { name })).toBe(`Village ${name}`);
});

import { AREA, LAND_SECTION, PEOPLE_SECTION, VILLAGE } from '../commonFields';
import { findFieldIssue, formatFieldValue, getFieldText } from '../fieldValues';
import { mergeKnownValues, prefillValues } from '../prefill';
import type { Field, FieldSection } from '../types';

const label = { hi: 'क', en: 'a' };

describe('findFieldIssue', () => {
  it.each([
    ['hectares', '१.५', null],
    ['hectares', '', null],
    ['hectares', '1,5', 'notNumber'],
    ['hectares', '-1', 'notNumber'],
    ['integer', '2.5', 'notInteger'],
    ['percent', '100', null],
    ['percent', '100.5', 'abovePercent'],
    ['identifier', '16/1', null],
  ] as const)('%s "%s" gives %s', (type, text, expectedIssue) => {
    expect(findFieldIssue({ id: 'value', type, label }, { value: text })).toBe(expectedIssue);
  });

  it('refuses a damaged area above the sown area', () => {
    const field: Field = { id: 'damaged', type: 'hectares', label, maximumFieldId: 'sown' };

    expect(findFieldIssue(field, { sown: '0.4', damaged: '0.41' })).toBe('aboveMaximum');
  });
});

describe('formatFieldValue', () => {
  it('prints hectares to four decimals', () => {
    expect(formatFieldValue(AREA, ' ०.२५ ', 'hi')).toBe('0.2500');
  });

  it('translates a chosen option and keeps typed lines', () => {
    const field: Field = { id: 'a', type: 'paragraph', label, options: [{ hi: 'हाँ', en: 'Yes' }] };

    expect(formatFieldValue(field, 'हाँ\nमेड़ टूटी है', 'en')).toBe('Yes\nमेड़ टूटी है');
  });
});

describe('getFieldText', () => {
  const subject: Field = {
    id: 'subject',
    type: 'text',
    label,
    defaultText: { hi: 'ग्राम {{village}}, गाटा {{gataNumbers}}', en: 'Village {{village}}' },
  };

  it('fills the default text from other fields, listing each gata once', () => {
    const land = ['315मि', '16/1', '315मि'].map(gata => ({ cells: { gata } }));

    expect(getFieldText(subject, { fields: { village: 'खिरिया' }, tables: { land } }, 'hi')).toBe(
      'ग्राम खिरिया, गाटा 315मि, 16/1',
    );
  });

  it('leaves a blank for a missing value', () => {
    expect(getFieldText(subject, { fields: {}, tables: {} }, 'en')).toBe('Village ________');
  });

  it('keeps a field that the user cleared empty', () => {
    expect(getFieldText(subject, { fields: { subject: '' }, tables: {} }, 'en')).toBe('');
  });
});

describe('prefillValues', () => {
  const location: FieldSection = {
    kind: 'fields',
    id: 'location',
    title: label,
    fields: [VILLAGE],
  };
  const known = { fields: { village: 'खिरिया', east: 'चकरोड' }, tables: {} };

  it('takes only the fields of the form', () => {
    expect(prefillValues([location], known).fields).toEqual({ village: 'खिरिया' });
  });

  it('never replaces typed text', () => {
    const typed = { fields: { village: 'रामपुर' }, tables: {} };

    expect(prefillValues([location], known, typed).fields).toEqual({ village: 'रामपुर' });
  });

  it('maps a known table through sourceId', () => {
    const sownArea = { ...AREA, id: 'sownArea', sourceId: 'area' };
    const farmers = { ...LAND_SECTION, id: 'farmers', sourceId: 'land', columns: [sownArea] };
    const land = [{ cells: { gata: '214', area: '0.4' } }];

    expect(prefillValues([farmers], { fields: {}, tables: { land } }).tables).toEqual({
      farmers: [{ cells: { sownArea: '0.4' } }],
    });
  });

  it('carries a signature with its row', () => {
    const people = [
      { cells: { name: 'क' }, signature: { pathData: 'M0 0L9 9', width: 9, height: 9 } },
    ];

    expect(prefillValues([PEOPLE_SECTION], { fields: {}, tables: { people } }).tables).toEqual({
      people,
    });
  });
});

it('merges known values, preferring the first source that is not blank', () => {
  const visit = { fields: { village: 'खिरिया', tehsil: ' ' }, tables: {} };
  const profile = { fields: { village: 'रामपुर', tehsil: 'सदर' }, tables: {} };

  expect(mergeKnownValues([visit, profile]).fields).toEqual({ village: 'खिरिया', tehsil: 'सदर' });
});

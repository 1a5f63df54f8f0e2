import fc from 'fast-check';

// For a longer search: PROPERTY_SEED=7 PROPERTY_RUNS=20000 npx jest test/properties
fc.configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 150),
});

/** What messaging apps, spreadsheets and web pages put around copied text. */
const padding = fc.string({
  unit: fc.constantFrom(
    ' ',
    '\t',
    '\n',
    '\u00A0',
    '\u200B',
    '\u200E',
    '\u202A',
    '\u202C',
    '\uFEFF',
  ),
  maxLength: 2,
});

export const toDevanagariDigits = (text: string) =>
  text.replace(/\d/g, digit => '०१२३४५६७८९'[Number(digit)]);

/** Rewrites text as a user may enter it: in either script's digits, with padding. */
export const typingStyle = fc
  .tuple(padding, fc.boolean(), padding)
  .map(([prefix, isDevanagari, suffix]) => ({
    rewrite: (text: string) => prefix + (isDevanagari ? toDevanagariDigits(text) : text) + suffix,
    [fc.toStringMethod]: () =>
      JSON.stringify(escape(`${prefix}${isDevanagari ? '१' : '1'}${suffix}`)),
  }));

/** Any text, most of it close enough to valid input to get past a parser's first check. */
export const hostileText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789०१९,./-– %°\'"eE+NS'), maxLength: 12 }),
  fc.string({
    unit: fc.constantFrom(...'12 0.॰/कमिअ़्ँ*"():^|\t\n\0\\<&\u202E\u200D😀', ' OR ', ' NEAR '),
  }),
);

/** For a property that writes to disk in each run. */
export const FEWER_RUNS = { numRuns: fc.readConfigureGlobal().numRuns! / 5 };

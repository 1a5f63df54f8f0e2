import { strToU8 } from 'fflate';
import Papa from 'papaparse';

import { MAX_GATA_LIST_BYTES, MAX_GATA_LIST_ROW_COUNT } from '@contracts/limits';

import { cleanCell } from './cells';
import type { GataListError, SourceRecord } from './types';

/** In order of preference: the cells of a copied spreadsheet range may hold commas. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 5_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
/** Leaves room for titles, totals and a header repeated on each printed page. */
const MAX_RECORD_COUNT = 1.1 * MAX_GATA_LIST_ROW_COUNT;

/** Papa's own guess needs equally wide rows, which a title row or a bare list does not give. */
function selectDelimiter(text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/"[^"]*"/g, '')
    .split('\n');
  const lineCounts = DELIMITERS.map(
    delimiter => lines.filter(line => line.trim().includes(delimiter)).length,
  );
  const maxLineCount = Math.max(...lineCounts);
  const index = lineCounts.findIndex(count => count > 0 && count >= maxLineCount / 2);
  return DELIMITERS[index] ?? '\t';
}

function exceedsByteLimit(text: string): boolean {
  if (text.length > MAX_GATA_LIST_BYTES) return true;
  const mayExceed = text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_GATA_LIST_BYTES;
  return mayExceed && strToU8(text).length > MAX_GATA_LIST_BYTES;
}

function cleanCells(cells: string[]): string[] {
  const cleanedCells = cells.map(cleanCell);
  while (cleanedCells.at(-1) === '') cleanedCells.pop();
  return cleanedCells;
}

/** Splits `text` into its non-blank records, or returns the reason why it cannot be read. */
export function readRecords(text: string): SourceRecord[] | GataListError {
  if (exceedsByteLimit(text)) return { kind: 'tooLarge', rowNumber: null, value: '' };
  if (text.includes('\0')) return { kind: 'notUtf8', rowNumber: null, value: '' };

  const normalizedText = text.replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const records: SourceRecord[] = [];
  let rowNumber = 0;
  let error: GataListError | undefined;
  Papa.parse<string[]>(normalizedText, {
    delimiter: selectDelimiter(normalizedText.trimStart()),
    newline: '\n',
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      const filledCellCount = data.filter(Boolean).length;
      const isTooWide = filledCellCount > MAX_RECORD_COUNT;
      const cells = filledCellCount === 0 || isTooWide ? [] : cleanCells(data);
      if (cells.length > 0) records.push({ rowNumber, cells });
      if (errors.length > 0) error = { kind: 'unclosedQuote', rowNumber, value: '' };
      if (isTooWide || records.length > MAX_RECORD_COUNT)
        error = { kind: 'tooManyRows', rowNumber: null, value: '' };
      if (error) parser.abort();
    },
  });
  return error ?? records;
}

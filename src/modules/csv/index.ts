import Papa from 'papaparse';

/** Without it Excel reads UTF-8 as the system code page, which garbles Hindi. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^\s*[=+\-@]|^[\t\r]/;
const DIGITS_AND_SEPARATORS = /^\d[\d/.-]*$/;

/**
 * Makes a spreadsheet show `text` as it is. It would run a formula, turn gata `16/1` into a date
 * and drop the zeros of khata `00128`; digits are kept by writing the constant `="16/1"`.
 */
export function escapeCsvText(text: string): string {
  if (FORMULA_PREFIX.test(text)) return `'${text}`;
  return DIGITS_AND_SEPARATORS.test(text) ? `="${text}"` : text;
}

/** The text cells of `records` must have been through `escapeCsvText`. */
export function createCsv(records: (string | number)[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(records);
}

import { formatNumber, formatTrimmedNumber, parseNumber } from '@/domain/numbers';
import type { Language } from '@/i18n/languages';

import type { Field, FieldType, FieldValues, FormValues } from './types';

/** Printed in a sentence in place of a missing value, to be completed by hand. */
const BLANK = '________';
const MAX_LISTED_GATA_COUNT = 8;

const NUMBER_FORMATTERS: Partial<Record<FieldType, (value: number) => string>> = {
  hectares: value => formatNumber(value, 4),
  rupees: value => formatTrimmedNumber(value, 2),
  metres: value => formatTrimmedNumber(value, 2),
  percent: value => formatTrimmedNumber(value, 2),
  integer: value => formatNumber(value, 0),
};

export type FieldIssue = 'notNumber' | 'notInteger' | 'abovePercent' | 'aboveMaximum';

export function isNumericField(field: Field): boolean {
  return field.type in NUMBER_FORMATTERS;
}

/** Every field is optional, so an empty value has no issue. */
export function findFieldIssue(field: Field, siblings: FieldValues): FieldIssue | null {
  const text = siblings[field.id]?.trim();
  if (!text || !isNumericField(field)) return null;

  const value = parseNumber(text);
  if (value === null || value < 0) return 'notNumber';
  if (field.type === 'integer' && !Number.isInteger(value)) return 'notInteger';
  if (field.type === 'percent' && value > 100) return 'abovePercent';
  const maximum = field.maximumFieldId ? parseNumber(siblings[field.maximumFieldId] ?? '') : null;
  return maximum !== null && value > maximum ? 'aboveMaximum' : null;
}

/** The value as it is printed: numbers in their fixed format and options in `language`. */
export function formatFieldValue(
  field: Field,
  text: string | undefined,
  language: Language,
): string {
  const trimmedText = text?.trim() ?? '';
  const formatValue = NUMBER_FORMATTERS[field.type];
  const value = formatValue ? parseNumber(trimmedText) : null;
  if (formatValue && value !== null) return formatValue(value);

  const formatLine = (line: string) =>
    field.options?.find(option => option.hi === line || option.en === line)?.[language] ?? line;
  return trimmedText.split('\n').map(formatLine).join('\n');
}

export function listGataNumbers(values: FormValues): string {
  const cells = (values.tables.land ?? []).map(row => row.cells.gata?.trim());
  const gataNumbers = [...new Set(cells.filter(Boolean))];
  const listedText = gataNumbers.slice(0, MAX_LISTED_GATA_COUNT).join(', ');
  return gataNumbers.length > MAX_LISTED_GATA_COUNT ? `${listedText}, …` : listedText;
}

/** What the user typed or, until then, the field's default text with its placeholders filled. */
export function getFieldText(field: Field, values: FormValues, language: Language): string {
  const typedText = values.fields[field.id];
  if (typedText !== undefined || !field.defaultText) return typedText ?? '';

  const placeholders: FieldValues = { ...values.fields, gataNumbers: listGataNumbers(values) };
  return field.defaultText[language].replace(
    /{{(\w+)}}/g,
    (_match, fieldId: string) => placeholders[fieldId]?.trim() || BLANK,
  );
}

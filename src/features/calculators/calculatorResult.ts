import type { TFunction } from 'i18next';

import type { CalendarDuration } from '@/domain/dates';

export type CalculatorTranslator = TFunction<'calculators'>;

/** A calculator's answer, as text in the user's language. */
export interface CalculatorResult {
  figure: string;
  unit?: string;
  /** The same answer in other words, shown under the figure. */
  detail?: string;
  /** Further figures. */
  rows?: { label: string; value: string }[];
  /** The working, one step per line. */
  steps: string[];
  /** The rule or convention that the working follows. */
  note?: string;
}

export function formatAnswer({ figure, unit, detail }: CalculatorResult): string {
  const headline = unit ? `${figure} ${unit}` : figure;
  return detail ? `${headline}\n${detail}` : headline;
}

/** The answer with its figures and working, for a message. */
export function formatFullResult(result: CalculatorResult): string {
  const { rows = [], steps, note } = result;
  const rowLines = rows.map(({ label, value }) => `${label}: ${value}`);
  return [formatAnswer(result), rowLines.join('\n'), steps.join('\n'), note]
    .filter(Boolean)
    .join('\n\n');
}

/** `2 years 11 days`. Parts that are zero are left out. */
export function formatCalendarDuration(
  t: CalculatorTranslator,
  duration: CalendarDuration,
): string {
  const parts = (['years', 'months', 'days'] as const)
    .filter(part => duration[part] > 0)
    .map(part => t(`duration.${part}`, { count: duration[part] }));
  return parts.join(' ') || t('duration.days', { count: 0 });
}

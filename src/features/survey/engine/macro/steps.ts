import { parseShare } from '@/domain/ansh/shares';
import { isSameIdentifier, isSameValue, normalizeValue } from '@/domain/portals/shownValues';
import { COLUMNS, isIdentityColumn } from '@contracts/survey/gatas';
import type { Macro, MacroStep } from '@contracts/survey/macro';

const STEM_LENGTH = 3;
const WORD_SEPARATOR = /[\s()[\].,:;*|/#_-]+/;
const LOCK_WORDS = /लॉक|लाक|अंतिम|lock|final|freeze|submit/i;
const APPROVAL_WORDS = /^(approve|accept|स्वीकृत|स्वीकार|अनुमोदित)/i;

/** How portals label the columns that a list names in English. */
const COLUMN_LABELS: Record<string, string> = {
  [COLUMNS.no]: 'गाटा खसरा gata khasra plot',
  [COLUMNS.landKind]: 'भूमि प्रकार land',
  [COLUMNS.crop]: 'फसल crop',
  [COLUMNS.area]: 'क्षेत्रफल रकबा area',
  [COLUMNS.holder]: 'खातेदार holder',
  [COLUMNS.share]: 'अंश हिस्सा share',
};

/** A press can save or leave the page. Every other step only changes a field. */
export function isPress({ action, target }: MacroStep): boolean {
  return action === 'submit' || target.role === 'button';
}

export function isRowStep({ repeat }: MacroStep): boolean {
  return repeat === 'eachRow' || repeat === 'betweenRows';
}

export function isApproval(step: MacroStep): boolean {
  return isPress(step) && APPROVAL_WORDS.test(step.target.name);
}

export function hasLockWords(text: string): boolean {
  return LOCK_WORDS.test(text);
}

/** True if the step at `index` only followed the message, although it was seen afterwards too. */
export function isStaleMessage(text: string, steps: MacroStep[], index: number): boolean {
  const isEarlier = steps[index - 1]?.messages.some(message => message.text === text) ?? false;
  // A portal may answer a save and a lock in the same words.
  return isEarlier && !hasLockWords(steps[index]?.target.name ?? '');
}

export function getBoundColumn({ binding }: MacroStep): string | null {
  return binding?.kind === 'column' ? binding.column : null;
}

export function isInGataRow(step: MacroStep): boolean {
  return isIdentityColumn(step.row?.column);
}

/** The first step that names the gata, or -1. The steps before it choose the year, village and so on. */
export function findSelectionIndex(steps: MacroStep[]): number {
  return steps.findIndex(step => isInGataRow(step) || isIdentityColumn(getBoundColumn(step)));
}

/** The step from which the page is the gata's own, or -1. */
export function findOpeningIndex(steps: MacroStep[]): number {
  const rowIndex = steps.findIndex(isInGataRow);
  const selectionIndex = findSelectionIndex(steps);
  if (rowIndex >= 0 || selectionIndex < 0) return rowIndex;
  // Choosing the gata from a list opens it, whereas a typed number needs a press.
  if (steps[selectionIndex]?.action === 'choose') return selectionIndex;
  return steps.findIndex((step, index) => index >= selectionIndex && isPress(step));
}

export function findLockIndex({ steps, lockStepId }: Macro): number {
  return steps.findIndex(step => step.id === lockStepId && isPress(step));
}

export function findSuccessIndex({ steps, success }: Macro): number {
  return steps.findIndex(step => step.id === success?.stepId);
}

/** The columns that no step uses, and that the user has not declared to be for information. */
export function listUnboundColumns({ steps, ignoredColumns }: Macro, columns: string[]): string[] {
  const usedColumns = steps.flatMap(step => [getBoundColumn(step), step.row?.column]);
  const knownColumns = [...usedColumns, ...ignoredColumns, COLUMNS.landKind];
  return columns.filter(column => !knownColumns.includes(column));
}

/** As `isSameValue`, with the rules of `column`: `1/2` is the share `2/4`, and not the gata `2/4`. */
export function isSameCell(column: string | null, shown: string, expected: string): boolean {
  if (isIdentityColumn(column)) return isSameIdentifier(shown, expected);
  const share = column === COLUMNS.share ? parseShare(expected) : null;
  const shownShare = share && parseShare(shown);
  return shownShare ? shownShare.equals(share) : isSameValue(shown, expected);
}

function listStems(text: string): string[] {
  const words = normalizeValue(text).replace(/\d/g, ' ').split(WORD_SEPARATOR);
  return words.filter(word => word.length >= STEM_LENGTH).map(word => word.slice(0, STEM_LENGTH));
}

/** The share of word stems that two labels have in common, from 0 to 1. */
export function getLabelSimilarity(first: string, second: string): number {
  const firstStems = new Set(listStems(first));
  const secondStems = listStems(second);
  const sharedCount = new Set(secondStems.filter(stem => firstStems.has(stem))).size;
  return sharedCount && sharedCount / new Set([...firstStems, ...secondStems]).size;
}

export function isColumnLabel(label: string, column: string): boolean {
  return getLabelSimilarity(label, COLUMN_LABELS[column] ?? column) > 0;
}

/** The items with the highest score. */
export function listBest<Item>(items: Item[], getScore: (item: Item) => number): Item[] {
  const bestScore = Math.max(...items.map(getScore));
  return items.filter(item => getScore(item) === bestScore);
}

/** The code must be whole words of `text`: `E12` is not in `E123`. */
export function hasEmployeeCode(text: string, employeeCodes: string[]): boolean {
  const joinWords = (value: string): string =>
    normalizeValue(value).split(WORD_SEPARATOR).filter(Boolean).join(' ');
  return employeeCodes
    .map(joinWords)
    .some(code => code !== '' && ` ${joinWords(text)} `.includes(` ${code} `));
}

import { isSameLocation } from '@contracts/survey/locations';
import type { ShownText, TextLocation } from '@contracts/survey/macro';

/** What the page must show at `location` before step `stepId` is taken. */
export type Check = { stepId: number; location: TextLocation } & (
  { kind: 'identity'; column: string } | { kind: 'employeeCode' } | ValueExpectation
);

interface ValueExpectation {
  /** A `rowValue` is shown once for each of the gata's rows. */
  kind: 'value' | 'rowValue';
  column: string | null;
  recordedText: string;
  recordedCount: number;
}

export function listTextsAt(shownTexts: ShownText[], location: TextLocation): string[] {
  return shownTexts.filter(shown => isSameLocation(shown, location)).map(({ text }) => text);
}

export function listLocations(shownTexts: ShownText[]): TextLocation[] {
  return shownTexts
    .filter((shown, index) => shownTexts.findIndex(other => isSameLocation(other, shown)) === index)
    .map(({ label, table }) => ({ label, table }));
}

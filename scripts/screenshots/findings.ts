import * as en from '@/i18n/en';
import * as hi from '@/i18n/hi';

import type { Finding } from './inspector/types';
import type { Capture } from './runScenario';

function listStrings(catalogue: object | string): string[] {
  return typeof catalogue === 'string'
    ? [catalogue]
    : Object.values(catalogue).flatMap(listStrings);
}

const APP_STRINGS = new Set(listStrings([en, hi]));

/** A line limit is meant for the user's own text, such as a long name; the app's text must fit. */
function isUnintended({ kind, subject }: Finding): boolean {
  return kind !== 'text truncated' || APP_STRINGS.has(subject);
}

/** One line for each distinct finding, which names the first screenshot that shows it. */
export function describeFindings(captures: Capture[]): string[] {
  const linesByKey = new Map<string, string>();
  for (const { findings, imagePath } of captures) {
    for (const { kind, subject, detail } of findings.filter(isUnintended)) {
      const key = `${kind}: "${subject}"`;
      if (!linesByKey.has(key))
        linesByKey.set(key, [key, detail, `in ${imagePath}`].filter(Boolean).join(' '));
    }
  }
  return [...linesByKey.values()];
}

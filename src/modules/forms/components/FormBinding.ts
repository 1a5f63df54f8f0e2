import type { Language } from '@/i18n/languages';

import type { FormValues, TableRow } from '../types';

/** What every section of one form shares. */
export interface FormBinding {
  values: FormValues;
  update: (change: (current: FormValues) => FormValues) => void;
  documentLanguage: Language;
  /** Where a row's photo is taken or chosen. */
  workFileId: string | null;
  /** Rows that one tap adds, by table ID. */
  suggestedRows?: Record<string, TableRow[]>;
}

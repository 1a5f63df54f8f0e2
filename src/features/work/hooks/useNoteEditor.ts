import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/database/schema/items';
import { type Autosave, useAutosave } from '@/hooks/useAutosave';
import { createItem, updateItem } from '@/modules/items';
import { useServices } from '@/modules/services';

const MAX_TITLE_LENGTH = 60;

interface NoteValues {
  body: string;
  workFileId: string | null;
}

export interface NoteEditor {
  values: NoteValues;
  changeValues: (changes: Partial<NoteValues>) => void;
  saveStatus: Autosave<NoteValues>['status'];
  /** Saves what is waiting. Resolves to the note's id, or to null if nothing was ever typed. */
  flush: () => Promise<string | null>;
}

function getFirstLine(body: string): string {
  const [firstLine = ''] = body.trim().split('\n', 1);
  // Counted in code points, so that the cut never splits a surrogate pair.
  return Array.from(firstLine).slice(0, MAX_TITLE_LENGTH).join('').trim();
}

/** A new note is created by its first typed text. Its first line is its title. */
export function useNoteEditor(savedNote: Item | null, workFileId: string | null): NoteEditor {
  const { t } = useTranslation('work');
  const services = useServices();
  const itemId = useRef(savedNote?.id ?? null);
  const [values, setValues] = useState<NoteValues>({
    body: savedNote?.body ?? '',
    workFileId: savedNote ? savedNote.workFileId : workFileId,
  });

  const autosave = useAutosave(async (newValues: NoteValues) => {
    const fields = { ...newValues, title: getFirstLine(newValues.body) || t('note.title') };
    if (itemId.current) await updateItem(services, itemId.current, fields);
    else if (fields.body.trim()) {
      itemId.current = (await createItem(services, { kind: 'note', ...fields })).id;
    }
  });

  return {
    values,
    changeValues: changes => {
      setValues({ ...values, ...changes });
      autosave.schedule({ ...values, ...changes });
    },
    saveStatus: autosave.status,
    flush: () => autosave.flush().then(() => itemId.current),
  };
}

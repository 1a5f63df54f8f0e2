import { createContext, useContext, useEffect, useId, useState } from 'react';

/** Inside a sheet, the ids of the text fields whose text differs from what they opened with. */
export const EditedFieldsContext = createContext<Set<string> | null>(null);

/** Tells the enclosing sheet whether `text` is edited. Returns false outside a sheet. */
export function useSheetField(text: string | undefined): boolean {
  const editedFieldIds = useContext(EditedFieldsContext);
  const fieldId = useId();
  const [initialText] = useState(text);
  const isEdited = text !== initialText;
  useEffect(() => {
    if (isEdited) editedFieldIds?.add(fieldId);
    return () => void editedFieldIds?.delete(fieldId);
  }, [editedFieldIds, fieldId, isEdited]);
  return editedFieldIds !== null;
}

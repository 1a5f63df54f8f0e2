import Plus from 'lucide-react-native/icons/plus';
import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListRow,
  type ListRowProps,
  RowGroup,
  SectionHeader,
  Sheet,
} from '@/components/ui';
import { useToast } from '@/hooks/useToast';

export interface EntryFormProps<Entry> {
  entry: Entry;
  onSubmit: (entry: Entry) => void;
}

interface EntrySectionProps<Entry> {
  text: { title: string; add: string; empty: string; removed: string };
  entries: Entry[];
  /** The values that a new entry starts from. */
  newEntry: Entry;
  describeEntry: (entry: Entry) => ListRowProps;
  Form: ComponentType<EntryFormProps<Entry>>;
  /** Calls `onSaved` once the entries are stored. */
  onChange: (entries: Entry[], onSaved?: () => void) => void;
  summary?: ReactNode;
}

/** An editable list of a work file's gatas or parties. */
export function EntrySection<Entry>({
  text,
  entries,
  newEntry,
  describeEntry,
  Form,
  onChange,
  summary,
}: EntrySectionProps<Entry>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  // The index past the last entry stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedEntry = editedIndex === null ? undefined : entries[editedIndex];
  const closeSheet = (): void => setEditedIndex(null);

  const saveEntry = (savedEntry: Entry): void => {
    const newEntries = [...entries];
    newEntries[editedIndex ?? entries.length] = savedEntry;
    onChange(newEntries, closeSheet);
  };
  const removeEntry = (): void => {
    closeSheet();
    onChange(
      entries.filter((_entry, entryIndex) => entryIndex !== editedIndex),
      () =>
        showToast({
          message: text.removed,
          action: { label: t('undo'), onPress: () => onChange(entries) },
        }),
    );
  };

  return (
    <>
      <SectionHeader title={text.title} />
      <RowGroup>
        {entries.map((entry, entryIndex) => (
          <ListRow
            key={entryIndex}
            onPress={() => setEditedIndex(entryIndex)}
            {...describeEntry(entry)}
          />
        ))}
        {summary}
        <ListRow
          icon={Plus}
          tone="info"
          title={text.add}
          subtitle={entries.length === 0 ? text.empty : undefined}
          trailing={null}
          onPress={() => setEditedIndex(entries.length)}
        />
      </RowGroup>
      <Sheet
        isVisible={editedIndex !== null}
        title={editedEntry ? describeEntry(editedEntry).title : text.add}
        onClose={closeSheet}
        isPersistent
      >
        <Form entry={editedEntry ?? newEntry} onSubmit={saveEntry} />
        {editedEntry && <Button variant="danger" label={t('delete')} onPress={removeEntry} />}
      </Sheet>
    </>
  );
}

import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Sheet, Text, TextField } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSettings } from '@/modules/settings';
import { usePorts } from '@/ports/PortsContext';

import { joinCells } from '../printedSections';
import { parsePastedRows } from '../tableCsv';
import { formatRow } from '../tableRows';
import type { TableRow, TableSection } from '../types';

const VISIBLE_LINE_COUNT = 4;

interface PasteSheetProps {
  section: TableSection;
  existingRowCount: number;
  onAdd: (rows: TableRow[]) => void;
  onClose: () => void;
}

export function PasteSheet(props: PasteSheetProps): ReactElement {
  const { t } = useTranslation('forms');
  return (
    <Sheet isVisible isPersistent title={t('paste.title')} onClose={props.onClose}>
      <PasteForm {...props} />
    </Sheet>
  );
}

function PasteForm({ section, existingRowCount, onAdd, onClose }: PasteSheetProps): ReactElement {
  const { t } = useTranslation('forms');
  const language = useSettings().lang;
  const { clipboard } = usePorts();
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useState('');

  const { rows, error } = useMemo(() => {
    try {
      return { rows: text.trim() ? parsePastedRows(text, section, existingRowCount) : [] };
    } catch (parseError) {
      return { rows: [], error: getErrorMessage(parseError) };
    }
  }, [existingRowCount, getErrorMessage, section, text]);

  const handleAdd = (): void => {
    onAdd(rows);
    onClose();
  };

  return (
    <>
      <Text variant="detail" color="textSecondary">
        {t('paste.columnOrder', {
          columns: section.columns.map(column => column.label[language]).join(', '),
        })}
      </Text>
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label={t('paste.fromClipboard')}
        onPress={() => void clipboard.getText().then(setText)}
      />
      <TextField
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
        autoCorrect={false}
        label={t('paste.field')}
        value={text}
        error={error}
        onChangeText={setText}
      />
      {rows[0] && (
        <Banner
          title={t('paste.firstRow')}
          message={joinCells(section.columns, formatRow(section, rows[0], language), language)}
        />
      )}
      <Button
        label={rows.length > 0 ? t('paste.add', { count: rows.length }) : t('paste.addNone')}
        isDisabled={rows.length === 0}
        onPress={handleAdd}
      />
    </>
  );
}

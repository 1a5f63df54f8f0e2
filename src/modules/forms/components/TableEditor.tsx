import { useIsFocused } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import SheetIcon from 'lucide-react-native/icons/sheet';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Button,
  Column,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
  ValueRow,
} from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePhotoCapture } from '@/modules/attachments';
import { useSettings } from '@/modules/settings';

import { formatTotals, hasRowIssue, TOTAL_LABEL } from '../tableRows';
import type { TableRow, TableSection } from '../types';
import type { FormBinding } from './FormBinding';
import { PasteSheet } from './PasteSheet';
import { RowSheet } from './RowSheet';
import { RowSummary } from './RowSummary';
import { useTableRows } from './useTableRows';

const INITIAL_VISIBLE_ROW_COUNT = 8;
const VISIBLE_ROW_INCREMENT = 60;

export function TableEditor({
  section,
  form,
}: {
  section: TableSection;
  form: FormBinding;
}): ReactElement {
  const { t } = useTranslation('forms');
  const language = useSettings().lang;
  const table = useTableRows(section, form);
  const menu = useDisclosure();
  const pasteSheet = useDisclosure();
  const capturePhotos = usePhotoCapture(form.workFileId);
  // A sheet floats above the navigator, so it must hide while the camera is open.
  const isScreenFocused = useIsFocused();
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_VISIBLE_ROW_COUNT);

  const { rows, openIndex } = table;
  const title = section.title[language];
  const totals = formatTotals(section, rows) ?? [];
  // The last row stays visible so that an addition can be seen, as does a row that needs a correction.
  const visibleRows = [...rows.entries()].filter(
    ([index, row]) =>
      index < visibleRowCount || index === rows.length - 1 || hasRowIssue(section, row),
  );
  const suggestedRows = (form.suggestedRows?.[section.id] ?? []).filter(
    ({ cells }) => !rows.some(row => row.cells.name === cells.name),
  );

  const renderRow = ([index, row]: [number, TableRow]): ReactElement => (
    <RowSummary key={index} section={section} row={row} rowIndex={index} onPress={table.openRow} />
  );

  return (
    <>
      <SectionHeader
        title={title}
        action={
          section.isLongList ? { label: t('paste.title'), onPress: pasteSheet.open } : undefined
        }
      />
      <RowGroup>
        {visibleRows.slice(0, -1).map(renderRow)}
        {visibleRows.length < rows.length && (
          <Button
            variant="text"
            label={t('rows.showMore', { count: rows.length - visibleRows.length })}
            onPress={() => setVisibleRowCount(visibleRowCount + VISIBLE_ROW_INCREMENT)}
          />
        )}
        {visibleRows.slice(-1).map(renderRow)}
        {section.columns.map(
          (column, index) =>
            Boolean(totals[index]) && (
              <ValueRow
                key={column.id}
                label={`${TOTAL_LABEL[language]} · ${column.label[language]}`}
                value={totals[index] ?? ''}
              />
            ),
        )}
        {suggestedRows.map((row, index) => (
          <ListRow
            key={`suggested-${index}`}
            icon={UserPlus}
            tone="info"
            title={t('rows.addSuggested', { name: row.cells.name ?? '' })}
            trailing={null}
            onPress={() => table.addRows([row])}
          />
        ))}
        <Row gap="xxs">
          <Column isFlexible>
            <ListRow
              icon={Plus}
              title={section.addRowLabel[language]}
              trailing={null}
              onPress={table.openNewRow}
            />
          </Column>
          <IconButton
            icon={Ellipsis}
            color="textSecondary"
            label={t('rows.menu', { title })}
            onPress={menu.open}
          />
        </Row>
      </RowGroup>
      <ActionSheet
        isVisible={menu.isOpen}
        title={title}
        onClose={menu.close}
        actions={[
          {
            icon: ClipboardPaste,
            label: t('paste.title'),
            description: t('paste.description'),
            onPress: pasteSheet.open,
          },
          {
            icon: SheetIcon,
            label: t('csv.title'),
            description: t('csv.description'),
            isDisabled: rows.length === 0,
            onPress: table.sendCsv,
          },
        ]}
      />
      {pasteSheet.isOpen && (
        <PasteSheet
          section={section}
          existingRowCount={rows.length}
          onAdd={table.addRows}
          onClose={pasteSheet.close}
        />
      )}
      {openIndex !== null && isScreenFocused && (
        <RowSheet
          {...{ section, form, table }}
          rowIndex={openIndex}
          onTakePhoto={() =>
            capturePhotos(itemIds => table.changeRow(openIndex, { photoItemId: itemIds.at(-1) }))
          }
        />
      )}
    </>
  );
}

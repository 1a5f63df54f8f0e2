import Camera from 'lucide-react-native/icons/camera';
import Copy from 'lucide-react-native/icons/copy';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, IconButton, Row, Sheet, Text } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Language } from '@/i18n/languages';
import { useItemsById } from '@/modules/attachments';
import { ItemPicker, ItemThumbnail } from '@/modules/itemViews';
import { useSettings } from '@/modules/settings';
import { SignatureDialog, SignatureField } from '@/modules/signatures';

import { findFieldIssue } from '../fieldValues';
import { isRowEmpty } from '../tableRows';
import type { FieldValues, TableSection } from '../types';
import { FieldInput } from './FieldInput';
import type { FormBinding } from './FormBinding';
import type { TableRows } from './useTableRows';

const PHOTO_SIZE = 72;

interface RowSheetProps {
  section: TableSection;
  form: FormBinding;
  table: TableRows;
  rowIndex: number;
  onTakePhoto: () => void;
}

/** Edits one row. Every change goes straight to the form, so closing the sheet loses nothing. */
export function RowSheet({
  section,
  form,
  table,
  rowIndex,
  onTakePhoto,
}: RowSheetProps): ReactElement {
  const { t } = useTranslation(['forms', 'common']);
  const title = `${section.title[useSettings().lang]} (${rowIndex + 1})`;
  const signatureDialog = useDisclosure();
  const photoPicker = useDisclosure();
  const row = table.rows[rowIndex] ?? { cells: {} };

  return (
    <>
      <Sheet isVisible={!signatureDialog.isOpen} title={title} onClose={table.closeRow}>
        <CellInputs
          key={rowIndex}
          section={section}
          initialCells={row.cells}
          documentLanguage={form.documentLanguage}
          onChange={cells => table.changeRow(rowIndex, { cells })}
        />
        {section.rowAttachment === 'signature' && (
          <SignatureField
            signature={row.signature}
            addLabel={t('rows.takeSignature')}
            onAdd={signatureDialog.open}
            onRemove={() => table.changeRow(rowIndex, { signature: undefined })}
          />
        )}
        {section.rowAttachment === 'photo' && (
          <RowPhoto
            itemId={row.photoItemId}
            onTake={onTakePhoto}
            onChoose={photoPicker.open}
            onRemove={() => table.changeRow(rowIndex, { photoItemId: undefined })}
          />
        )}
        <Row>
          <IconButton
            variant="outlined"
            icon={Trash}
            label={t('rows.delete')}
            onPress={() => table.remove(rowIndex)}
          />
          <IconButton
            variant="outlined"
            icon={Copy}
            label={t('rows.duplicate')}
            isDisabled={isRowEmpty(row)}
            onPress={() => table.duplicate(rowIndex)}
          />
          <Button isFlexible label={t('common:done')} onPress={table.closeRow} />
        </Row>
      </Sheet>
      {signatureDialog.isOpen && (
        <SignatureDialog
          title={row.cells.name || t('rows.takeSignature')}
          onSign={signature => table.changeRow(rowIndex, { signature })}
          onClose={signatureDialog.close}
        />
      )}
      <ItemPicker
        isVisible={photoPicker.isOpen}
        title={t('attachments.choosePhoto')}
        kinds={['photo']}
        workFileId={form.workFileId}
        onClose={photoPicker.close}
        onPick={([photo]) => table.changeRow(rowIndex, { photoItemId: photo?.id })}
      />
    </>
  );
}

interface CellInputsProps {
  section: TableSection;
  initialCells: FieldValues;
  documentLanguage: Language;
  onChange: (cells: FieldValues) => void;
}

/** Keeps its own copy of the text, because a sheet's props arrive one commit late. */
function CellInputs({
  section,
  initialCells,
  documentLanguage,
  onChange,
}: CellInputsProps): ReactElement[] {
  const [cells, setCells] = useState(initialCells);
  const changeCell = (columnId: string, text: string): void => {
    const changedCells = { ...cells, [columnId]: text };
    setCells(changedCells);
    onChange(changedCells);
  };
  return section.columns.map(column => (
    <FieldInput
      key={column.id}
      field={column}
      text={cells[column.id] ?? ''}
      issue={findFieldIssue(column, cells)}
      documentLanguage={documentLanguage}
      onChange={text => changeCell(column.id, text)}
    />
  ));
}

interface RowPhotoProps {
  itemId: string | undefined;
  onTake: () => void;
  onChoose: () => void;
  onRemove: () => void;
}

function RowPhoto({ itemId, onTake, onChoose, onRemove }: RowPhotoProps): ReactElement {
  const { t } = useTranslation('forms');
  const [photo] = useItemsById(itemId ? [itemId] : []);
  if (!photo) {
    return (
      <Row>
        <Button
          isFlexible
          variant="secondary"
          icon={Camera}
          label={t('attachments.takePhoto')}
          onPress={onTake}
        />
        <Button
          isFlexible
          variant="secondary"
          icon={Images}
          label={t('attachments.choosePhoto')}
          onPress={onChoose}
        />
      </Row>
    );
  }
  return (
    <Row gap="md">
      <ItemThumbnail item={photo} size={PHOTO_SIZE} />
      <Column isFlexible>
        <Text variant="label">{photo.caption || photo.title}</Text>
      </Column>
      <IconButton
        icon={X}
        color="textSecondary"
        label={t('attachments.removeNamed', { title: photo.title })}
        onPress={onRemove}
      />
    </Row>
  );
}

import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type FieldProps, ListRow, OptionList, PressableField, Sheet } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';

import { describeWorkFile } from './describeWorkFile';
import { NewWorkFileSheet } from './NewWorkFileSheet';
import { useWorkFile, useWorkFiles } from './workFileService';

const UNFILED_VALUE = 'unfiled';

interface WorkFileChoiceProps {
  /** Null is Unfiled; undefined marks no row. */
  value: string | null | undefined;
  onChange: (workFileId: string | null) => void;
}

interface WorkFilePickerProps extends WorkFileChoiceProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
}

/** A sheet that offers Unfiled, the open work files and a new one. It closes on selection. */
export function WorkFilePicker({
  isVisible,
  onClose,
  title,
  value,
  onChange,
}: WorkFilePickerProps): ReactElement {
  const { t } = useTranslation('work');
  const newFileSheet = useDisclosure();
  const selectWorkFile = (workFileId: string | null): void => {
    onClose();
    onChange(workFileId);
  };
  return (
    <>
      <Sheet isVisible={isVisible} title={title ?? t('file.choose')} onClose={onClose} isFlush>
        <ListRow icon={FolderPlus} tone="info" title={t('file.new')} onPress={newFileSheet.open} />
        <WorkFileOptions value={value} onChange={selectWorkFile} />
      </Sheet>
      <NewWorkFileSheet
        isVisible={newFileSheet.isOpen}
        onClose={newFileSheet.close}
        onCreated={workFile => selectWorkFile(workFile.id)}
      />
    </>
  );
}

function WorkFileOptions({ value, onChange }: WorkFileChoiceProps): ReactElement {
  const { t } = useTranslation('work');
  const { data: workFiles = [] } = useWorkFiles({ archived: false });
  const options = [
    { value: UNFILED_VALUE, label: t('unfiled.title'), icon: Inbox },
    ...workFiles.map(workFile => ({
      value: workFile.id,
      label: workFile.title,
      description: describeWorkFile(t, workFile),
      icon: Folder,
    })),
  ];
  return (
    <OptionList
      options={options}
      value={value === null ? UNFILED_VALUE : (value ?? null)}
      onChange={selected => onChange(selected === UNFILED_VALUE ? null : selected)}
    />
  );
}

/** The work file's title, or the name of Unfiled. */
export function useWorkFileTitle(workFileId: string | null | undefined): string {
  const { t } = useTranslation('work');
  return useWorkFile(workFileId).data?.title ?? t('unfiled.title');
}

export function WorkFileField({
  value,
  onChange,
  ...fieldProps
}: WorkFileChoiceProps & Partial<FieldProps>): ReactElement {
  const { t } = useTranslation('work');
  const sheet = useDisclosure();
  const title = useWorkFileTitle(value);
  return (
    <>
      <PressableField
        label={t('file.label')}
        valueText={title}
        onPress={sheet.open}
        {...fieldProps}
      />
      <WorkFilePicker isVisible={sheet.isOpen} onClose={sheet.close} {...{ value, onChange }} />
    </>
  );
}

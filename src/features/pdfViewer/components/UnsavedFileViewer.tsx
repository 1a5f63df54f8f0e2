import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import FolderInput from 'lucide-react-native/icons/folder-input';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePdfInfo } from '@/modules/documents';
import { type ToolFile, useToolFileActions } from '@/modules/toolFlow';
import { WorkFilePicker } from '@/modules/workFiles';
import { usePorts } from '@/ports/PortsContext';

import { ViewerLayout } from './ViewerLayout';

interface UnsavedFileViewerProps {
  path: string;
  name: string;
  workFileId?: string | null;
}

export function UnsavedFileViewer({
  path,
  name,
  workFileId = null,
}: UnsavedFileViewerProps): ReactElement {
  const navigation = useNavigation();
  const { files } = usePorts();
  const sizeQuery = useQuery({ queryKey: ['fileSize', path], queryFn: () => files.getSize(path) });
  const title = name.replace(/\.pdf$/i, '');
  return (
    <QueryScreen query={sizeQuery} title={title} onBack={navigation.goBack}>
      {sizeBytes => <SavableFileViewer file={{ path, title, sizeBytes, workFileId }} />}
    </QueryScreen>
  );
}

function SavableFileViewer({ file }: { file: ToolFile }): ReactElement {
  const { t } = useTranslation('documents');
  const workFilePicker = useDisclosure();
  const info = usePdfInfo(file);
  const { saveAsItems, isSaving, isSaved } = useToolFileActions([file]);
  return (
    <>
      <ViewerLayout
        file={file}
        pageCount={info.data?.pageSizes.length}
        menuActions={[
          !isSaved && {
            icon: FolderInput,
            label: t('viewer.saveInWorkFile'),
            isDisabled: isSaving,
            onPress: workFilePicker.open,
          },
        ]}
      />
      <WorkFilePicker
        isVisible={workFilePicker.isOpen}
        value={file.workFileId}
        onChange={saveAsItems}
        onClose={workFilePicker.close}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import type { Disclosure } from '@/hooks/useDisclosure';
import { ITEM_ICONS } from '@/modules/items';
import { useCanRecord } from '@/modules/voiceNotes';
import { usePorts } from '@/ports/PortsContext';

import { useFileImport } from '../hooks/useFileImport';
import { ImportSheet } from './ImportSheet';

const IMPORT_MIME_TYPES = ['application/pdf', 'image/*'];

interface AddItemSheetProps {
  sheet: Disclosure;
  workFileId: string | null;
}

export function AddItemSheet({ sheet, workFileId }: AddItemSheetProps): ReactElement {
  const { t } = useTranslation('work');
  const { navigate } = useNavigation();
  const { pickers } = usePorts();
  const canRecord = useCanRecord();
  const fileImport = useFileImport();
  const pickFiles = useMutation({
    mutationFn: () => pickers.pickFiles({ mimeTypes: IMPORT_MIME_TYPES, isMultiple: true }),
    onSuccess: files => fileImport.importFiles(files, workFileId),
  });
  const params = { workFileId: workFileId ?? undefined };
  return (
    <>
      <ActionSheet
        isVisible={sheet.isOpen}
        title={t('file.add')}
        onClose={sheet.close}
        actions={[
          {
            icon: ITEM_ICONS.measurement,
            label: t('add.measure'),
            onPress: () => navigate('Measure', params),
          },
          { icon: Camera, label: t('add.photo'), onPress: () => navigate('GpsCamera', params) },
          {
            icon: ITEM_ICONS.scan,
            label: t('add.scan'),
            onPress: () => navigate('Scanner', params),
          },
          {
            icon: ITEM_ICONS.visit,
            label: t('add.visit'),
            onPress: () => navigate('FieldVisit', params),
          },
          { icon: ITEM_ICONS.note, label: t('add.note'), onPress: () => navigate('Note', params) },
          canRecord && {
            icon: ITEM_ICONS.voice,
            label: t('add.voice'),
            onPress: () => navigate('VoiceNote', params),
          },
          { icon: BellPlus, label: t('add.reminder'), onPress: () => navigate('Reminder', params) },
          {
            icon: ClipboardList,
            label: t('add.application'),
            onPress: () => navigate('Application', params),
          },
          {
            icon: ITEM_ICONS.familyTree,
            label: t('add.familyTree'),
            onPress: () => navigate('Ansh', params),
          },
          { icon: FileUp, label: t('add.importFiles'), onPress: () => pickFiles.mutate() },
        ]}
      />
      <ImportSheet fileImport={fileImport} />
    </>
  );
}

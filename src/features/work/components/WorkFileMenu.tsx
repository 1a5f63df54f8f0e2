import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Sheet } from '@/components/ui';
import type { WorkFile } from '@/database/schema/workFiles';
import { type Disclosure, useDisclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { ReadinessSheet } from '@/modules/readiness';
import { useServices } from '@/modules/services';
import { updateWorkFile, type WorkFileFields, WorkFileForm } from '@/modules/workFiles';

import { restoreWorkFile, trashWorkFile } from '../services/trash';

export function WorkFileMenu({
  menu,
  workFile,
}: {
  menu: Disclosure;
  workFile: WorkFile;
}): ReactElement {
  const { t } = useTranslation(['work', 'common', 'villageMaps']);
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const editSheet = useDisclosure();
  const readinessSheet = useDisclosure();

  const update = useMutation({
    mutationFn: (changes: Partial<WorkFileFields>) =>
      updateWorkFile(services, workFile.id, changes),
    onSuccess: editSheet.close,
  });
  const restore = useMutation({ mutationFn: () => restoreWorkFile(services, workFile.id) });
  const leaveWithUndo = (message: string, undo: () => void): void => {
    showToast({ message, action: { label: t('common:undo'), onPress: undo } });
    navigation.goBack();
  };
  const trash = useMutation({
    mutationFn: () => trashWorkFile(services, workFile.id),
    onSuccess: () => leaveWithUndo(t('file.trashed'), () => restore.mutate()),
  });
  const unarchive = (): void => update.mutate({ archived: false });
  const archive = (): void =>
    update.mutate(
      { archived: true },
      { onSuccess: () => leaveWithUndo(t('file.archived'), unarchive) },
    );

  return (
    <>
      <ActionSheet
        isVisible={menu.isOpen}
        title={workFile.title}
        onClose={menu.close}
        actions={[
          { icon: Pencil, label: t('file.edit'), onPress: editSheet.open },
          {
            icon: Table,
            label: t('file.details'),
            onPress: () => navigation.navigate('WorkFileDetails', { workFileId: workFile.id }),
          },
          {
            icon: ListChecks,
            label: t('villageMaps:readiness.title'),
            onPress: readinessSheet.open,
          },
          workFile.archived
            ? { icon: ArchiveRestore, label: t('file.unarchive'), onPress: unarchive }
            : { icon: Archive, label: t('file.archive'), onPress: archive },
          {
            icon: Trash,
            label: t('file.delete'),
            isDestructive: true,
            onPress: () => trash.mutate(),
          },
        ]}
      />
      <ReadinessSheet
        workFile={workFile}
        isVisible={readinessSheet.isOpen}
        onClose={readinessSheet.close}
      />
      <Sheet
        isVisible={editSheet.isOpen}
        title={t('file.edit')}
        onClose={editSheet.close}
        isPersistent
      >
        <WorkFileForm
          defaultValues={{ title: workFile.title, village: workFile.village }}
          submitLabel={t('common:save')}
          isSaving={update.isPending}
          onSubmit={update.mutate}
        />
      </Sheet>
    </>
  );
}

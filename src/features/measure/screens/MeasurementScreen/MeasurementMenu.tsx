import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Eraser from 'lucide-react-native/icons/eraser';
import FolderPen from 'lucide-react-native/icons/folder-pen';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui';
import { type Disclosure, useDisclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { useItemActions, useShareAction } from '@/modules/items';
import { type Measurement, useSaveMeasurement } from '@/modules/measurements';

import { PlotDetailsSheet } from '../../components/PlotDetailsSheet';
import { SaveSheet } from '../../components/SaveSheet';

interface MeasurementMenuProps {
  measurement: Measurement;
  menu: Disclosure;
  shareActions: SheetAction[];
}

export function MeasurementMenu({
  measurement,
  menu,
  shareActions,
}: MeasurementMenuProps): ReactElement {
  const { t } = useTranslation(['measure', 'partition', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const { deleteItems } = useItemActions();
  const { mutate: save, isPending } = useSaveMeasurement();
  const detailsSheet = useDisclosure();
  const saveSheet = useDisclosure();
  const { itemId, plot, title, workFileId } = measurement;
  const shareAction = useShareAction({ itemIds: [itemId] });

  function removePartition(): void {
    const action = { label: t('common:undo'), onPress: () => save(measurement) };
    save(
      { ...measurement, plot: { ...plot, partition: null } },
      { onSuccess: () => showToast({ message: t('partition:removed'), action }) },
    );
  }

  function deleteMeasurement(): void {
    deleteItems([itemId]);
    navigation.goBack();
  }

  const actions = [
    { label: t('menu.details'), icon: ClipboardList, onPress: detailsSheet.open },
    { label: t('menu.rename'), icon: FolderPen, onPress: saveSheet.open },
    shareAction,
    ...shareActions,
    plot.partition !== null && {
      label: t('partition:remove'),
      icon: Eraser,
      isDestructive: true,
      onPress: removePartition,
    },
    { label: t('common:delete'), icon: Trash2, isDestructive: true, onPress: deleteMeasurement },
  ];

  return (
    <>
      <ActionSheet isVisible={menu.isOpen} title={title} actions={actions} onClose={menu.close} />
      <PlotDetailsSheet
        isVisible={detailsSheet.isOpen}
        details={plot}
        bighaM2={measurement.bighaM2}
        workFileId={workFileId}
        onSubmit={details => save({ ...measurement, plot: { ...plot, ...details } })}
        onClose={detailsSheet.close}
      />
      <SaveSheet
        isVisible={saveSheet.isOpen}
        initialTarget={{ title, workFileId }}
        isSaving={isPending}
        onSave={target => save({ ...measurement, ...target }, { onSuccess: saveSheet.close })}
        onClose={saveSheet.close}
      />
    </>
  );
}

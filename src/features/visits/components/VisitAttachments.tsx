import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Mic from 'lucide-react-native/icons/mic';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, TileGrid } from '@/components/ui';
import { visitAttachments } from '@/database/schema/fieldwork';
import { items } from '@/database/schema/items';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { AttachmentRow, PhotoAttachments } from '@/modules/attachments';
import { ItemPicker } from '@/modules/itemViews';
import { useDatabaseQuery, useServices } from '@/modules/services';
import { attachItemsToVisit, detachItemFromVisit, listVisitAttachments } from '@/modules/visits';
import { useCanRecord } from '@/modules/voiceNotes';

import type { VisitEditor } from '../hooks/useVisitEditor';

const ATTACHABLE_KINDS = ['photo', 'measurement', 'voice', 'scan', 'pdf', 'portalPdf'] as const;

/** The capture tools and what they have added. The visit is saved first, so that they can link to it. */
export function VisitAttachments({ editor }: { editor: VisitEditor }): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const picker = useDisclosure();
  const canRecord = useCanRecord();
  const { id: visitId, workFileId } = editor.value;

  const { data: attachments = [] } = useDatabaseQuery({
    key: ['visitAttachments', visitId],
    tables: [visitAttachments, items],
    read: ({ database }) => listVisitAttachments(database, visitId),
  });
  const attach = useMutation({
    mutationFn: (itemIds: string[]) => attachItemsToVisit(services, visitId, itemIds),
  });
  const detach = useMutation({
    mutationFn: (itemId: string) => detachItemFromVisit(services, visitId, itemId),
    onSuccess: (_result, itemId) =>
      showToast({
        message: t('detached'),
        action: { label: t('common:undo'), onPress: () => attach.mutate([itemId]) },
      }),
  });

  const openTool = (routeName: 'GpsCamera' | 'Measure' | 'VoiceNote') => () =>
    editor.saveAndRun(() =>
      navigation.navigate(routeName, { visitId, workFileId: workFileId ?? undefined }),
    );
  const otherItems = attachments.filter(item => item.kind !== 'photo');

  return (
    <>
      <TileGrid
        tiles={[
          { icon: Camera, label: t('tools.photo'), onPress: openTool('GpsCamera') },
          { icon: LandPlot, label: t('tools.measure'), onPress: openTool('Measure') },
          ...(canRecord
            ? [{ icon: Mic, label: t('tools.voice'), onPress: openTool('VoiceNote') }]
            : []),
          {
            icon: Paperclip,
            label: t('tools.attach'),
            onPress: () => editor.saveAndRun(picker.open),
          },
        ]}
      />
      <PhotoAttachments
        photos={attachments.filter(item => item.kind === 'photo')}
        onRemove={detach.mutate}
      />
      {otherItems.length > 0 && (
        <RowGroup>
          {otherItems.map(item => (
            <AttachmentRow key={item.id} item={item} onRemove={detach.mutate} />
          ))}
        </RowGroup>
      )}
      <ItemPicker
        isMultiple
        isVisible={picker.isOpen}
        title={t('attachTitle')}
        kinds={ATTACHABLE_KINDS}
        workFileId={workFileId}
        onClose={picker.close}
        onPick={pickedItems => attach.mutate(pickedItems.map(item => item.id))}
      />
    </>
  );
}

import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, SectionHeader } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { PhotoAttachments, useItemsById, usePhotoCapture } from '@/modules/attachments';
import { ItemPicker } from '@/modules/itemViews';

import type { ReportEditor } from '../hooks/useReportEditor';

export function ReportPhotos({ editor }: { editor: ReportEditor }): ReactElement {
  const { t } = useTranslation(['reports', 'forms', 'common']);
  const { photoItemIds } = editor.content;
  const { workFileId } = editor.form;
  const photos = useItemsById(photoItemIds);
  const capturePhotos = usePhotoCapture(workFileId);
  const picker = useDisclosure();
  const showToast = useToast();
  const attachPhotos = (itemIds: string[]): void => editor.attach('photoItemIds', itemIds);

  const removeAll = (): void => {
    editor.change({ photoItemIds: [] });
    showToast({
      message: t('photos.removed'),
      action: { label: t('common:undo'), onPress: () => attachPhotos(photoItemIds) },
    });
  };

  return (
    <>
      <SectionHeader
        title={t('photos.title')}
        action={
          photos.length > 1 ? { label: t('photos.removeAll'), onPress: removeAll } : undefined
        }
      />
      <PhotoAttachments
        photos={photos}
        onRemove={itemId => editor.detach('photoItemIds', itemId)}
      />
      <Row align="stretch">
        <Button
          isFlexible
          variant="secondary"
          icon={Camera}
          label={t('forms:attachments.takePhoto')}
          onPress={() => capturePhotos(attachPhotos)}
        />
        <Button
          isFlexible
          variant="secondary"
          icon={Images}
          label={t('forms:attachments.choosePhoto')}
          onPress={picker.open}
        />
      </Row>
      <ItemPicker
        isMultiple
        isVisible={picker.isOpen}
        title={t('forms:attachments.choosePhoto')}
        kinds={['photo']}
        workFileId={workFileId}
        onClose={picker.close}
        onPick={items => attachPhotos(items.map(item => item.id))}
      />
    </>
  );
}

import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Button, Row, Screen } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useItemActions } from '@/modules/items';
import { type Photo, useImageSize, usePhoto } from '@/modules/photos';
import { convertItemToToolFile, ToolChooser } from '@/modules/toolFlow';
import { useWorkFileTitle } from '@/modules/workFiles';
import type { ScreenProps } from '@/navigation/types';

import { CaptionSheet } from '../../components/CaptionSheet';
import { PhotoDetailsSheet } from '../../components/PhotoDetailsSheet';
import { PhotoMenu } from '../../components/PhotoMenu';
import { PhotoStage } from '../../components/PhotoStage';
import { PhotoSummary } from '../../components/PhotoSummary';

export function PhotoScreen({ route, navigation }: ScreenProps<'Photo'>): ReactElement {
  const { t } = useTranslation('camera');
  const query = usePhoto(route.params.itemId);
  return (
    <QueryScreen query={query} title={t('viewer.title')} onBack={navigation.goBack}>
      {photo => <PhotoViewer photo={photo} onBack={navigation.goBack} />}
    </QueryScreen>
  );
}

function PhotoViewer({ photo, onBack }: { photo: Photo; onBack: () => void }): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  const { item } = photo;
  const { sendItems } = useItemActions();
  const workFileTitle = useWorkFileTitle(item.workFileId);
  const sizeQuery = useImageSize(item.path);
  const captionSheet = useDisclosure();
  const detailsSheet = useDisclosure();
  const toolChooser = useDisclosure();
  const menu = useDisclosure();

  return (
    <Screen
      isScrollable={false}
      title={workFileTitle}
      subtitle={item.title}
      onBack={onBack}
      actions={[
        { icon: Info, label: t('viewer.details'), onPress: detailsSheet.open },
        { icon: EllipsisVertical, label: t('common:more'), onPress: menu.open },
      ]}
      footer={
        <>
          <PhotoSummary photo={photo} onEditCaption={captionSheet.open} />
          <Row>
            <Button
              isFlexible
              variant="secondary"
              icon={Pencil}
              label={t('viewer.tools')}
              onPress={toolChooser.open}
            />
            <Button
              isFlexible
              icon={Send}
              label={t('common:send')}
              onPress={() => sendItems([item])}
            />
          </Row>
        </>
      }
    >
      <PhotoStage item={item} sizeQuery={sizeQuery} />
      {captionSheet.isOpen && <CaptionSheet item={item} onClose={captionSheet.close} />}
      <PhotoDetailsSheet
        isVisible={detailsSheet.isOpen}
        photo={photo}
        imageSize={sizeQuery.data}
        onClose={detailsSheet.close}
      />
      <ToolChooser
        isVisible={toolChooser.isOpen}
        files={[convertItemToToolFile(item)]}
        onClose={toolChooser.close}
      />
      <PhotoMenu isVisible={menu.isOpen} item={item} onClose={menu.close} />
    </Screen>
  );
}

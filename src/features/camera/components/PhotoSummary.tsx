import ImageDown from 'lucide-react-native/icons/image-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import type { PhotoMeta } from '@/database/schema/photos';
import { getPhotoPosition, type Photo } from '@/modules/photos';
import { MIN_TOUCH_SIZE } from '@/theme';

interface PhotoSummaryProps {
  photo: Photo;
  onEditCaption: () => void;
}

export function PhotoSummary({
  photo: { item, meta },
  onEditCaption,
}: PhotoSummaryProps): ReactElement {
  const { t } = useTranslation('camera');
  return (
    <Column align="flex-start">
      {meta && <OriginBadge meta={meta} />}
      <Touchable onPress={onEditCaption} style={styles.caption}>
        <Row gap="md">
          <Icon icon={MessageSquareText} color="primary" size={20} />
          <Text
            variant={item.caption ? 'detail' : 'label'}
            color={item.caption ? 'text' : 'primary'}
            numberOfLines={2}
            style={styles.captionText}
          >
            {item.caption || t('viewer.addCaption')}
          </Text>
        </Row>
      </Touchable>
    </Column>
  );
}

function OriginBadge({ meta }: { meta: PhotoMeta }): ReactElement {
  const { t } = useTranslation('camera');
  if (meta.origin !== 'camera') {
    const icon = meta.origin === 'imported' ? ImageDown : PencilRuler;
    return <Badge tone="info" icon={icon} label={t(`viewer.origins.${meta.origin}`)} />;
  }
  const position = getPhotoPosition(meta);
  if (!position)
    return <Badge tone="warning" icon={TriangleAlert} label={t('stamp.noCoordinates')} />;
  if (meta.isMocked) return <Badge tone="danger" icon={TriangleAlert} label={t('stamp.mocked')} />;
  return <Badge icon={MapPin} label={t('gps.good', { metres: Math.ceil(position.accuracyM) })} />;
}

const styles = StyleSheet.create({
  caption: { minHeight: MIN_TOUCH_SIZE, alignSelf: 'stretch', justifyContent: 'center' },
  captionText: { flex: 1 },
});

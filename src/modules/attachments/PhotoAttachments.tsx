import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Button, Card, Row, Sheet, Text, TextField, Touchable } from '@/components/ui';
import type { Item } from '@/database/schema/items';
import { useAutosavedState } from '@/hooks/useAutosavedState';
import { formatTime } from '@/i18n/dates';
import { updateItem, useItemActions } from '@/modules/items';
import { useServices } from '@/modules/services';
import { usePorts } from '@/ports/PortsContext';
import { createStyleHook, radii, spacing } from '@/theme';

/** A work file can have hundreds of photos, and a form renders them again on each keystroke. */
const FIRST_PHOTO_COUNT = 12;

interface PhotoAttachmentsProps {
  photos: Item[];
  onRemove: (itemId: string) => void;
}

/** A grid of thumbnails. Each opens a sheet with the photo's caption. */
export function PhotoAttachments({ photos, onRemove }: PhotoAttachmentsProps): ReactElement | null {
  const { t } = useTranslation(['forms', 'common']);
  const styles = useStyles();
  const { openItem } = useItemActions();
  const [selectedPhoto, setSelectedPhoto] = useState<Item | null>(null);
  const [shownCount, setShownCount] = useState(FIRST_PHOTO_COUNT);
  const closeSheet = (): void => setSelectedPhoto(null);
  const closeAndRun = (action: () => void) => () => {
    closeSheet();
    action();
  };
  if (photos.length === 0) return null;

  return (
    <Card style={styles.grid}>
      {photos.slice(0, shownCount).map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('attachments.photo', { number: index + 1 })}
          onPress={() => setSelectedPhoto(photo)}
          style={styles.cell}
        >
          <Thumbnail photo={photo} aspectRatio={1} />
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {photo.caption || formatTime(photo.createdAt)}
          </Text>
        </Touchable>
      ))}
      {photos.length > shownCount && (
        <View style={styles.moreButton}>
          <Button
            variant="text"
            label={`${t('common:showMore')} (${photos.length - shownCount})`}
            onPress={() => setShownCount(2 * shownCount)}
          />
        </View>
      )}
      {selectedPhoto && (
        <Sheet isVisible title={selectedPhoto.title} onClose={closeSheet}>
          <Thumbnail photo={selectedPhoto} aspectRatio={2} />
          <CaptionField photo={selectedPhoto} />
          <Row>
            <Button
              isFlexible
              variant="secondary"
              icon={X}
              label={t('attachments.remove')}
              onPress={closeAndRun(() => onRemove(selectedPhoto.id))}
            />
            <Button
              isFlexible
              variant="secondary"
              icon={ImageIcon}
              label={t('common:open')}
              onPress={closeAndRun(() => openItem(selectedPhoto))}
            />
          </Row>
          <Button label={t('common:done')} onPress={closeSheet} />
        </Sheet>
      )}
    </Card>
  );
}

function Thumbnail({ photo, aspectRatio }: { photo: Item; aspectRatio: number }): ReactElement {
  const styles = useStyles();
  const { files } = usePorts();
  const path = photo.thumbnailPath ?? photo.path;
  return (
    <View style={[styles.thumbnail, { aspectRatio }]}>
      {path && (
        <Image source={{ uri: files.getUri(path) }} resizeMethod="resize" style={styles.image} />
      )}
    </View>
  );
}

function CaptionField({ photo }: { photo: Item }): ReactElement {
  const { t } = useTranslation('forms');
  const services = useServices();
  const caption = useAutosavedState(photo.caption ?? '', text =>
    updateItem(services, photo.id, { caption: text.trim() || null }),
  );
  return (
    <TextField
      label={t('attachments.caption')}
      hint={t('attachments.captionHint')}
      value={caption.value}
      onChangeText={text => caption.update(() => text)}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  cell: { width: '33.33%', padding: spacing.xs, gap: spacing.xxs },
  thumbnail: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: colors.divider },
  image: { flex: 1 },
  moreButton: { width: '100%' },
}));

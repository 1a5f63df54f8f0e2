import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Touchable } from '@/components/ui';
import { useItems } from '@/modules/items';
import { ItemThumbnail } from '@/modules/itemViews';
import { useTheme } from '@/theme';

import { useIsSavingPhotos } from '../hooks/useCaptureFinisher';

const THUMBNAIL_SIZE = 52;

/** Opens the newest photo of the work file. */
export function LastPhotoButton({
  workFileId,
}: {
  workFileId: string | null;
}): ReactElement | null {
  const { t } = useTranslation('camera');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const item = useItems({ workFileId, kinds: ['photo'], limit: 1 }).data?.[0];
  const isSaving = useIsSavingPhotos();

  if (isSaving) return <ActivityIndicator aria-label={t('controls.saving')} color={colors.text} />;
  if (!item) return null;
  return (
    <Touchable
      aria-label={t('controls.lastPhoto')}
      onPress={() => navigation.navigate('Photo', { itemId: item.id })}
    >
      <ItemThumbnail item={item} size={THUMBNAIL_SIZE} />
    </Touchable>
  );
}

import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { createStyleHook, radii, spacing, useTheme } from '@/theme';

import { usePagePreview } from '../hooks/usePagePreview';
import type { DraftPage } from '../services/scanDraft';

export const THUMBNAIL_SIZE = { width: 48, height: 64 };

interface PageThumbnailProps {
  page: DraftPage;
  pageNumber?: number;
  isSelected?: boolean;
}

export function PageThumbnail({
  page,
  pageNumber,
  isSelected = false,
}: PageThumbnailProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: preview, isPending, isError } = usePagePreview(page);
  return (
    <View style={[styles.frame, isSelected && styles.selectedFrame]}>
      {isPending && <ActivityIndicator color={colors.primary} />}
      {isError && <Icon icon={ImageOff} color="danger" size={20} />}
      {preview && (
        <Image
          source={{ uri: preview.uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {pageNumber !== undefined && (
        <View style={[styles.number, isSelected && styles.selectedNumber]}>
          <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'onInverseSurface'}>
            {pageNumber}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  selectedFrame: { borderWidth: 3, borderColor: colors.primary },
  number: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.small,
    backgroundColor: colors.inverseSurface,
  },
  selectedNumber: { backgroundColor: colors.primary },
}));

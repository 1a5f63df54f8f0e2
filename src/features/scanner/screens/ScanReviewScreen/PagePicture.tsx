import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { FittedFrame } from '@/components/FittedFrame';
import { Banner, Column } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { createStyleHook, useTheme } from '@/theme';

import { usePagePreview } from '../../hooks/usePagePreview';
import type { DraftPage } from '../../services/scanDraft';

export function PagePicture({
  page,
  pageNumber,
}: {
  page: DraftPage;
  pageNumber: number;
}): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const { data: preview, error, isFetching, refetch } = usePagePreview(page);

  return (
    <Column isFlexible gap="sm" style={styles.area}>
      {error && !isFetching && (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), onPress: refetch }}
        />
      )}
      {preview && !preview.detectedCorners && !page.corners && (
        <Banner tone="warning" message={t('review.noEdges')} />
      )}
      {preview && (
        <FittedFrame contentSize={preview}>
          {() => (
            <View style={styles.sheet}>
              <Image
                accessible
                aria-label={t('review.picture', { pageNumber })}
                source={{ uri: preview.uri }}
                style={styles.picture}
              />
            </View>
          )}
        </FittedFrame>
      )}
      {isFetching && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          size="large"
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  area: { justifyContent: 'center' },
  sheet: { flex: 1, backgroundColor: colors.surface, boxShadow: shadows.floating },
  picture: { flex: 1 },
}));

import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import {
  CameraGate,
  CaptureLayout,
  FlashButton,
  ShutterBar,
  useCamera,
  Viewfinder,
} from '@/modules/capture';
import { createStyleHook, radii, spacing } from '@/theme';

import { useAddPhotos } from '../hooks/useAddPhotos';
import { useDraftPages } from '../hooks/useScanDraft';
import type { DraftPage, ScanDestination } from '../services/scanDraft';
import { PageThumbnail } from './PageThumbnail';

interface PageCaptureProps {
  destination: ScanDestination;
  replacedPath?: string;
  onFinished(): void;
  onClose(): void;
}

/** The camera, for one page after another. */
export function PageCapture({
  destination,
  replacedPath,
  onFinished,
  onClose,
}: PageCaptureProps): ReactElement {
  const { t } = useTranslation(['scanner', 'camera']);
  const navigation = useNavigation();
  const camera = useCamera('document');
  const { data: pages = [] } = useDraftPages();
  const { capturePhoto, importPhotos, isBusy } = useAddPhotos({
    camera,
    destination,
    replacedPath,
    onFinished,
  });
  const lastPage = replacedPath ? undefined : pages.at(-1);
  const title = replacedPath
    ? t('capture.retakeTitle')
    : t('pageNumber', { pageNumber: pages.length + 1 });

  return (
    <CameraGate
      title={t('title')}
      onClose={onClose}
      secondaryAction={{ label: t('capture.gallery'), icon: Images, onPress: importPhotos, isBusy }}
    >
      <CaptureLayout
        title={title}
        onClose={onClose}
        actions={
          <>
            {pages.length === 0 && (
              <IconButton
                icon={QrCode}
                label={t('camera:qr.title')}
                onPress={() => navigation.navigate('QrScanner')}
              />
            )}
            <FlashButton camera={camera} />
          </>
        }
        footer={
          <>
            <Text variant="caption" color="textSecondary" align="center">
              {t(lastPage ? 'capture.nextHint' : 'capture.hint')}
            </Text>
            <ShutterBar
              isDisabled={!camera.isReady || isBusy}
              onCapture={capturePhoto}
              left={
                <IconButton
                  icon={Images}
                  variant="floating"
                  label={t('capture.gallery')}
                  isDisabled={isBusy}
                  onPress={importPhotos}
                />
              }
              right={
                lastPage && (
                  <ReviewButton
                    page={lastPage}
                    pageCount={pages.length}
                    isDisabled={isBusy}
                    onPress={onFinished}
                  />
                )
              }
            />
          </>
        }
      >
        <Viewfinder camera={camera} />
      </CaptureLayout>
    </CameraGate>
  );
}

interface ReviewButtonProps {
  page: DraftPage;
  pageCount: number;
  isDisabled: boolean;
  onPress(): void;
}

function ReviewButton({ page, pageCount, isDisabled, onPress }: ReviewButtonProps): ReactElement {
  const { t } = useTranslation('scanner');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('capture.review', { count: pageCount })}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.reviewButton}
    >
      <PageThumbnail page={page} pageNumber={pageCount} isSelected />
      <View style={styles.check}>
        <Icon icon={Check} color="onPrimary" size={22} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  reviewButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  check: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.primary },
}));

import Images from 'lucide-react-native/icons/images';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, IconButton } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useWakeLock } from '@/hooks/useWakeLock';
import type { Size } from '@/imaging/geometry';
import {
  CameraGate,
  CaptureLayout,
  FlashButton,
  ShutterBar,
  useCamera,
  Viewfinder,
} from '@/modules/capture';
import { WorkFilePicker } from '@/modules/workFiles';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { imageColors } from '@/theme/imageColors';

import { CaptureTargetBar } from '../../components/CaptureTargetBar';
import { CountdownFigure } from '../../components/CountdownFigure';
import { LastPhotoButton } from '../../components/LastPhotoButton';
import { LocationStatus } from '../../components/LocationStatus';
import { PreferenceButtons } from '../../components/PreferenceButtons';
import { StampPreview } from '../../components/StampPreview';
import { StampSubjectSheet } from '../../components/StampSubjectSheet';
import { useCameraPreferences } from '../../hooks/useCameraPreferences';
import { useCaptureQueue } from '../../hooks/useCaptureQueue';
import { type CaptureTarget, useCaptureTarget } from '../../hooks/useCaptureTarget';
import { useGalleryImport } from '../../hooks/useGalleryImport';
import { useShutter } from '../../hooks/useShutter';
import { useStampLocation } from '../../hooks/useStampLocation';

export function GpsCameraScreen({ route }: ScreenProps<'GpsCamera'>): ReactElement {
  const { t } = useTranslation('camera');
  const target = useCaptureTarget(route.params);
  const importFromGallery = useGalleryImport(target);
  return (
    <CameraGate
      title={t('title')}
      secondaryAction={{ label: t('controls.gallery'), onPress: importFromGallery }}
    >
      <GpsCamera target={target} onOpenGallery={importFromGallery} />
    </CameraGate>
  );
}

interface GpsCameraProps {
  target: CaptureTarget;
  onOpenGallery: () => void;
}

function GpsCamera({ target, onOpenGallery }: GpsCameraProps): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  const camera = useCamera('scene');
  const preferences = useCameraPreferences();
  const location = useStampLocation(camera.viewProps.isActive);
  const queue = useCaptureQueue(camera);
  const { remainingSeconds, press } = useShutter({
    isEnabled: camera.isReady,
    timerSeconds: preferences.timerSeconds,
    location,
    target,
    onCapture: queue.capture,
  });
  const workFilePicker = useDisclosure();
  const subjectSheet = useDisclosure();
  useWakeLock(camera.isReady);

  const renderOverlay = (frameSize: Size): ReactElement => (
    <>
      {queue.isCapturing && <View style={styles.blink} />}
      {!location.isDenied && (
        <StampPreview
          frameSize={frameSize}
          rotationDegrees={camera.rotationDegrees}
          subject={target.subject}
          fix={location.fix}
        />
      )}
      <View style={styles.notices}>
        {queue.unsavedCount > 0 ? (
          <Banner
            tone="danger"
            message={t('unsaved', { count: queue.unsavedCount })}
            action={{ label: t('common:retry'), onPress: queue.retryUnsaved }}
          />
        ) : (
          <LocationStatus location={location} />
        )}
      </View>
      {remainingSeconds !== null && <CountdownFigure seconds={remainingSeconds} />}
    </>
  );

  return (
    <>
      <CaptureLayout
        actions={
          <>
            <IconButton icon={Images} label={t('controls.gallery')} onPress={onOpenGallery} />
            <FlashButton camera={camera} />
            <PreferenceButtons {...preferences} />
          </>
        }
        footer={
          <>
            <CaptureTargetBar
              target={target}
              hasStamp={!location.isDenied}
              onChangeWorkFile={workFilePicker.open}
              onChangeSubject={subjectSheet.open}
            />
            <ShutterBar
              left={<LastPhotoButton workFileId={target.workFileId} />}
              right={
                camera.capabilities.hasFrontCamera && (
                  <IconButton
                    variant="floating"
                    icon={SwitchCamera}
                    label={t('controls.switchCamera')}
                    isDisabled={queue.isCapturing}
                    onPress={camera.switchFacing}
                  />
                )
              }
              isDisabled={!camera.isReady || queue.isCapturing}
              isCountingDown={remainingSeconds !== null}
              onCapture={press}
            />
          </>
        }
      >
        <Viewfinder camera={camera} hasGrid={preferences.hasGrid} renderOverlay={renderOverlay} />
      </CaptureLayout>
      <WorkFilePicker
        isVisible={workFilePicker.isOpen}
        value={target.workFileId}
        onChange={target.selectWorkFile}
        onClose={workFilePicker.close}
      />
      <StampSubjectSheet
        isVisible={subjectSheet.isOpen}
        target={target}
        onClose={subjectSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  blink: { ...StyleSheet.absoluteFill, backgroundColor: imageColors.dimmed },
  notices: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
});

import { useMutation } from '@tanstack/react-query';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Screen } from '@/components/ui';
import type { PlacedImage } from '@/domain/maps/types';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDisclosure } from '@/hooks/useDisclosure';
import { LocatingCanvas, createOverlay, type MapCanvasHandle } from '@/modules/map';
import { useServices } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

import { ControlPointMarkers } from '../../components/ControlPointMarkers';
import { NameSheet } from '../../components/NameSheet';
import { convertPositionToPixel, fitPicture, PictureViewer } from '../../components/PictureViewer';
import { useControlPoints } from '../../hooks/useControlPoints';
import { MarkPanel, ReviewPanel } from './AlignmentPanels';

export function OverlayAlignmentScreen({
  navigation,
  route,
}: ScreenProps<'OverlayAlignment'>): ReactElement {
  const { picture } = route.params;
  const { t } = useTranslation(['maps', 'common']);
  const services = useServices();
  const canvasRef = useRef<MapCanvasHandle>(null);
  const pictureCameraRef = useRef(fitPicture(picture, useWindowDimensions().width));
  const nameSheet = useDisclosure();
  const controlPoints = useControlPoints(picture);
  const { step, points, alignment } = controlPoints;
  const hasStarted = points.length > 0 || step.name !== 'picture';
  const releaseGuard = useDiscardGuard(hasStarted);
  const placedImage = useMemo(
    () => alignment && { path: picture.path, corners: alignment.corners },
    [alignment, picture],
  );

  const saving = useMutation({
    mutationFn: ({ name, image }: { name: string; image: PlacedImage }) =>
      createOverlay(services, name, { kind: 'images', images: [image] }),
    onSuccess: overlay => {
      releaseGuard();
      navigation.replace('MapOverlay', { overlayId: overlay.id });
    },
  });

  function markCrosshair() {
    if (step.name === 'picture') {
      controlPoints.markPixel(convertPositionToPixel(pictureCameraRef.current.center));
    } else if (canvasRef.current) {
      controlPoints.markPosition(canvasRef.current.getCenter());
    }
  }

  const isReview = step.name === 'review';
  return (
    <Screen
      title={t('alignment.title')}
      onBack={navigation.goBack}
      actions={[
        {
          icon: Undo2,
          label: t('common:undo'),
          isDisabled: !hasStarted,
          onPress: controlPoints.undoStep,
        },
      ]}
      isScrollable={false}
      footer={
        isReview ? (
          <ReviewPanel
            controlPoints={controlPoints}
            isSaving={saving.isPending}
            onSave={nameSheet.open}
          />
        ) : (
          <MarkPanel controlPoints={controlPoints} onMark={markCrosshair} />
        )
      }
    >
      {step.name === 'picture' ? (
        <PictureViewer
          picture={picture}
          markedPixels={points.map(point => point.pixel)}
          cameraRef={pictureCameraRef}
        />
      ) : (
        <LocatingCanvas
          key={step.name}
          ref={canvasRef}
          hasCrosshair={!isReview}
          initialPoints={isReview ? placedImage?.corners : undefined}
          draftOverlay={isReview ? placedImage : null}
        >
          <ControlPointMarkers positions={points.map(point => point.position)} />
        </LocatingCanvas>
      )}
      <NameSheet
        isVisible={nameSheet.isOpen}
        initialText={picture.name}
        onSubmit={name => placedImage && saving.mutate({ name, image: placedImage })}
        onClose={nameSheet.close}
      />
    </Screen>
  );
}

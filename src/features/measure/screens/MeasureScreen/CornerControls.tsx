import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Check from 'lucide-react-native/icons/check';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Move from 'lucide-react-native/icons/move';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TaskRow } from '@/components/TaskRow';
import { Button, Column, IconButton, Row, Text } from '@/components/ui';
import { formatPosition } from '@/modules/measurements';

import { CornerStepper } from '../../components/CornerStepper';
import { Footnote } from '../../components/Footnote';
import { FIX_COUNT_PER_CORNER } from '../../hooks/useCornerRecorder';
import type { MeasureSession } from '../../hooks/useMeasureSession';
import { useOptionalIcon } from '../../hooks/useOptionalIcon';
import { MIN_FIGURES_HEIGHT } from './MeasureSummary';

interface SessionProps {
  session: MeasureSession;
}

/** Takes the figures' position in the panel while a corner is selected. */
export function SelectedCorner({ session }: SessionProps): ReactElement | null {
  const { t } = useTranslation('measure');
  const { points } = session.editor.plot;
  const { selectedIndex, selectCorner } = session.corners;
  const corner = selectedIndex === null ? undefined : points[selectedIndex];
  if (selectedIndex === null || !corner) return null;
  return (
    <>
      <Column style={styles.selection}>
        <CornerStepper
          title={t('corner', { label: selectedIndex + 1 })}
          index={selectedIndex}
          count={points.length}
          onChange={selectCorner}
        />
        <Text variant="detail">{formatPosition(corner)}</Text>
        <Text variant="caption" color="textSecondary">
          {corner.acc === null
            ? t('methods.place')
            : t('gps.accuracy', { accuracy: Math.ceil(corner.acc) })}
        </Text>
      </Column>
      <Footnote text={t('actions.dragHint')} />
    </>
  );
}

export function CornerEditButtons({ session }: SessionProps): ReactElement {
  const { t } = useTranslation(['measure', 'common']);
  const getIcon = useOptionalIcon();
  const { corners, editor } = session;
  const { points, shape } = editor.plot;
  const isOutlineClosed = shape === 'area' && points.length > 2;
  const hasNextSide = isOutlineClosed || corners.selectedIndex !== points.length - 1;
  return (
    <Row>
      <Button
        isFlexible
        variant="danger"
        icon={getIcon(Trash2)}
        label={t('common:delete')}
        onPress={corners.deleteSelectedCorner}
      />
      <Button
        isFlexible
        variant="secondary"
        icon={getIcon(BetweenHorizontalStart)}
        label={t('actions.insertAfter')}
        isDisabled={!hasNextSide}
        onPress={corners.splitSide}
      />
      <IconButton
        variant="outlined"
        icon={Check}
        label={t('common:done')}
        onPress={() => corners.selectCorner(null)}
      />
    </Row>
  );
}

/** The main action: adds a corner or moves the selected one, by GPS or to the crosshair. */
export function CornerButton({ session }: SessionProps): ReactElement {
  const { t } = useTranslation('measure');
  const { corners, recorder, camera, gps, mode } = session;
  const hasSelection = corners.selectedIndex !== null;

  if (recorder.sampleCount !== null) {
    const label = t('actions.recording', {
      done: recorder.sampleCount,
      total: FIX_COUNT_PER_CORNER,
    });
    const fraction = recorder.sampleCount / FIX_COUNT_PER_CORNER;
    return <TaskRow label={label} fraction={fraction} onCancel={recorder.cancel} />;
  }
  if (mode === 'walk') {
    return (
      <Button
        icon={MapPinPlus}
        label={t(hasSelection ? 'actions.recordAgain' : 'actions.record')}
        isDisabled={gps.status !== 'fixed'}
        onPress={recorder.start}
      />
    );
  }
  const putCornerAtCrosshair = (): void => {
    const center = camera.canvasRef.current?.getCenter();
    if (center) corners.putCorner(corners.snapCorner(center));
  };
  return (
    <Button
      icon={hasSelection ? Move : MapPinPlus}
      label={t(hasSelection ? 'actions.moveHere' : 'actions.place')}
      onPress={putCornerAtCrosshair}
    />
  );
}

const styles = StyleSheet.create({
  selection: { minHeight: MIN_FIGURES_HEIGHT },
});

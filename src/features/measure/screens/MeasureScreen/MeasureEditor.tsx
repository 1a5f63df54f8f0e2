import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Footprints from 'lucide-react-native/icons/footprints';
import Layers from 'lucide-react-native/icons/layers';
import Locate from 'lucide-react-native/icons/locate';
import Pointer from 'lucide-react-native/icons/pointer';
import Save from 'lucide-react-native/icons/save';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TaskRow } from '@/components/TaskRow';
import { Button, IconButton, Row, SegmentedControl } from '@/components/ui';
import { useBackHandler } from '@/hooks/useBackHandler';
import { MapControlButton } from '@/modules/map';

import { MapLayout } from '../../components/MapLayout';
import { SaveSheet } from '../../components/SaveSheet';
import { useFinishMeasuring } from '../../hooks/useFinishMeasuring';
import { useMeasureSession } from '../../hooks/useMeasureSession';
import { useOptionalIcon } from '../../hooks/useOptionalIcon';
import { usePlotRecord } from '../../hooks/usePlotRecord';
import { usePlotSharing } from '../../hooks/usePlotSharing';
import type { MeasureStart } from '../../services/measureDraft';
import { CornerButton, CornerEditButtons, SelectedCorner } from './CornerControls';
import { MeasureMap } from './MeasureMap';
import { MeasureNotices } from './MeasureNotices';
import { type MeasureSheet, MeasureSheets } from './MeasureSheets';
import { MeasureSummary } from './MeasureSummary';

export function MeasureEditor({ start }: { start: MeasureStart }): ReactElement {
  const { t } = useTranslation(['measure', 'common']);
  const getIcon = useOptionalIcon();
  const session = useMeasureSession(start);
  const { editor, corners, recorder, gps, mode } = session;
  const isValid = session.analysis.metrics.defect === null;
  const record = usePlotRecord(session);
  const sharing = usePlotSharing(record, isValid);
  const { save, isSaving } = useFinishMeasuring(session);
  const [openSheet, setOpenSheet] = useState<MeasureSheet | null>(null);
  const hasSelection = corners.selectedIndex !== null;
  const isRecording = recorder.sampleCount !== null;
  useBackHandler(hasSelection, () => corners.selectCorner(null));

  const saveTarget = { title: record.title, workFileId: start.workFileId };
  function requestSave(opensPartition: boolean): void {
    if (start.saved) save({ ...saveTarget, opensPartition });
    else setOpenSheet(opensPartition ? 'saveAndPartition' : 'save');
  }

  const toolbar = (
    <>
      <View style={styles.modeSwitch}>
        <SegmentedControl
          options={[
            {
              value: 'walk',
              label: t('modes.walk'),
              icon: getIcon(Footprints),
              isDisabled: gps.status === 'blocked',
            },
            { value: 'place', label: t('modes.place'), icon: getIcon(Pointer) },
          ]}
          value={mode}
          onChange={editor.setMode}
        />
      </View>
      <MapControlButton
        icon={Layers}
        label={t('actions.layers')}
        onPress={() => setOpenSheet('layers')}
      />
    </>
  );

  const controls = (
    <>
      <MapControlButton
        icon={Undo2}
        label={t('common:undo')}
        isDisabled={!editor.canUndo}
        onPress={editor.undo}
      />
      {gps.status !== 'blocked' && (
        <MapControlButton icon={Locate} label={t('actions.locate')} onPress={session.locateUser} />
      )}
    </>
  );

  const plotButtons = sharing.isComposing ? (
    <TaskRow label={t('pdf.preparing')} onCancel={sharing.cancelPdf} />
  ) : (
    <Row>
      <Button
        isFlexible
        variant="secondary"
        icon={getIcon(Save)}
        label={t('common:save')}
        isDisabled={!isValid || isRecording}
        isBusy={isSaving}
        onPress={() => requestSave(false)}
      />
      <Button
        isFlexible
        variant="secondary"
        icon={getIcon(Send)}
        label={t('sendPdf')}
        isDisabled={!isValid || isRecording}
        onPress={sharing.sendPdf}
      />
      <IconButton
        variant="outlined"
        icon={Ellipsis}
        label={t('common:more')}
        onPress={() => setOpenSheet('menu')}
      />
    </Row>
  );

  return (
    <>
      <MapLayout
        map={<MeasureMap session={session} />}
        toolbar={toolbar}
        notices={<MeasureNotices session={session} />}
        controls={controls}
        footer={
          <>
            {hasSelection ? <CornerEditButtons session={session} /> : plotButtons}
            <CornerButton session={session} />
          </>
        }
      >
        {hasSelection ? (
          <SelectedCorner session={session} />
        ) : (
          <MeasureSummary session={session} onTargetPress={() => setOpenSheet('target')} />
        )}
      </MapLayout>
      <MeasureSheets
        session={session}
        openSheet={openSheet}
        shareActions={sharing.menuActions}
        onOpenSheet={setOpenSheet}
        onPartition={() => requestSave(true)}
      />
      <SaveSheet
        isVisible={openSheet === 'save' || openSheet === 'saveAndPartition'}
        initialTarget={saveTarget}
        isSaving={isSaving}
        onSave={target => save({ ...target, opensPartition: openSheet === 'saveAndPartition' })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ modeSwitch: { flexShrink: 1 } });

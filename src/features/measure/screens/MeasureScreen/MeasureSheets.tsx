import ChartPie from 'lucide-react-native/icons/chart-pie';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileInput from 'lucide-react-native/icons/file-input';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LandPlot from 'lucide-react-native/icons/land-plot';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Ruler from 'lucide-react-native/icons/ruler';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Sheet, type SheetAction, SwitchRow } from '@/components/ui';
import type { Outline } from '@/domain/geoFormats/types';
import type { LatLng } from '@/domain/geometry/types';
import { createPlacedCorner } from '@/domain/measurement/editPlot';
import type { MapPlot } from '@/domain/measurement/plot';
import { useToast } from '@/hooks/useToast';
import { MapLayersSheet, OutlineImportSheet, useOutlineImport } from '@/modules/map';

import { PlotDetailsSheet } from '../../components/PlotDetailsSheet';
import type { MeasureSession } from '../../hooks/useMeasureSession';
import { hasUnsavedWork } from '../../services/measureDraft';
import { CoordinateForm } from './CoordinateForm';
import { TargetForm } from './TargetForm';

export type MeasureSheet =
  'menu' | 'layers' | 'target' | 'details' | 'coordinate' | 'save' | 'saveAndPartition';

interface MeasureSheetsProps {
  session: MeasureSession;
  openSheet: MeasureSheet | null;
  shareActions: SheetAction[];
  onOpenSheet: (sheet: MeasureSheet | null) => void;
  onPartition: () => void;
}

/** The menu, and the sheets that change the plot or the map. */
export function MeasureSheets(props: MeasureSheetsProps): ReactElement {
  const { session, openSheet, shareActions, onOpenSheet, onPartition } = props;
  const { t } = useTranslation(['measure', 'common']);
  const showToast = useToast();
  const { start, editor, corners, camera, neighbours, analysis } = session;
  const { plot } = editor;
  const isArea = plot.shape === 'area';

  const closeSheet = () => onOpenSheet(null);
  const showPoints = (points: LatLng[]) => camera.canvasRef.current?.fitPoints(points);
  const changePlot = (changes: Partial<MapPlot>) =>
    editor.applyEdit(current => ({ ...current, ...changes }));

  function replaceCorners(changes: Partial<MapPlot> & Pick<MapPlot, 'points'>): void {
    changePlot(changes);
    showPoints(changes.points);
    if (plot.points.length === 0) return;
    const action = { label: t('common:undo'), onPress: editor.undo };
    showToast({ message: t('draft.replaced'), action });
  }

  const outlineImport = useOutlineImport(({ kind, points }: Outline) =>
    replaceCorners({
      mode: 'place',
      shape: kind === 'polygon' ? 'area' : 'length',
      points: points.map(createPlacedCorner),
    }),
  );

  function goToCoordinate(position: LatLng, addsCorner: boolean): void {
    closeSheet();
    if (addsCorner) corners.putCorner(createPlacedCorner(position), null);
    camera.canvasRef.current?.centerOn(position);
  }

  const actions: (SheetAction | false)[] = [
    { label: t('menu.details'), icon: ClipboardList, onPress: () => onOpenSheet('details') },
    isArea && {
      label: t('menu.partition'),
      icon: ChartPie,
      isDisabled: analysis.metrics.defect !== null,
      onPress: onPartition,
    },
    {
      label: t(isArea ? 'menu.length' : 'menu.area'),
      icon: isArea ? Ruler : LandPlot,
      onPress: () => changePlot({ shape: isArea ? 'length' : 'area' }),
    },
    plot.points.length > 1 && {
      label: t('menu.fit'),
      icon: Scan,
      onPress: () => showPoints(plot.points),
    },
    { label: t('menu.coordinate'), icon: Keyboard, onPress: () => onOpenSheet('coordinate') },
    {
      label: t('menu.import'),
      description: t('menu.importFormats'),
      icon: FileInput,
      onPress: outlineImport.pickFile,
    },
    ...shareActions,
    hasUnsavedWork(start, plot) && {
      label: t(start.saved ? 'menu.revert' : 'menu.startOver'),
      icon: RotateCcw,
      isDestructive: true,
      onPress: () => replaceCorners({ ...start.basePlot, mode: plot.mode }),
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={t('menu.title')}
        actions={actions}
        onClose={closeSheet}
      />
      <MapLayersSheet
        isVisible={openSheet === 'layers'}
        onClose={closeSheet}
        onShowArea={showPoints}
      >
        {neighbours.isAvailable && (
          <SwitchRow
            icon={LandPlot}
            title={t('layers.others')}
            subtitle={t('layers.othersHint')}
            value={neighbours.isShown}
            onChange={neighbours.setIsShown}
          />
        )}
      </MapLayersSheet>
      <Sheet isVisible={openSheet === 'target'} title={t('target.title')} onClose={closeSheet}>
        <TargetForm
          plot={plot}
          onSubmit={targetCorners => {
            closeSheet();
            changePlot({ targetCorners });
          }}
        />
      </Sheet>
      <Sheet
        isVisible={openSheet === 'coordinate'}
        title={t('menu.coordinate')}
        onClose={closeSheet}
        isPersistent
      >
        <CoordinateForm onSubmit={goToCoordinate} />
      </Sheet>
      <PlotDetailsSheet
        isVisible={openSheet === 'details'}
        details={plot}
        bighaM2={session.bighaM2}
        workFileId={start.workFileId}
        onSubmit={changePlot}
        onClose={closeSheet}
      />
      <OutlineImportSheet outlineImport={outlineImport} />
    </>
  );
}

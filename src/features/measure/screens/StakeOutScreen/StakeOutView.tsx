import Layers from 'lucide-react-native/icons/layers';
import Locate from 'lucide-react-native/icons/locate';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui';
import type { LatLng } from '@/domain/geometry/types';
import type { Division, NewCorner } from '@/domain/measurement/divideIntoLots';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useWakeLock } from '@/hooks/useWakeLock';
import {
  MapCanvas,
  MapControlButton,
  MapLayersSheet,
  MapMarker,
  type MapShape,
} from '@/modules/map';
import type { PlotFormatter } from '@/modules/measurements';
import { getLotColor } from '@/theme/lotColors';
import { mapColors } from '@/theme/mapColors';

import { CornerPin } from '../../components/CornerPin';
import { CornerStepper } from '../../components/CornerStepper';
import { GpsNotice } from '../../components/GpsNotice';
import { MapLayout, useMapInsets } from '../../components/MapLayout';
import { getFix, useGps } from '../../hooks/useGps';
import { useMapCamera } from '../../hooks/useMapCamera';
import { getLotPolygons } from '../../services/listOutlines';
import { selectMarkedCorners } from '../../services/selectAnnotations';
import { GuidancePanel } from './GuidancePanel';

interface StakeOutViewProps {
  division: Division;
  formatter: PlotFormatter;
  corner: NewCorner;
  /** The position of `corner`. */
  target: LatLng;
  onSelect: (cornerLabel: string) => void;
}

/** Each corner once, the new ones first, since they have priority for a marker. */
function listPins({ lots, newCorners }: Division) {
  const corners = [...newCorners, ...lots.flatMap(lot => lot.pieces.flat())];
  const cornersByLabel = new Map(corners.map(corner => [corner.label, corner]));
  return [...cornersByLabel.values()].flatMap(({ label, position }) =>
    position ? { label, ...position } : [],
  );
}

export function StakeOutView({
  division,
  formatter,
  corner,
  target,
  onSelect,
}: StakeOutViewProps): ReactElement {
  const { t } = useTranslation(['partition', 'measure']);
  const gps = useGps(true);
  const fix = getFix(gps);
  const camera = useMapCamera(fix);
  const layersSheet = useDisclosure();
  const insets = useMapInsets();
  useWakeLock(gps.status === 'fixed' || gps.status === 'searching');

  const { newCorners } = division;
  const cornerIndex = newCorners.indexOf(corner);
  const pins = useMemo(() => listPins(division), [division]);
  const markedIndexes = useMemo(
    () => (camera.viewport ? selectMarkedCorners(pins, camera.viewport, cornerIndex) : []),
    [pins, camera.viewport, cornerIndex],
  );
  const shapes = useMemo((): MapShape[] => {
    const lotShapes = division.lots.flatMap((lot, index) =>
      getLotPolygons(lot).map((points): MapShape => ({
        kind: 'polygon',
        points,
        color: getLotColor(index),
        fillOpacity: 0.45,
      })),
    );
    if (!fix) return lotShapes;
    const color = mapColors.userPosition;
    return [...lotShapes, { kind: 'line', points: [fix, target], color, isDashed: true }];
  }, [division, fix, target]);

  function selectCorner(index: number): void {
    const selected = newCorners[index];
    if (!selected?.position) return;
    onSelect(selected.label);
    camera.revealPosition(selected.position);
  }

  const showPoints = (points: LatLng[]) => camera.canvasRef.current?.fitPoints(points);
  const map = (
    <MapCanvas
      ref={camera.canvasRef}
      shapes={shapes}
      userPosition={fix}
      initialPoints={pins}
      insets={insets}
      onCameraSettle={camera.handleCameraSettle}
    >
      {pins.map(
        (pin, index) =>
          markedIndexes.includes(index) && (
            <MapMarker
              key={pin.label}
              id={`corner-${pin.label}`}
              position={pin}
              accessibilityLabel={t('measure:corner', { label: pin.label })}
              onPress={() => selectCorner(index)}
            >
              <CornerPin
                label={pin.label}
                variant={index === cornerIndex ? 'selected' : 'normal'}
              />
            </MapMarker>
          ),
      )}
    </MapCanvas>
  );

  return (
    <>
      <MapLayout
        map={map}
        toolbar={
          <MapControlButton
            icon={Layers}
            label={t('measure:actions.layers')}
            onPress={layersSheet.open}
          />
        }
        notices={<GpsNotice gps={gps} />}
        controls={
          <MapControlButton
            icon={Locate}
            label={t('stakeOut.showRoute')}
            onPress={() => showPoints(fix ? [fix, target] : [target])}
          />
        }
      >
        <CornerStepper
          title={t('measure:corner', { label: corner.label })}
          index={cornerIndex}
          count={newCorners.length}
          onChange={selectCorner}
        />
        <Column gap="md">
          <GuidancePanel fix={fix} target={target} formatter={formatter} />
          <Column>
            <Text variant="captionStrong" color="textSecondary">
              {t('pdf.byTape')}
            </Text>
            <Text variant="bodyStrong">{formatter.formatTapeOffset(corner)}</Text>
            <Text variant="caption" color="textSecondary">
              {`${t('pdf.check')}: ${formatter.formatCheckOffset(corner)}`}
            </Text>
          </Column>
        </Column>
      </MapLayout>
      <MapLayersSheet
        isVisible={layersSheet.isOpen}
        onClose={layersSheet.close}
        onShowArea={showPoints}
      />
    </>
  );
}

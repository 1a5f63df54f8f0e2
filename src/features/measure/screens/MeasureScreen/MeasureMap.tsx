import { type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { OutlineDefect } from '@/domain/geometry/measurePolygon';
import { listSides } from '@/domain/geometry/planar';
import type { LatLng } from '@/domain/geometry/types';
import { type Corner, isCornerInaccurate, type MapPlot } from '@/domain/measurement/plot';
import { useLatest } from '@/hooks/useLatest';
import { MapCanvas, MapLabel, MapMarker, type MapShape } from '@/modules/map';
import { lightColors } from '@/theme';

import { CornerPin } from '../../components/CornerPin';
import { useMapInsets } from '../../components/MapLayout';
import { getFix } from '../../hooks/useGps';
import type { MeasureSession } from '../../hooks/useMeasureSession';
import { selectLabelledSides, selectMarkedCorners } from '../../services/selectAnnotations';

const NEIGHBOUR_COLOR = lightColors.infoTint;

function createOutlineShape({ shape, points }: MapPlot, color: string): MapShape {
  return { kind: shape === 'area' && points.length > 2 ? 'polygon' : 'line', points, color };
}

function createShapes(
  plot: MapPlot,
  defect: OutlineDefect | null,
  neighbours: MapPlot[],
): MapShape[] {
  const crossingIndexes: number[] = defect?.kind === 'crossing' ? defect.sideIndexes : [];
  const color = lightColors.mapOutline;
  return [
    ...neighbours.flatMap((neighbour): MapShape[] => [
      { ...createOutlineShape(neighbour, NEIGHBOUR_COLOR), lineWidth: 2, isDashed: true },
      { kind: 'points', points: neighbour.points, color: NEIGHBOUR_COLOR },
    ]),
    { ...createOutlineShape(plot, color), fillOpacity: defect ? 0 : undefined },
    ...listSides(plot.points)
      .filter(side => crossingIndexes.includes(side.index))
      .map(({ start, end }): MapShape => ({
        kind: 'line',
        points: [start, end],
        color: lightColors.danger,
        lineWidth: 5,
      })),
  ];
}

function getPinVariant(corner: Corner, isSelected: boolean) {
  if (isSelected) return 'selected';
  return isCornerInaccurate(corner) || corner.isMocked ? 'suspect' : 'normal';
}

export function MeasureMap({ session }: { session: MeasureSession }): ReactElement {
  const { t } = useTranslation('measure');
  const { editor, corners, camera, neighbours, livePlot, analysis, mode, setDrag } = session;
  const { points } = editor.plot;
  const { viewport, canvasRef } = camera;
  const { selectedIndex } = corners;
  const { shownPlots } = neighbours;
  const { defect, sideLengthsM } = analysis.metrics;

  const shapes = useMemo(
    () => createShapes(livePlot, defect, shownPlots),
    [livePlot, defect, shownPlots],
  );
  const markedIndexes = useMemo(
    () => (viewport ? selectMarkedCorners(points, viewport, selectedIndex) : []),
    [points, viewport, selectedIndex],
  );
  const labelledSides = useMemo(
    () => (viewport ? selectLabelledSides(livePlot.points, livePlot.shape, viewport) : []),
    [livePlot, viewport],
  );

  // A new measurement opens beside the latest one of its work file.
  const showNeighbourRef = useLatest(() => {
    if (points.length === 0) canvasRef.current?.fitPoints(shownPlots.at(-1)?.points ?? []);
  });
  const canShowNeighbour = neighbours.isAvailable && viewport !== null;
  useEffect(() => {
    if (canShowNeighbour) showNeighbourRef.current();
  }, [canShowNeighbour, showNeighbourRef]);

  function handleMapPress(position: LatLng): void {
    if (selectedIndex !== null) corners.selectCorner(null);
    else if (mode === 'place') corners.putCorner(corners.snapCorner(position));
  }

  function handleDragEnd(index: number, position: LatLng): void {
    setDrag(null);
    corners.putCorner(corners.snapCorner(position), index);
  }

  return (
    <MapCanvas
      ref={canvasRef}
      shapes={shapes}
      userPosition={getFix(session.gps)}
      initialPoints={points}
      insets={useMapInsets()}
      hasCrosshair={mode === 'place'}
      onPress={handleMapPress}
      onCameraSettle={camera.handleCameraSettle}
    >
      {labelledSides.map(({ index, position }) => (
        <MapLabel
          key={`side-${index}`}
          id={`side-${index + 1}`}
          position={position}
          text={analysis.formatter.formatLength(sideLengthsM[index] ?? 0)}
        />
      ))}
      {markedIndexes.map(index => {
        const corner = points[index];
        return (
          corner && (
            <MapMarker
              key={`corner-${index}`}
              id={`corner-${index + 1}`}
              position={corner}
              accessibilityLabel={t('corner', { label: index + 1 })}
              onPress={() => corners.selectCorner(index === selectedIndex ? null : index)}
              onDrag={position => setDrag({ index, position })}
              onDragEnd={position => handleDragEnd(index, position)}
            >
              <CornerPin
                label={`${index + 1}`}
                variant={getPinVariant(corner, index === selectedIndex)}
              />
            </MapMarker>
          )
        );
      })}
    </MapCanvas>
  );
}

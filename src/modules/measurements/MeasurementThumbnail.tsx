import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { projectPositions } from '@/domain/geometry/localProjection';
import type { Plot } from '@/domain/measurement/plot';
import { createStyleHook, lightColors, radii } from '@/theme';

import { useMeasurement } from './measurementQueries';
import { formatPoints } from './sketch/sketchElements';
import { createSketchTransform } from './sketch/sketchScale';

const MARGIN_RATIO = 0.2;

function Outline({ plot, size }: { plot: Plot; size: number }): ReactElement {
  const points = useMemo(() => {
    const planarPoints = plot.mode === 'tape' ? plot.points : projectPositions(plot.points);
    const [margin, extent] = [size * MARGIN_RATIO, size * (1 - 2 * MARGIN_RATIO)];
    const frame = { left: margin, top: margin, width: extent, height: extent };
    return formatPoints(planarPoints.map(createSketchTransform(planarPoints, frame)));
  }, [plot, size]);
  const color = lightColors.mapOutline;
  const stroke = { stroke: color, strokeWidth: 2, strokeLinejoin: 'round' } as const;
  return (
    <Svg width={size} height={size}>
      {plot.shape === 'area' ? (
        <Polygon points={points} fill={color} fillOpacity={0.25} {...stroke} />
      ) : (
        <Polyline points={points} fill="none" {...stroke} />
      )}
    </Svg>
  );
}

interface MeasurementThumbnailProps {
  itemId: string;
  size: number;
}

/** It stands in for a picture, so its colours are the same in both themes. */
export function MeasurementThumbnail({ itemId, size }: MeasurementThumbnailProps): ReactElement {
  const styles = useStyles();
  const plot = useMeasurement(itemId).data?.plot;
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      {plot && <Outline plot={plot} size={size} />}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  tile: { borderRadius: radii.control, backgroundColor: lightColors.header },
}));

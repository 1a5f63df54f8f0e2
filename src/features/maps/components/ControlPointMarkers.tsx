import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import type { LatLng } from '@/domain/geometry/types';
import { MapMarker } from '@/modules/map';
import { radii } from '@/theme';
import { mapColors } from '@/theme/mapColors';

export function ControlPointMarkers({ positions }: { positions: LatLng[] }): ReactElement[] {
  return positions.map((position, index) => (
    <MapMarker key={index} id={`control-point-${index}`} position={position}>
      <View style={styles.marker}>
        <Text variant="captionStrong" style={styles.number} maxFontSizeMultiplier={1}>
          {index + 1}
        </Text>
      </View>
    </MapMarker>
  ));
}

const styles = StyleSheet.create({
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: mapColors.halo,
    backgroundColor: mapColors.controlPoint,
  },
  number: { color: mapColors.labelText, fontSize: 13, lineHeight: 20 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import type { MapMarkerProps } from '@/ports/map';
import { usePorts } from '@/ports/PortsContext';
import { radii, spacing } from '@/theme';
import { mapColors } from '@/theme/mapColors';

export function MapMarker(props: MapMarkerProps): ReactElement {
  const { MapMarker: PortMarker } = usePorts();
  return <PortMarker {...props} />;
}

interface MapLabelProps extends Pick<
  MapMarkerProps,
  'id' | 'position' | 'accessibilityLabel' | 'onPress'
> {
  text: string;
}

/** A dark pill of text centred on `position`. */
export function MapLabel({ text, ...markerProps }: MapLabelProps): ReactElement {
  return (
    <MapMarker {...markerProps}>
      <View style={styles.label}>
        <Text variant="captionStrong" align="center" style={styles.text} maxFontSizeMultiplier={1}>
          {text}
        </Text>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: 160,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: mapColors.labelBackground,
  },
  text: { color: mapColors.labelText },
});

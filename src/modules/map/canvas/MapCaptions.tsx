import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { getMetersPerPoint } from '@/domain/maps/mercator';
import { getGridSpacingM } from '@/domain/maps/metricGrid';
import type { MapCamera } from '@/domain/maps/types';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { mapColors } from '@/theme/mapColors';

import { formatDistance } from '../formatDistance';
import type { ImageryState } from './useCanvasSources';

interface MapCaptionsProps {
  camera: MapCamera;
  imageryState: ImageryState;
  attributions: string[];
}

/** The hint on adding imagery, the scale and the attribution. The scale bar is one grid cell long. */
export function MapCaptions({
  camera,
  imageryState,
  attributions,
}: MapCaptionsProps): ReactElement {
  const { t } = useTranslation('maps');
  const styles = useStyles();
  const navigation = useNavigation();
  const spacingM = getGridSpacingM(camera);
  const distance = formatDistance(t, spacingM);

  return (
    <Column gap="xs" align="flex-start" style={styles.captions}>
      {imageryState === 'missing' && (
        <Touchable style={styles.hint} onPress={() => navigation.navigate('OfflineMaps')}>
          <Icon icon={ImagePlus} color="primary" size={20} />
          <Column style={styles.hintText}>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
              {t('canvas.noImagery')}
            </Text>
            <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1}>
              {t('canvas.addImagery')}
            </Text>
          </Column>
        </Touchable>
      )}
      <Row style={styles.caption}>
        <View style={[styles.scaleBar, { width: spacingM / getMetersPerPoint(camera) }]} />
        <Text variant="caption" style={styles.captionText} maxFontSizeMultiplier={1}>
          {imageryState === 'shown' ? distance : t('canvas.gridCell', { distance })}
        </Text>
      </Row>
      {attributions.length > 0 && (
        <View style={styles.caption}>
          <Text
            variant="caption"
            style={styles.captionText}
            maxFontSizeMultiplier={1}
            numberOfLines={3}
          >
            {attributions.join(' · ')}
          </Text>
        </View>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  captions: {
    position: 'absolute',
    left: spacing.sm,
    // Clear of the floating controls.
    right: MIN_TOUCH_SIZE + spacing.xl,
    bottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  hintText: { flexShrink: 1 },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: mapColors.captionBackground,
    pointerEvents: 'none',
  },
  // Stays small at every text size, so that it never hides the plot.
  captionText: { color: mapColors.labelText, fontSize: 12, lineHeight: 20 },
  scaleBar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: mapColors.labelText },
}));

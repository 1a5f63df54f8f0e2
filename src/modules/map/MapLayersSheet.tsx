import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import LandPlot from 'lucide-react-native/icons/land-plot';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Move from 'lucide-react-native/icons/move';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, ListRow, Row, Sheet, SwitchRow } from '@/components/ui';
import type { LatLng } from '@/domain/geometry/types';
import { getVisibleCorners } from '@/domain/maps/tileGrid';
import { spacing } from '@/theme';

import { useMapPreferences, useUpdateMapPreferences } from './mapPreferences';
import { OverlayOpacitySlider } from './overlays/OverlayOpacitySlider';
import { getOverlayCorners, useOverlays } from './overlays/overlayService';
import { useTilePacks } from './tiles/tilePackService';

interface MapLayersSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Moves the map to an overlay or an offline area. Pass the canvas's `fitPoints`. */
  onShowArea?: (points: LatLng[]) => void;
  /** The screen's own layer switches. */
  children?: ReactNode;
}

export function MapLayersSheet({
  isVisible,
  onClose,
  onShowArea,
  children,
}: MapLayersSheetProps): ReactElement {
  const { t } = useTranslation('maps');
  const navigation = useNavigation();
  const { server, isImageryVisible, overlayId } = useMapPreferences();
  const updatePreferences = useUpdateMapPreferences();
  const packs = useTilePacks().data ?? [];
  const overlays = useOverlays().data ?? [];

  const closeThen = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Sheet isFlush isVisible={isVisible} title={t('layers.title')} onClose={onClose}>
      {(server || packs.length > 0) && (
        <SwitchRow
          icon={Satellite}
          title={t('layers.imagery')}
          subtitle={t('layers.imageryHint')}
          value={isImageryVisible}
          onChange={value => updatePreferences({ isImageryVisible: value })}
        />
      )}
      {children}
      {overlays.map(overlay => (
        <Column key={overlay.id}>
          <SwitchRow
            icon={LandPlot}
            title={overlay.name}
            subtitle={t('layers.overlay')}
            value={overlay.id === overlayId}
            onChange={isOn => updatePreferences({ overlayId: isOn ? overlay.id : null })}
          />
          {overlay.id === overlayId && (
            <Column style={styles.overlayControls}>
              <OverlayOpacitySlider overlay={overlay} />
              <Row>
                <Button
                  isFlexible
                  variant="secondary"
                  icon={Move}
                  label={t('layers.adjustOverlay')}
                  onPress={closeThen(() => navigation.navigate('MapOverlay', { overlayId }))}
                />
                {onShowArea && (
                  <Button
                    isFlexible
                    variant="secondary"
                    icon={LocateFixed}
                    label={t('layers.showArea')}
                    onPress={closeThen(() => onShowArea(getOverlayCorners(overlay)))}
                  />
                )}
              </Row>
            </Column>
          )}
        </Column>
      ))}
      {onShowArea &&
        packs.map(pack => (
          <ListRow
            key={pack.id}
            icon={MapIcon}
            title={pack.name}
            subtitle={t('layers.showPack')}
            onPress={closeThen(() => onShowArea(getVisibleCorners(pack)))}
          />
        ))}
      <ListRow
        icon={CloudDownload}
        title={t('offline.title')}
        subtitle={t('layers.manageHint')}
        onPress={closeThen(() => navigation.navigate('OfflineMaps'))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  overlayControls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

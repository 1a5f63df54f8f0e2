import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Row } from '@/components/ui';
import { spacing } from '@/theme';

import { MapControlButton } from '../MapControlButton';
import type { MapCanvasHandle, MapCanvasProps } from '../types';
import { MapCanvas } from './MapCanvas';
import { useUserLocator } from './useUserLocator';

/** A map canvas with a button that goes to the user's position. */
export function LocatingCanvas(
  props: MapCanvasProps & { ref: RefObject<MapCanvasHandle | null> },
): ReactElement {
  const { t } = useTranslation('maps');
  const { fix, isWaiting, locateUser } = useUserLocator(props.ref);
  return (
    <View style={styles.fill}>
      <MapCanvas {...props} userPosition={fix} />
      <Row style={styles.controls}>
        {isWaiting && <Badge tone="info" label={t('locate.waiting')} />}
        <MapControlButton
          icon={LocateFixed}
          label={t('locate.label')}
          isActive={fix !== null}
          onPress={locateUser}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { position: 'absolute', top: spacing.md, right: spacing.md },
});

import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Button, Screen } from '@/components/ui';
import type { MapOverlay } from '@/database/schema/maps';
import { useDisclosure } from '@/hooks/useDisclosure';
import {
  LocatingCanvas,
  deleteOverlay,
  getOverlayCorners,
  type MapCanvasHandle,
  OverlayOpacitySlider,
  updateOverlay,
  useOverlays,
  useUpdateMapPreferences,
} from '@/modules/map';
import { useServices } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

import { MissingMapScreen } from '../../components/MissingMapScreen';
import { NameSheet } from '../../components/NameSheet';
import { useDeleteMap } from '../../hooks/useDeleteMap';
import { OffsetControls } from './OffsetControls';

function OverlayEditor({ overlay, onBack }: { overlay: MapOverlay; onBack: () => void }) {
  const { t } = useTranslation(['maps', 'common']);
  const services = useServices();
  const canvasRef = useRef<MapCanvasHandle>(null);
  const nameSheet = useDisclosure();
  const updatePreferences = useUpdateMapPreferences();
  const deleteMap = useDeleteMap(overlay.name, () => deleteOverlay(services, overlay.id));
  const { mutate: rename } = useMutation({
    mutationFn: (name: string) => updateOverlay(services, overlay.id, { name }),
  });

  useEffect(() => updatePreferences({ overlayId: overlay.id }), [overlay.id, updatePreferences]);

  return (
    <Screen
      title={overlay.name}
      onBack={onBack}
      actions={[
        { icon: Pencil, label: t('common:rename'), onPress: nameSheet.open },
        { icon: Trash, label: t('common:delete'), onPress: deleteMap },
      ]}
      isScrollable={false}
      footer={
        <>
          <OverlayOpacitySlider overlay={overlay} />
          <OffsetControls overlay={overlay} />
          <Button label={t('common:done')} onPress={onBack} />
        </>
      }
    >
      <LocatingCanvas ref={canvasRef} initialPoints={getOverlayCorners(overlay)} />
      <NameSheet
        isVisible={nameSheet.isOpen}
        initialText={overlay.name}
        onSubmit={rename}
        onClose={nameSheet.close}
      />
    </Screen>
  );
}

/** Shows the overlay on every map, and saves each adjustment as it is made. */
export function MapOverlayScreen({ navigation, route }: ScreenProps<'MapOverlay'>): ReactElement {
  const { t } = useTranslation('maps');
  return (
    <QueryScreen query={useOverlays()} title={t('layers.overlay')} onBack={navigation.goBack}>
      {overlays => {
        const overlay = overlays.find(({ id }) => id === route.params.overlayId);
        if (!overlay) return <MissingMapScreen />;
        return <OverlayEditor overlay={overlay} onBack={navigation.goBack} />;
      }}
    </QueryScreen>
  );
}

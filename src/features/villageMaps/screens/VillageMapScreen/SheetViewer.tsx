import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Ruler from 'lucide-react-native/icons/ruler';
import Share2 from 'lucide-react-native/icons/share-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';
import { getBounds, getBoundsCenter } from '@/domain/maps/mercator';
import { expandBox, getCentralBox } from '@/domain/maps/villageSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate } from '@/i18n/dates';
import {
  getDrawnCorners,
  LocatingCanvas,
  type MapCanvasHandle,
  MapLabel,
  type MapShape,
  useUpdateMapPreferences,
  type VillageMap,
} from '@/modules/map';
import { useBhuNaksha } from '@/modules/portals';
import { useServices } from '@/modules/services';
import { useWorkFile } from '@/modules/workFiles';
import { mapColors } from '@/theme/mapColors';

import { findGata, type GataQuery } from '../../services/findGata';
import { GataSearchPanel } from './GataSearchPanel';
import { KmzSheet } from './KmzSheet';

/** The map opens where plot numbers can be read, which the whole sheet at once does not allow. */
const INITIAL_VIEW_SIDE_M = 200;
/** Keeps a found gata's neighbours in view. */
const GATA_MARGIN_M = 30;

interface SheetViewerProps {
  villageMap: VillageMap;
  workFileId: string | undefined;
}

/** Also makes `villageMap` the cadastral overlay of every other map, Measure included. */
export function SheetViewer({ villageMap, workFileId }: SheetViewerProps): ReactElement {
  const { id: overlayId, villageSheet } = villageMap;
  const { t } = useTranslation('villageMaps');
  const navigation = useNavigation();
  const services = useServices();
  const canvasRef = useRef<MapCanvasHandle>(null);
  const kmzSheet = useDisclosure();
  const updatePreferences = useUpdateMapPreferences();
  const { data: workFile } = useWorkFile(workFileId);
  const { request, webView } = useBhuNaksha();

  useFocusEffect(
    useCallback(() => updatePreferences({ overlayId }), [overlayId, updatePreferences]),
  );

  const search = useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: (query: GataQuery) => findGata(services, request, villageMap, query),
    onSuccess: ({ box }, query) => {
      if ('position' in query) return;
      canvasRef.current?.fitPoints(getDrawnCorners(villageMap, expandBox(box, GATA_MARGIN_M)));
    },
  });
  const startSearch = (query: GataQuery): void => {
    if (!search.isPending) search.mutate(query);
  };
  const gata = search.data;
  const gataCorners = useMemo(
    () => gata && getDrawnCorners(villageMap, gata.box),
    [gata, villageMap],
  );
  const shapes = useMemo<MapShape[]>(
    () =>
      gataCorners
        ? [{ kind: 'polygon', points: gataCorners, color: mapColors.gataBox, isDashed: true }]
        : [],
    [gataCorners],
  );
  const suggestedNumbers = [
    ...(workFile?.gatas ?? []).map(entry => entry.gata),
    ...villageSheet.gatas.map(({ number }) => number),
  ];

  return (
    <Screen
      title={villageMap.name}
      subtitle={formatDate(villageMap.createdAt)}
      onBack={navigation.goBack}
      isScrollable={false}
      actions={[
        {
          icon: Ruler,
          label: t('viewer.measure'),
          onPress: () => navigation.navigate('Measure', { workFileId }),
        },
        {
          icon: SlidersHorizontal,
          label: t('viewer.adjust'),
          onPress: () => navigation.navigate('MapOverlay', { overlayId }),
        },
        { icon: Share2, label: t('kmz.title'), onPress: kmzSheet.open },
      ]}
      footer={
        <GataSearchPanel
          suggestedNumbers={suggestedNumbers}
          foundNumber={gata?.number}
          error={search.error}
          isSearching={search.isPending}
          onSearch={number => startSearch({ number })}
        />
      }
    >
      <LocatingCanvas
        ref={canvasRef}
        initialPoints={getDrawnCorners(
          villageMap,
          getCentralBox(villageSheet.box, INITIAL_VIEW_SIDE_M),
        )}
        shapes={shapes}
        onPress={position => startSearch({ position })}
      >
        {gata && gataCorners && (
          <MapLabel
            id="gata"
            text={t('search.gata', { number: gata.number })}
            position={getBoundsCenter(getBounds(gataCorners.slice(0, 2)))}
          />
        )}
      </LocatingCanvas>
      <KmzSheet villageMap={villageMap} isVisible={kmzSheet.isOpen} onClose={kmzSheet.close} />
      {webView}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SectionHeader, type Tile, TileGrid } from '@/components/ui';
import { IMAGE_TOOLS } from '@/modules/toolFlow/imageTools';
import { PDF_TOOLS } from '@/modules/toolFlow/pdfTools';
import { PASS_ICONS, useRouteTile } from '@/modules/toolTiles';
import { PASS_KINDS } from '@contracts/api/entitlements';

const FIELD_ROUTES = [
  'Measure',
  'GpsCamera',
  'Scanner',
  'QrScanner',
  'FieldVisit',
  'Report',
  'ReadText',
  'OfflineMaps',
] as const;
const CALCULATOR_ROUTES = [
  'LandUnits',
  'PlotArea',
  'Ansh',
  'Interest',
  'Dates',
  'FasliYear',
] as const;
const COLLAPSED_TILE_COUNT = 7;

export function ToolsScreen(): ReactElement {
  const { t } = useTranslation(['tools', 'common', 'pdfTools', 'imageTools', 'survey']);
  const { navigate } = useNavigation();
  const createRouteTile = useRouteTile();
  const [arePdfToolsExpanded, setArePdfToolsExpanded] = useState(false);

  const pdfTiles = PDF_TOOLS.map(({ id, icon, isPro }): Tile => ({
    icon,
    label: t(`pdfTools:tools.${id}.title`),
    badge: isPro ? t('pro') : undefined,
    onPress: () => navigate('PdfTool', { tool: id }),
  }));
  const imageTiles = IMAGE_TOOLS.map(({ id, icon, isPro }): Tile => ({
    icon,
    label: t(`imageTools:tools.${id}.title`),
    badge: isPro ? t('pro') : undefined,
    onPress: () => navigate('ImageTool', { tool: id }),
  }));
  const surveyTiles = PASS_KINDS.map((passKind): Tile => ({
    icon: PASS_ICONS[passKind],
    label: t(`survey:kinds.${passKind}.title`),
    onPress: () => navigate('SurveyJobs', { passKind }),
  }));
  const expandTile = {
    icon: LayoutGrid,
    label: t('allTools'),
    onPress: () => setArePdfToolsExpanded(true),
  };

  return (
    <Screen
      title={t('common:tabs.Tools')}
      actions={[{ icon: Search, label: t('common:search'), onPress: () => navigate('Search') }]}
    >
      <SectionHeader title={t('groups.field')} />
      <TileGrid tiles={FIELD_ROUTES.map(createRouteTile)} />
      <SectionHeader title={t('groups.portals')} />
      <TileGrid tiles={surveyTiles} />
      <SectionHeader title={t('groups.calculators')} />
      <TileGrid tiles={CALCULATOR_ROUTES.map(createRouteTile)} />
      <SectionHeader title={t('groups.pdf')} />
      <TileGrid
        tiles={
          arePdfToolsExpanded ? pdfTiles : [...pdfTiles.slice(0, COLLAPSED_TILE_COUNT), expandTile]
        }
      />
      <SectionHeader title={t('groups.images')} />
      <TileGrid tiles={imageTiles} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MapIcon from 'lucide-react-native/icons/map';
import Percent from 'lucide-react-native/icons/percent';
import QrCode from 'lucide-react-native/icons/qr-code';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sprout from 'lucide-react-native/icons/sprout';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Users from 'lucide-react-native/icons/users';
import Wheat from 'lucide-react-native/icons/wheat';
import { useTranslation } from 'react-i18next';

import type { IconComponent, Tile } from '@/components/ui';
import { ITEM_ICONS } from '@/modules/items';
import type { PassKind } from '@contracts/api/entitlements';

export const PASS_ICONS: Record<PassKind, IconComponent> = {
  survey: Sprout,
  reviewer: ClipboardCheck,
  ansh: Users,
};

const ROUTE_ICONS = {
  Measure: ITEM_ICONS.measurement,
  GpsCamera: Camera,
  Scanner: ITEM_ICONS.scan,
  QrScanner: QrCode,
  FieldVisit: ITEM_ICONS.visit,
  Report: ITEM_ICONS.report,
  ReadText: ScanText,
  OfflineMaps: MapIcon,
  LandUnits: Ruler,
  PlotArea: TriangleRight,
  Ansh: ChartPie,
  Interest: Percent,
  Dates: CalendarDays,
  FasliYear: Wheat,
};

/** Returns a function that creates the tile of a tool's screen, as Home and Tools show it. */
export function useRouteTile(): (routeName: keyof typeof ROUTE_ICONS) => Tile {
  const { t } = useTranslation('tools');
  const navigation = useNavigation();
  return routeName => ({
    icon: ROUTE_ICONS[routeName],
    label: t(`tiles.${routeName}`),
    onPress: () => navigation.navigate(routeName),
  });
}

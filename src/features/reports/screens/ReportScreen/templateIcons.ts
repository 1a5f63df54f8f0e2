import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import Fence from 'lucide-react-native/icons/fence';
import House from 'lucide-react-native/icons/house';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Network from 'lucide-react-native/icons/network';
import Ruler from 'lucide-react-native/icons/ruler';
import UsersRound from 'lucide-react-native/icons/users-round';

import type { IconComponent } from '@/components/ui';

import type { TemplateId } from '../../templates';

export const TEMPLATE_ICONS: Record<TemplateId, IconComponent> = {
  inspection: ClipboardPen,
  spotMemo: MapPinned,
  demarcation: Ruler,
  succession: Network,
  mutation: ArrowLeftRight,
  encroachment: Fence,
  partition: ChartPie,
  cropDamage: CloudHail,
  complaint: MessageSquareWarning,
  income: IndianRupee,
  caste: UsersRound,
  residence: House,
};

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Gavel from 'lucide-react-native/icons/gavel';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Wheat from 'lucide-react-native/icons/wheat';

export const LOOKUP_ICONS = {
  khatauni: ScrollText,
  dispute: Scale,
  r6: BookOpenText,
  khasra: Wheat,
  certified: BadgeCheck,
  case: Gavel,
};

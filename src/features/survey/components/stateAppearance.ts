import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconComponent } from '@/components/ui';
import type { Tone } from '@/theme';
import type { GataState } from '@contracts/survey/gatas';

/** In the order in which the states are shown. */
export const SHOWN_STATES = ['locked', 'filled', 'failed', 'queued'] as const;

export const STATE_APPEARANCE: Record<GataState, { icon: IconComponent; tone: Tone }> = {
  locked: { icon: Lock, tone: 'primary' },
  filled: { icon: PencilLine, tone: 'warning' },
  failed: { icon: TriangleAlert, tone: 'danger' },
  queued: { icon: Clock, tone: 'info' },
};

import { useWindowDimensions } from 'react-native';

import type { IconComponent } from '@/components/ui';
import { useTheme } from '@/theme';

/** In points, at the normal text size. */
const MIN_WIDTH_FOR_ICONS = 340;

/** Returns a function that drops an icon where it would make its label wrap in a shared row. */
export function useOptionalIcon(): (icon: IconComponent) => IconComponent | undefined {
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width / (useTheme().textScale * fontScale) >= MIN_WIDTH_FOR_ICONS;
  return icon => (hasRoom ? icon : undefined);
}

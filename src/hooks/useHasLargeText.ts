import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/theme';

const MAX_REGULAR_TEXT_SCALE = 1.15;

/** Counts the system's font size as well as the app's own. */
export function useHasLargeText(): boolean {
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  return textScale * fontScale > MAX_REGULAR_TEXT_SCALE;
}

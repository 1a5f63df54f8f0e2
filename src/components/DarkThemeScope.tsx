import { type ReactElement, type ReactNode, useMemo } from 'react';

import { createTheme, ThemeContext, useTheme } from '@/theme';

/** Applies the dark theme around a camera or a photo. Sheets keep the app's theme. */
export function DarkThemeScope({ children }: { children: ReactNode }): ReactElement {
  const { textScale } = useTheme();
  const theme = useMemo(() => createTheme('dark', textScale), [textScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

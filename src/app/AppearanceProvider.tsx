import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';

import { createI18n } from '@/i18n/createI18n';
import { useSettings } from '@/modules/settings';
import { createTheme, ThemeContext } from '@/theme';

/** Applies the language, theme and text size settings, live. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { lang, theme: themeChoice, textScale } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeChoice === 'system' ? systemScheme : themeChoice;
  const theme = useMemo(() => createTheme(colorScheme, textScale), [colorScheme, textScale]);

  const [i18n] = useState(() => createI18n(lang));
  useEffect(() => void i18n.changeLanguage(lang), [i18n, lang]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar barStyle="light-content" />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}

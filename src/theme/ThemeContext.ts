import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';
import { scaleTypography, TEXT_SCALES, type Typography } from './typography';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  textScale: number;
  /** The share of the largest text size that is left for the system font setting to add. */
  maxSystemFontScale: number;
  typography: Typography;
  shadows: { card: string; floating: string };
}

export function createTheme(colorScheme: ColorScheme, textScale: number): Theme {
  const colors = colorScheme === 'dark' ? darkColors : lightColors;
  return {
    colorScheme,
    colors,
    textScale,
    maxSystemFontScale: Math.max(...TEXT_SCALES) / textScale,
    typography: scaleTypography(textScale),
    shadows: { card: `0 1px 3px ${colors.shadow}`, floating: `0 2px 8px ${colors.floatingShadow}` },
  };
}

export const ThemeContext = createContext<Theme>(createTheme('light', 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the style sheet for the current theme, built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}

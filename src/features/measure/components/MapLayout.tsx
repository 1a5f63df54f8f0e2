import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { MapControlButton, type MapInsets } from '@/modules/map';
import {
  createStyleHook,
  createTheme,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  ThemeContext,
  useTheme,
} from '@/theme';

/** The panel's rounded corners lie over the map. */
const PANEL_OVERLAP = radii.sheet;
const MAX_PANEL_HEIGHT = '52%';
/** Larger controls would hide the plot and its figures, which follow the user's size in full. */
const MAX_CONTROL_TEXT_SCALE = 1.15;

interface MapLayoutProps {
  /** A MapCanvas with the insets of `useMapInsets`. */
  map: ReactNode;
  /** Beside the back button. */
  toolbar: ReactNode;
  notices: ReactNode;
  /** Round buttons at the map's lower right. */
  controls: ReactNode;
  /** The panel's content, which scrolls when the text is large. */
  children: ReactNode;
  /** Stays at the bottom of the panel. */
  footer?: ReactNode;
}

export function useMapInsets(): MapInsets {
  const { top } = useSafeAreaInsets();
  return { top: top + MIN_TOUCH_SIZE + spacing.xl, bottom: PANEL_OVERLAP };
}

/** A full-screen map with floating controls, above a panel. */
export function MapLayout(props: MapLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { colorScheme, textScale } = useTheme();
  const controlTheme = useMemo(
    () => ({
      ...createTheme(colorScheme, Math.min(textScale, MAX_CONTROL_TEXT_SCALE)),
      maxSystemFontScale: 1,
    }),
    [colorScheme, textScale],
  );
  const { top, bottom } = useSafeAreaInsets();
  // Large text wraps differently as the figures change, which would move the map under a finger.
  const height = useHasLargeText() ? MAX_PANEL_HEIGHT : undefined;
  return (
    <View style={styles.screen}>
      <ThemeContext value={controlTheme}>
        <View style={styles.map}>
          {props.map}
          <View style={[styles.statusBar, { height: top }]} />
          <Column gap="sm" style={[styles.overlay, { top }]}>
            <Row style={styles.toolbar}>
              <MapControlButton icon={ArrowLeft} label={t('back')} onPress={navigation.goBack} />
              {props.toolbar}
            </Row>
            {props.notices}
          </Column>
          <Column gap="sm" style={styles.controls}>
            {props.controls}
          </Column>
        </View>
      </ThemeContext>
      <Column gap="sm" style={[styles.panel, { height, paddingBottom: bottom + spacing.md }]}>
        <ScrollView contentContainerStyle={styles.panelContent}>{props.children}</ScrollView>
        {props.footer && (
          <ThemeContext value={controlTheme}>
            <Column gap="sm" style={styles.footer}>
              {props.footer}
            </Column>
          </ThemeContext>
        )}
      </Column>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { flex: 1 },
  // The status bar's icons are light, and the map under them can be any colour.
  statusBar: { ...StyleSheet.absoluteFill, bottom: undefined, backgroundColor: colors.header },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  toolbar: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  controls: {
    position: 'absolute',
    right: spacing.md,
    bottom: PANEL_OVERLAP + spacing.md,
    pointerEvents: 'box-none',
  },
  panel: {
    maxHeight: MAX_PANEL_HEIGHT,
    marginTop: -PANEL_OVERLAP,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  panelContent: { gap: spacing.xs, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg },
}));

import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/hooks/useBackHandler';
import { createStyleHook, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

export const IsInsideSheetContext = createContext(false);

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Keeps the sheet at full height, for a list that shrinks as the user searches. */
  isTall?: boolean;
  /** Removes the side padding, for rows that bring their own. */
  isFlush?: boolean;
  /** Ignores a swipe or a tap outside, so that neither discards typed text. */
  isPersistent?: boolean;
  children: ReactNode;
}

const TALL_SNAP_POINTS = ['100%'];
// The pan gesture activates in any direction by default, which cancels a horizontal drag on a child.
const PAN_THRESHOLDS: [number, number] = [-spacing.sm, spacing.sm];
const FADE_DURATION_MS = 200;
// An exiting animation runs after the unmount, so it also covers a sheet whose parent is removed.
const SHEET_EXITING = SlideOutDown.duration(300).easing(Easing.in(Easing.quad));

/**
 * A modal bottom sheet. Its children render in a portal, one commit after their parent, so the
 * state of a text input must live in a component inside the sheet.
 */
export function Sheet({ isVisible, ...sheetProps }: SheetProps): ReactElement | null {
  // The portal host renders the open sheets as an array, so each needs a key.
  const sheetId = useId();
  // BottomSheetModal is not used: unmounted just after it is presented, it stays on screen.
  return isVisible ? (
    <Portal>
      <OpenSheet key={sheetId} {...sheetProps} />
    </Portal>
  ) : null;
}

function OpenSheet({
  title,
  onClose,
  isTall = false,
  isFlush = false,
  isPersistent = false,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useBackHandler(true, onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <>
      <Animated.View
        aria-hidden
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={styles.scrim}
      >
        <Pressable
          onPress={isPersistent ? Keyboard.dismiss : onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        pointerEvents="box-none"
        exiting={SHEET_EXITING}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessibilityRole={null}
          accessibilityLabel={null}
          accessible={false}
          keyboardBlurBehavior="restore"
          activeOffsetY={PAN_THRESHOLDS}
          failOffsetX={PAN_THRESHOLDS}
          enablePanDownToClose={!isPersistent}
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          topInset={insets.top + spacing.xxl}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView
            accessibilityViewIsModal
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
          >
            <Row style={styles.header}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} color="textSecondary" onPress={onClose} />
            </Row>
            <IsInsideSheetContext value>
              <Column style={!isFlush && styles.padded}>{children}</Column>
            </IsInsideSheetContext>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </>
  );
}

// The library's own background and handle announce themselves to screen readers, in English.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: {
    width: 36,
    height: spacing.xs,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, marginTop: -spacing.xs },
  title: { flex: 1 },
  padded: { paddingHorizontal: spacing.lg, gap: spacing.md },
}));

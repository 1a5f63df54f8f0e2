import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { ActionBar } from './ActionBar';
import { IconButton } from './IconButton';
import { useOpenSheetRegistration } from './SheetHost';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { EditedFieldsContext } from './useSheetField';

export interface OpenSheetProps {
  title: string;
  onClose: () => void;
  /** Keeps the sheet at full height, for a list that shrinks as the user searches. */
  isTall?: boolean;
  /** Removes the side padding, for rows that bring their own. */
  isFlush?: boolean;
  /** Protects typed text: ignores a swipe or a tap outside, and asks before Close or Back. */
  isPersistent?: boolean;
  /** The main action of a tall sheet, fixed under its scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

const TALL_SNAP_POINTS = ['100%'];
// The pan gesture activates in any direction by default, which cancels a horizontal drag on a child.
const PAN_THRESHOLDS: [number, number] = [-spacing.sm, spacing.sm];
const FADE_DURATION_MS = 200;
// An exiting animation runs after the unmount, so it also covers a sheet whose parent is removed.
const SHEET_EXITING = SlideOutDown.duration(300).easing(Easing.in(Easing.quad));

/** Kept apart from Sheet, so that the sheet library and Reanimated load on first use. */
export function OpenSheet({
  title,
  onClose,
  isTall = false,
  isFlush = false,
  isPersistent = false,
  footer,
  children,
}: OpenSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(MIN_TOUCH_SIZE);
  const confirmDiscard = useConfirmDiscard();
  const [editedFieldIds] = useState(() => new Set<string>());
  const requestClose = async (): Promise<void> => {
    const hasUnsavedText = isPersistent && editedFieldIds.size > 0;
    if (!hasUnsavedText || (await confirmDiscard())) onClose();
  };
  const handleClose = (): void => void requestClose();

  useOpenSheetRegistration();
  useBackHandler(true, handleClose);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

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
        onAccessibilityEscape={handleClose}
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
          {/* It lies over the scroll view, because the sheet takes its height from that alone. */}
          <Row
            style={styles.header}
            onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
          >
            <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('close')} color="textSecondary" onPress={handleClose} />
          </Row>
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: (footer ? 0 : insets.bottom) + spacing.lg }}
          >
            <View style={{ height: headerHeight }} />
            <EditedFieldsContext value={editedFieldIds}>
              <Column style={!isFlush && styles.padded}>{children}</Column>
            </EditedFieldsContext>
          </BottomSheetScrollView>
          {footer && <ActionBar bottomInset={insets.bottom}>{footer}</ActionBar>}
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
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  padded: { paddingHorizontal: spacing.lg, gap: spacing.md },
}));

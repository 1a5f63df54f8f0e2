import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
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
    <BottomSheet
      accessible={false}
      keyboardBlurBehavior="restore"
      activeOffsetY={PAN_THRESHOLDS}
      failOffsetX={PAN_THRESHOLDS}
      enablePanDownToClose={!isPersistent}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.xxl}
      backdropComponent={isPersistent ? InertBackdrop : ClosingBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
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
  );
}

function ClosingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  background: { backgroundColor: colors.surface, borderRadius: radii.sheet },
  handle: { width: 36, backgroundColor: colors.controlBorder },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, marginTop: -spacing.xs },
  title: { flex: 1 },
  padded: { paddingHorizontal: spacing.lg, gap: spacing.md },
}));

import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsContentCovered } from '@/hooks/useIsContentCovered';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { type Toast, ToastContext, useToast } from '@/hooks/useToast';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Row, Text, Touchable } from './ui';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 8_000;
/** Keeps the toast above a footer and the tab bar together, so that Undo never covers a button. */
const BOTTOM_OFFSET = 156;

const CurrentToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  return (
    <ToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastContext>
  );
}

interface ToastHostProps {
  /** For the lock screen, which must explain its own failures and reveal nothing else. */
  showsOnlyErrors?: boolean;
}

/** Mounted under the lock, because a toast can name a file. It waits there until the unlock. */
export function ToastHost({ showsOnlyErrors = false }: ToastHostProps): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useIsKeyboardVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
  const setToast = useToast();
  const currentToast = useContext(CurrentToastContext);
  const isHidden = useIsContentCovered() || (showsOnlyErrors && !currentToast?.isError);
  const toast = isHidden ? null : currentToast;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [setToast, toast]);

  if (!toast) return null;
  const handleAction = (): void => {
    setToast(null);
    toast.action?.onPress();
  };
  return (
    <Row role="alert" style={[styles.toast, { bottom: bottom + keyboardHeight + BOTTOM_OFFSET }]}>
      <Text variant="detail" color="onInverseSurface" style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && (
        <Touchable onPress={handleAction} style={styles.action}>
          <Text variant="label" color="inversePrimary">
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: spacing.md, pointerEvents: 'none' },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));

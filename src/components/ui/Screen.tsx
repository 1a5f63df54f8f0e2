import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, spacing } from '@/theme';

import { ActionBar } from './ActionBar';
import { Header, type HeaderProps } from './Header';

/** True above the tab bar, which already keeps content clear of the system bar. */
export const HasTabBarContext = createContext(false);

interface ScreenLayoutProps extends HeaderProps {
  /** The main actions, fixed above the keyboard and the system bar. */
  footer?: ReactNode;
  /** Set to false when the content scrolls or fills the screen itself; it then has no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(HasTabBarContext) ? 0 : insets.bottom;
  return (
    // The window is edge-to-edge on both platforms, so the keyboard never resizes it. The keyboard
    // covers the system bar, so the offset takes that inset back while it is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <Header {...headerProps} />
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <ActionBar bottomInset={bottomInset}>{footer}</ActionBar>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
}));

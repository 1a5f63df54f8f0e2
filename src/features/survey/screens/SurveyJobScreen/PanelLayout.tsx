import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from '@/components/ui';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { spacing } from '@/theme';

const MAX_HEIGHT_FRACTION = 0.27;

interface PanelLayoutProps {
  /** A row of flexible buttons. */
  actions: ReactNode;
  /** All that stays while the user types on the page, since the keyboard leaves little of it. */
  typingHint?: ReactNode;
  children: ReactNode;
}

/** Guidance under the portal. It scrolls, so that the page keeps most of the screen. */
export function PanelLayout({ actions, typingHint, children }: PanelLayoutProps): ReactElement {
  const { height } = useWindowDimensions();
  if (useIsKeyboardVisible()) return <>{typingHint}</>;
  return (
    <>
      <ScrollView
        persistentScrollbar
        style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <Row>{actions}</Row>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xs } });

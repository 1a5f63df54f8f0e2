import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export function WindowOverlay({ children }: { children: ReactNode }): ReactElement {
  // iOS cannot present a modal beside another one; Android stacks each new one above the rest.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  // The back button is ignored: before Android 12 it would finish the activity and its open forms.
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => undefined}>
      {children}
    </Modal>
  );
}

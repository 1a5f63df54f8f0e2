import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, useContext, useEffect, useId } from 'react';

import { OpenSheet, type OpenSheetProps } from './OpenSheet';

export interface SheetProps extends OpenSheetProps {
  isVisible: boolean;
}

/**
 * A modal bottom sheet. Its children render in a portal, one commit after their parent, so the
 * state of a text input must live in a component inside the sheet.
 */
export function Sheet({ isVisible, ...sheetProps }: SheetProps): ReactElement | null {
  // The portal host renders the open sheets as an array, so each needs a key.
  const sheetId = useId();
  const navigation = useContext(NavigationContext);
  const { isPersistent, onClose } = sheetProps;
  // A notification or link can open another screen. A persistent sheet stays, to keep its text.
  useEffect(() => {
    if (isVisible && !isPersistent) return navigation?.addListener('blur', () => onClose());
  }, [isVisible, isPersistent, navigation, onClose]);

  // BottomSheetModal is not used: unmounted just after it is presented, it stays on screen.
  return isVisible ? (
    <Portal>
      <OpenSheet key={sheetId} {...sheetProps} />
    </Portal>
  ) : null;
}

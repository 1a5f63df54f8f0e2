import { Portal } from '@gorhom/portal';
import { type ReactElement, useId } from 'react';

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
  // BottomSheetModal is not used: unmounted just after it is presented, it stays on screen.
  return isVisible ? (
    <Portal>
      <OpenSheet key={sheetId} {...sheetProps} />
    </Portal>
  ) : null;
}

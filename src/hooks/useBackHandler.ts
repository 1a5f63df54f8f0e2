import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useLatest } from './useLatest';

/** While enabled, Android's back button calls `onBack` and does not navigate. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const onBackRef = useLatest(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBackRef]);
}

import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useLatest } from './useLatest';

/**
 * While enabled, Android's back button calls `onBack` and does not navigate. Inside a screen it
 * acts only while that screen is focused.
 */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const navigation = useContext(NavigationContext);
  const onBackRef = useLatest(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation && !navigation.isFocused()) return false;
      onBackRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, navigation, onBackRef]);
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { findShareLink } from '@contracts/shareAccess';

/** Opens a share link above whatever is in progress. Nothing is imported until the user asks. */
export function useShareLinks(): void {
  const navigation = useNavigation();
  useEffect(() => {
    function openLink(url: string | null | undefined): void {
      const address = findShareLink(url ?? '');
      if (address) navigation.dispatch(StackActions.push('ShareViewer', { address }));
    }

    void Linking.getInitialURL().then(openLink);
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [navigation]);
}

import { StackActions, useNavigation } from '@react-navigation/native';

import { useIncomingLink } from '@/modules/links';
import { findShareLink } from '@contracts/shareAccess';

/** Opens a share link above whatever is in progress. Nothing is imported until the user asks. */
export function useShareLinks(): void {
  const navigation = useNavigation();
  useIncomingLink(url => {
    const address = findShareLink(url);
    if (address) navigation.dispatch(StackActions.push('ShareViewer', { address }));
  });
}

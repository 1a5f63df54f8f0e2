import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIncomingLink } from '@/modules/links';
import { usePorts } from '@/ports/PortsContext';

import { formatLink, LINK_ROUTES } from '../services/widgetContent';

/** Opens the target of a notification or a `sihadda://` link above whatever is in progress. */
export function useExternalNavigation(): void {
  const navigation = useNavigation();
  const { notifications } = usePorts();

  useEffect(
    () =>
      notifications.subscribeToPresses(reminderId =>
        navigation.dispatch(StackActions.push('Reminder', { reminderId })),
      ),
    [navigation, notifications],
  );

  useIncomingLink(url => {
    const link = Object.entries(LINK_ROUTES).find(([name]) => formatLink(name) === url);
    if (!link) return;
    // A second copy of the screen on top would compete with it for the camera or its draft.
    const topRoute = navigation.getState()?.routes.at(-1);
    const isOpen = topRoute?.name === link[1] && !topRoute.params;
    if (!isOpen) navigation.dispatch(StackActions.push(link[1]));
  });
}

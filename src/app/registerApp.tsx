import { AppRegistry } from 'react-native';

import { registerBackgroundHandlers } from '@/features/reminders/services/registerBackgroundHandlers';
import type { Ports } from '@/ports/types';

import { App } from './App';
import { createServiceLoader } from './createServiceLoader';

/** Matches `getMainComponentName` on Android and the module name in the iOS app delegate. */
const APP_KEY = 'Sihadda';

export function registerApp(ports: Ports): void {
  const getServices = createServiceLoader(ports);
  registerBackgroundHandlers(ports, getServices);
  AppRegistry.registerComponent(APP_KEY, () => () => (
    <App ports={ports} getServices={getServices} />
  ));
}

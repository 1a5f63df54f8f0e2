import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/modules/services';
import {
  createSettingsStore,
  readSettings,
  SettingsContext,
  type SettingsStore,
} from '@/modules/settings';
import { PortsContext } from '@/ports/PortsContext';
import type { Ports } from '@/ports/types';

import { AppearanceProvider } from './AppearanceProvider';
import { AppShell, type AppShellProps } from './AppShell';
import { StartupGate } from './StartupGate';

interface AppProps extends AppShellProps {
  ports: Ports;
  getServices: () => Promise<Services>;
}

export function App({ ports, getServices, navigationRef }: AppProps): ReactElement | null {
  const [settingsStore, setSettingsStore] = useState<SettingsStore | null>(null);
  useEffect(() => {
    void readSettings(ports.keyValueStore).then(settings =>
      setSettingsStore(createSettingsStore(ports.keyValueStore, settings)),
    );
  }, [ports]);

  // The splash screen covers the app until StartupGate hides it.
  if (!settingsStore) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PortsContext value={ports}>
          <SettingsContext value={settingsStore}>
            <AppearanceProvider>
              <StartupGate getServices={getServices}>
                <AppShell navigationRef={navigationRef} />
              </StartupGate>
            </AppearanceProvider>
          </SettingsContext>
        </PortsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

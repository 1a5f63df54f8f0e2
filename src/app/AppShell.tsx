import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type { ReactElement, Ref } from 'react';

import { ConfirmHost } from '@/components/ConfirmHost';
import { ToastHost, ToastProvider } from '@/components/ToastHost';
import { SheetHost } from '@/components/ui';
import { LockGate } from '@/features/lock/components/LockGate';
import { OnboardingScreen } from '@/features/onboarding/screens/OnboardingScreen';
import { IncomingLinkProvider } from '@/modules/links';
import { useSettings } from '@/modules/settings';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { RootRoutes } from '@/navigation/types';
import { usePorts } from '@/ports/PortsContext';
import { useTheme } from '@/theme';

import { BackgroundTasks } from './BackgroundTasks';
import { QueryProvider } from './QueryProvider';

export interface AppShellProps {
  navigationRef?: Ref<NavigationContainerRef<RootRoutes>>;
}

export function AppShell({ navigationRef }: AppShellProps): ReactElement {
  const { DocumentWorkerHost } = usePorts();
  const { colors, colorScheme } = useTheme();
  const { hasOnboarded } = useSettings();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <ToastProvider>
      <QueryProvider>
        <DocumentWorkerHost />
        <IncomingLinkProvider>
          <LockGate>
            <ConfirmHost>
              <NavigationContainer ref={navigationRef} theme={navigationTheme}>
                <SheetHost>
                  {hasOnboarded ? (
                    <>
                      <RootNavigator />
                      <BackgroundTasks />
                    </>
                  ) : (
                    <OnboardingScreen />
                  )}
                </SheetHost>
              </NavigationContainer>
            </ConfirmHost>
            <ToastHost />
          </LockGate>
        </IncomingLinkProvider>
      </QueryProvider>
    </ToastProvider>
  );
}

import { createNavigationContainerRef } from '@react-navigation/native';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '@/app/App';
import { createServiceLoader } from '@/app/createServiceLoader';
import { stackScreens } from '@/navigation/screens';
import type { RootRoutes } from '@/navigation/types';

import { createPreviewPorts } from './createPreviewPorts';
import { loadSampleData } from './loadSampleData';
import { createPreviewPlatformPorts } from './platform';
import { SAMPLE_WALK } from './sampleWalk';

export async function mountApp(): Promise<void> {
  // The bottom sheet calls this on blur, and react-native-web has it only under its older name.
  TextInput.State.currentlyFocusedInput = () => document.activeElement as never;

  const ports = createPreviewPorts(await createPreviewPlatformPorts());
  const getServices = createServiceLoader(ports);
  const services = await getServices();
  const navigation = createNavigationContainerRef<RootRoutes>();
  let cornerIndex = 0;

  window.sihadda = {
    ports,
    services,
    navigation,
    routeNames: Object.keys(stackScreens),
    loadSampleData: areaNames => loadSampleData(services, areaNames),
    walkToNextCorner: () => {
      cornerIndex = (cornerIndex + 1) % SAMPLE_WALK.length;
      ports.location.setPosition(SAMPLE_WALK[cornerIndex] ?? null);
      return cornerIndex + 1;
    },
  };
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App ports={ports} getServices={getServices} navigationRef={navigation} />,
  );
}

import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

import type { Services } from '@/modules/services';
import type { RootRoutes } from '@/navigation/types';

import type { PreviewPorts } from './createPreviewPorts';

/** What the control panel, the screenshot script and browser tests use to drive the preview. */
export interface PreviewHandle {
  ports: PreviewPorts;
  services: Services;
  navigation: NavigationContainerRefWithCurrent<RootRoutes>;
  routeNames: string[];
  /** Runs the named files of dev/sampleData, or all of them. */
  loadSampleData(areaNames?: string[]): Promise<void>;
  /** Moves the simulated GPS to the next corner of the sample walk, and returns its number. */
  walkToNextCorner(): number;
}

declare global {
  interface Window {
    sihadda: PreviewHandle;
  }
}

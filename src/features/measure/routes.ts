import type { ScreenTable } from '@/navigation/types';

import { MeasurementScreen } from './screens/MeasurementScreen';
import { MeasureScreen } from './screens/MeasureScreen';
import { PartitionScreen } from './screens/PartitionScreen';
import { StakeOutScreen } from './screens/StakeOutScreen';

export interface MeasureRoutes {
  /** `itemId` edits a saved measurement. With `visitId`, saving attaches it to that visit. */
  Measure: { itemId?: string; workFileId?: string; visitId?: string } | undefined;
  Measurement: { itemId: string };
  Partition: { itemId: string };
  StakeOut: { itemId: string; cornerLabel: string };
}

export const measureScreens: ScreenTable<MeasureRoutes> = {
  Measure: () => MeasureScreen,
  Measurement: () => MeasurementScreen,
  Partition: () => PartitionScreen,
  StakeOut: () => StakeOutScreen,
};

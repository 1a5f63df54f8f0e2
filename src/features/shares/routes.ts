import type { ScreenTable } from '@/navigation/types';

import { ShareCreateScreen } from './screens/ShareCreateScreen';
import { SharesScreen } from './screens/SharesScreen';
import { ShareViewerScreen } from './screens/ShareViewerScreen';
import type { ShareAddress } from './services/openShareReader';
import type { ShareSelection } from './services/sharedRows';

export interface SharesRoutes {
  Shares: undefined;
  ShareCreate: ShareSelection;
  ShareViewer: { address: ShareAddress };
}

export const sharesScreens: ScreenTable<SharesRoutes> = {
  Shares: () => SharesScreen,
  ShareCreate: () => ShareCreateScreen,
  ShareViewer: () => ShareViewerScreen,
};

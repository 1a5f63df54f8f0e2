import type { ScreenTable } from '@/navigation/types';

import { SearchScreen } from './screens/SearchScreen';

export interface SearchRoutes {
  /** With `workFileId` (null for Unfiled), only that work file is searched. */
  Search: { workFileId: string | null } | undefined;
}

export const searchScreens: ScreenTable<SearchRoutes> = { Search: () => SearchScreen };

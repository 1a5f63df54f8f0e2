import type { ScreenTable } from '@/navigation/types';

import { ArchivedFilesScreen } from './screens/ArchivedFilesScreen';
import { NoteScreen } from './screens/NoteScreen';
import { TrashScreen } from './screens/TrashScreen';
import { WorkFileDetailsScreen } from './screens/WorkFileDetailsScreen';
import { WorkFileScreen } from './screens/WorkFileScreen';

export interface WorkRoutes {
  /** A null `workFileId` opens Unfiled. */
  WorkFile: { workFileId: string | null };
  WorkFileDetails: { workFileId: string };
  ArchivedFiles: undefined;
  Note: { itemId?: string; workFileId?: string } | undefined;
  Trash: undefined;
}

export const workScreens: ScreenTable<WorkRoutes> = {
  WorkFile: () => WorkFileScreen,
  WorkFileDetails: () => WorkFileDetailsScreen,
  ArchivedFiles: () => ArchivedFilesScreen,
  Note: () => NoteScreen,
  Trash: () => TrashScreen,
};

import type { ScreenTable } from '@/navigation/types';

import { PdfViewerScreen } from './screens/PdfViewerScreen';

export interface PdfViewerRoutes {
  /** An item, or an unsaved file under `tmp/` with the name to send it by. */
  PdfViewer: { itemId: string } | { path: string; name: string; workFileId?: string | null };
}

export const pdfViewerScreens: ScreenTable<PdfViewerRoutes> = {
  PdfViewer: () => PdfViewerScreen,
};

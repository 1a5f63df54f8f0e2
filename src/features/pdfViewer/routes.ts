import type { ScreenTable } from '@/navigation/types';

export interface PdfViewerRoutes {
  PdfViewer: { itemId: string } | { path: string; name: string };
}

export const pdfViewerScreens: ScreenTable<PdfViewerRoutes> = {};

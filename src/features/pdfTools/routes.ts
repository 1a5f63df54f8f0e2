import type { ScreenTable } from '@/navigation/types';

export interface PdfToolsRoutes {
  PdfTool: { tool: string; itemIds?: string[] };
}

export const pdfToolsScreens: ScreenTable<PdfToolsRoutes> = {};

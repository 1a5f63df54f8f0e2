import type { ScreenTable } from '@/navigation/types';

export interface ImageToolsRoutes {
  ImageTool: { tool: string; itemIds?: string[] };
}

export const imageToolsScreens: ScreenTable<ImageToolsRoutes> = {};

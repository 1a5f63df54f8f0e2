import type { ImageToolId, ToolInputParams } from '@/modules/toolFlow';
import type { ScreenTable } from '@/navigation/types';

import { ImageToolScreen } from './screens/ImageToolScreen';

export interface ImageToolsRoutes {
  ImageTool: { tool: ImageToolId } & ToolInputParams;
}

export const imageToolsScreens: ScreenTable<ImageToolsRoutes> = {
  ImageTool: () => ImageToolScreen,
};

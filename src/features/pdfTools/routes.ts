import type { LimitedTool } from '@/modules/entitlements';
import type { PdfToolId, ToolInputParams } from '@/modules/toolFlow';
import type { ScreenTable } from '@/navigation/types';

import { BreakScreen } from './screens/BreakScreen';
import { PdfToolScreen } from './screens/PdfToolScreen';

export interface PdfToolsRoutes {
  PdfTool: { tool: PdfToolId } & ToolInputParams;
  Break: { tool: LimitedTool };
}

export const pdfToolsScreens: ScreenTable<PdfToolsRoutes> = {
  PdfTool: () => PdfToolScreen,
  Break: () => BreakScreen,
};

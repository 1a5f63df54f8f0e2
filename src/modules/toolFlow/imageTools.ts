import Columns2 from 'lucide-react-native/icons/columns-2';
import Crop from 'lucide-react-native/icons/crop';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Scaling from 'lucide-react-native/icons/scaling';

import type { IconComponent } from '@/components/ui';

import { type ImageToolId, type Tool, TOOL_DEFAULTS } from './tools';

type ImageTool = Tool<ImageToolId>;

const MAX_BATCH_SIZE = 60;

function defineTool(
  id: ImageToolId,
  icon: IconComponent,
  overrides?: Partial<ImageTool>,
): ImageTool {
  const textKey = `imageTools:tools.${id}` as const;
  return { ...TOOL_DEFAULTS, id, textKey, icon, inputKind: 'image', ...overrides };
}

/** The most used come first. Titles are at `imageTools:tools.<id>.title`. */
export const IMAGE_TOOLS: ImageTool[] = [
  defineTool('resize', Scaling),
  defineTool('edit', Crop),
  defineTool('markUp', PencilLine),
  defineTool('hideDetails', EyeOff),
  defineTool('photoSheet', LayoutGrid, { maxInputCount: MAX_BATCH_SIZE }),
  defineTool('beforeAfter', Columns2, { minInputCount: 2, maxInputCount: 2 }),
  defineTool('batchResize', Images, { isPro: true, maxInputCount: MAX_BATCH_SIZE }),
];

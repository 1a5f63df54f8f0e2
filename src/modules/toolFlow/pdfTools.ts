import Combine from 'lucide-react-native/icons/combine';
import Droplets from 'lucide-react-native/icons/droplets';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileImage from 'lucide-react-native/icons/file-image';
import FileStack from 'lucide-react-native/icons/file-stack';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Scissors from 'lucide-react-native/icons/scissors';
import Shrink from 'lucide-react-native/icons/shrink';
import Signature from 'lucide-react-native/icons/signature';
import Stamp from 'lucide-react-native/icons/stamp';
import Type from 'lucide-react-native/icons/type';

import type { IconComponent } from '@/components/ui';

import { type PdfToolId, type Tool, TOOL_DEFAULTS } from './tools';

type PdfTool = Tool<PdfToolId>;

function defineTool(id: PdfToolId, icon: IconComponent, overrides?: Partial<PdfTool>): PdfTool {
  const textKey = `pdfTools:tools.${id}` as const;
  return { ...TOOL_DEFAULTS, id, textKey, icon, inputKind: 'pdf', ...overrides };
}

/** The most used come first. Titles are at `pdfTools:tools.<id>.title`. */
export const PDF_TOOLS: PdfTool[] = [
  defineTool('fitToSize', Shrink),
  defineTool('merge', Combine, { minInputCount: 2, maxInputCount: Infinity }),
  defineTool('split', Scissors),
  defineTool('sign', Signature),
  defineTool('typeText', Type),
  defineTool('stamp', Stamp),
  defineTool('watermark', Droplets, { isPro: true }),
  defineTool('organize', FileStack),
  defineTool('compress', FileArchive),
  defineTool('redact', EyeOff),
  defineTool('pageNumbers', ListOrdered),
  defineTool('imagesToPdf', FileImage, { inputKind: 'image', maxInputCount: Infinity }),
  defineTool('pdfToImages', Images),
  defineTool('cardSheet', IdCard, { inputKind: 'image', minInputCount: 2, maxInputCount: 2 }),
  defineTool('removePassword', LockOpen),
  defineTool('addPassword', Lock, { isPro: true }),
  defineTool('pagesPerSheet', Grid2x2, { isPro: true }),
];

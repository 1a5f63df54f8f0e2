import type { IconComponent } from '@/components/ui';
import type { imageTools } from '@/i18n/en/imageTools';
import type { pdfTools } from '@/i18n/en/pdfTools';

import type { ToolFileKind } from './toolFiles';

export type PdfToolId = keyof typeof pdfTools.tools;
export type ImageToolId = keyof typeof imageTools.tools;

export interface Tool<Id = PdfToolId | ImageToolId> {
  id: Id;
  /** The catalogue entry with the tool's `title`, `description`, `action` and `resultName`. */
  textKey: `pdfTools:tools.${PdfToolId}` | `imageTools:tools.${ImageToolId}`;
  icon: IconComponent;
  isPro: boolean;
  inputKind: ToolFileKind;
  minInputCount: number;
  maxInputCount: number;
}

export const TOOL_DEFAULTS = { isPro: false, minInputCount: 1, maxInputCount: 1 };

export function findTool<Id>(tools: Tool<Id>[], id: Id): Tool<Id> {
  const tool = tools.find(candidate => candidate.id === id);
  if (!tool) throw new Error(`No tool has id "${id}".`);
  return tool;
}

import type { ReactElement } from 'react';

import { findTool, PDF_TOOLS, ToolFlow } from '@/modules/toolFlow';
import type { ScreenProps } from '@/navigation/types';

import { TOOL_FORMS } from '../../forms';

export function PdfToolScreen({ route: { params } }: ScreenProps<'PdfTool'>): ReactElement {
  const tool = findTool(PDF_TOOLS, params.tool);
  return <ToolFlow tool={tool} Form={TOOL_FORMS[tool.id]} initialInputs={params} />;
}

import type { ComponentType, ReactElement } from 'react';

import {
  findTool,
  IMAGE_TOOLS,
  type ImageToolId,
  ToolFlow,
  type ToolFormProps,
} from '@/modules/toolFlow';
import type { ScreenProps } from '@/navigation/types';

import { AdjustForm } from '../../forms/AdjustForm';
import { BeforeAfterForm } from '../../forms/BeforeAfterForm';
import { HideDetailsForm } from '../../forms/HideDetailsForm';
import { MarkUpForm } from '../../forms/MarkUpForm';
import { PhotoSheetForm } from '../../forms/PhotoSheetForm';
import { BatchResizeForm, ResizeForm } from '../../forms/resizeForms';

const FORMS: Record<ImageToolId, ComponentType<ToolFormProps>> = {
  resize: ResizeForm,
  edit: AdjustForm,
  markUp: MarkUpForm,
  hideDetails: HideDetailsForm,
  photoSheet: PhotoSheetForm,
  beforeAfter: BeforeAfterForm,
  batchResize: BatchResizeForm,
};

export function ImageToolScreen({ route: { params } }: ScreenProps<'ImageTool'>): ReactElement {
  const tool = findTool(IMAGE_TOOLS, params.tool);
  return <ToolFlow tool={tool} Form={FORMS[tool.id]} initialInputs={params} />;
}

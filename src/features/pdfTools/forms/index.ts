import type { ComponentType } from 'react';

import type { PdfToolId, ToolFormProps } from '@/modules/toolFlow';

import { SignEditor, StampEditor, TypeTextEditor } from '../editors/markEditors';
import { OrganizeEditor } from '../editors/OrganizeEditor';
import { RedactEditor } from '../editors/RedactEditor';
import { CardSheetForm, ImagesToPdfForm, PdfToImagesForm } from './imageForms';
import { PageNumbersForm, WatermarkForm } from './overlayForms';
import { MergeForm, PagesPerSheetForm, SplitForm } from './pageForms';
import { AddPasswordForm, RemovePasswordForm } from './passwordForms';
import { CompressForm, FitToSizeForm } from './sizeForms';

export const TOOL_FORMS: Record<PdfToolId, ComponentType<ToolFormProps>> = {
  fitToSize: FitToSizeForm,
  merge: MergeForm,
  split: SplitForm,
  sign: SignEditor,
  typeText: TypeTextEditor,
  stamp: StampEditor,
  watermark: WatermarkForm,
  organize: OrganizeEditor,
  compress: CompressForm,
  redact: RedactEditor,
  pageNumbers: PageNumbersForm,
  imagesToPdf: ImagesToPdfForm,
  pdfToImages: PdfToImagesForm,
  cardSheet: CardSheetForm,
  removePassword: RemovePasswordForm,
  addPassword: AddPasswordForm,
  pagesPerSheet: PagesPerSheetForm,
};

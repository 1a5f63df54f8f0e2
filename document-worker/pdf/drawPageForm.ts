import type { PDFPage } from '@cantoo/pdf-lib';

import { drawXObject } from './drawXObject';
import { getPageView, mapRectangle, type Rectangle } from './geometry';
import type { PageForm } from './PageCopier';

/** Draws `form` upright in `area` of the page as displayed, by default over the whole page. */
export function drawPageForm(page: PDFPage, form: PageForm, area?: Rectangle): void {
  const { size, viewToPage } = getPageView(page);
  const placement = mapRectangle({ x: 0, y: 0, ...form.size }, area ?? { x: 0, y: 0, ...size });
  drawXObject(page, form.ref, viewToPage, placement);
}

import type { Content } from 'pdfmake/interfaces';

import {
  formatPageLabel,
  PAGE_MARGIN,
  type PageFooter,
  PRINT_COLORS,
} from '@contracts/documentWorker/layout';

export const FOOTER_HEIGHT = 52;

/** Content for the bottom `FOOTER_HEIGHT` points of a page. `page` starts at 1. */
export function createFooter(
  footer: PageFooter,
  page: number,
  pageCount: number,
  pageWidth: number,
): Content {
  const ruleWidth = pageWidth - 2 * PAGE_MARGIN;
  return {
    margin: [PAGE_MARGIN, 12, PAGE_MARGIN, 0],
    fontSize: 8.5,
    color: PRINT_COLORS.textSecondary,
    stack: [
      {
        canvas: [
          {
            type: 'line',
            x1: 0,
            y1: 0,
            x2: ruleWidth,
            y2: 0,
            lineWidth: 0.5,
            lineColor: PRINT_COLORS.rule,
          },
        ],
      },
      {
        margin: [0, 5, 0, 0],
        columnGap: 12,
        columns: [
          { text: footer.notice },
          { text: formatPageLabel(footer.pageLabel, page, pageCount), width: 'auto' },
        ],
      },
    ],
  };
}

import type { CoreOperations } from '@contracts/documentWorker/coreOperations';
import { PAGE_MARGIN } from '@contracts/documentWorker/layout';
import type { ImageNode } from '@contracts/documentWorker/layoutContent';

import type { Handler } from '../runtime/JobContext';
import { createFooter, FOOTER_HEIGHT } from './createFooter';
import { createPdf, prepareContent } from './createPdf';
import { fontFamilies } from './fonts';
import { loadImages } from './loadImages';
import { dropTrailingMargins, isHeadingAtPageEnd } from './pageBreaks';

export const layOutDocument: Handler<CoreOperations['lay-out']> = async (layout, context) => {
  const { enclosures = [] } = layout;
  const enclosureTools = enclosures.length > 0 ? await import('./enclosures') : undefined;
  const enclosurePages = (await enclosureTools?.createEnclosurePages(enclosures, context)) ?? [];
  const imageNodes: ImageNode[] = [];
  const families = await context.getResource(fontFamilies);
  const content = prepareContent(
    dropTrailingMargins([layout.content, ...enclosurePages]),
    families,
    imageNodes,
  );
  let pageCount = 0;
  const laidOutBytes = await createPdf(
    {
      info: { title: layout.title },
      language: layout.language,
      pageSize: 'A4',
      pageOrientation: layout.pageOrientation,
      pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, FOOTER_HEIGHT],
      content,
      images: await loadImages(imageNodes, context),
      pageBreakBefore: isHeadingAtPageEnd,
      footer: (page, totalPageCount, pageSize) => {
        pageCount = totalPageCount;
        return createFooter(layout.footer, page, totalPageCount, pageSize.width);
      },
    },
    context,
  );
  const firstEnclosureIndex = pageCount - enclosurePages.length;
  const bytes = enclosureTools
    ? await enclosureTools.drawEnclosures(laidOutBytes, firstEnclosureIndex, enclosures, context)
    : laidOutBytes;
  return { ...(await context.writeOutput('document.pdf', bytes)), pageCount };
};

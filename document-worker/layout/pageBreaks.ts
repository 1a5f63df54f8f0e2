import type { Node, NodeQueries } from 'pdfmake/interfaces';

import type { Content } from '@contracts/documentWorker/layoutContent';

/** Above this fraction of a page's height, a heading would gain no room on the next page. */
const PAGE_TOP_POSITION = 0.1;

export function isHeadingAtPageEnd(node: Node, queries: NodeQueries): boolean {
  return (
    node.headlineLevel === 1 &&
    node.startPosition.verticalRatio > PAGE_TOP_POSITION &&
    queries.getFollowingNodesOnPage().length === 0 &&
    queries.getNodesOnNextPage().length > 0
  );
}

function listBlocks(content: Content): Exclude<Content, Content[]>[] {
  return Array.isArray(content) ? content.flatMap(listBlocks) : [content];
}

function startsPage(content: Content | undefined): boolean {
  const [first] = content === undefined ? [] : listBlocks(content);
  if (typeof first !== 'object') return false;
  return first.pageBreak === 'before' || ('stack' in first && startsPage(first.stack));
}

/**
 * pdfmake starts a page for a bottom margin that does not fit. At the end of the document, or
 * before a page break, that page would stay blank, so the margin is dropped there.
 */
export function dropTrailingMargins(content: Content, isAtEnd = true): Content[] {
  return listBlocks(content).map((block, index, blocks) => {
    if (typeof block === 'string') return block;
    const endsPage = index === blocks.length - 1 ? isAtEnd : startsPage(blocks[index + 1]);
    const node =
      'stack' in block ? { ...block, stack: dropTrailingMargins(block.stack, endsPage) } : block;
    if (!endsPage || !node.margin) return node;
    const [left, top, right] = node.margin;
    return { ...node, margin: [left, top, right, 0] };
  });
}

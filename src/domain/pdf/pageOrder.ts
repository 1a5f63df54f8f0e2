import type { PageSelection } from '@contracts/documentWorker/pdfToolOperations';

// `selected` holds the page indices of the source file, which stay the same as pages move.

export function rotatePages(
  pages: PageSelection[],
  selected: ReadonlySet<number>,
): PageSelection[] {
  return pages.map(page =>
    selected.has(page.pageIndex)
      ? { ...page, quarterTurnCount: (page.quarterTurnCount + 1) % 4 }
      : page,
  );
}

/** Moves each selected page past the unselected page before it, if there is one. */
export function movePagesEarlier(
  pages: PageSelection[],
  selected: ReadonlySet<number>,
): PageSelection[] {
  const moved: PageSelection[] = [];
  for (const page of pages) {
    const previous = moved[moved.length - 1];
    const canPass = previous && selected.has(page.pageIndex) && !selected.has(previous.pageIndex);
    moved.splice(canPass ? moved.length - 1 : moved.length, 0, page);
  }
  return moved;
}

export function movePagesLater(
  pages: PageSelection[],
  selected: ReadonlySet<number>,
): PageSelection[] {
  return movePagesEarlier([...pages].reverse(), selected).reverse();
}

export function extractPages(
  pages: PageSelection[],
  selected: ReadonlySet<number>,
): PageSelection[] {
  return pages.filter(page => selected.has(page.pageIndex));
}

export function deletePages(
  pages: PageSelection[],
  selected: ReadonlySet<number>,
): PageSelection[] {
  return pages.filter(page => !selected.has(page.pageIndex));
}

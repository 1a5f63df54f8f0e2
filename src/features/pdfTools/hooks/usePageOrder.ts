import { useState } from 'react';

import { listPageIndices } from '@/domain/pdf/pageRanges';
import type { PageSelection } from '@contracts/documentWorker/pdfToolOperations';

export type PageEdit = (pages: PageSelection[], selected: ReadonlySet<number>) => PageSelection[];

interface PageOrder {
  pages: PageSelection[];
  /** Page indices of the source file. */
  selected: ReadonlySet<number>;
  isEdited: boolean;
  togglePage: (pageIndex: number) => void;
  toggleAll: () => void;
  applyEdit: (edit: PageEdit) => void;
  undo: () => void;
}

export function usePageOrder(pageCount: number): PageOrder {
  const [history, setHistory] = useState<PageSelection[][]>([]);
  const [selected, setSelected] = useState<ReadonlySet<number>>(new Set());
  const pages =
    history.at(-1) ??
    listPageIndices(0, pageCount).map(pageIndex => ({ pageIndex, quarterTurnCount: 0 }));

  function togglePage(pageIndex: number): void {
    const newSelected = new Set(selected);
    if (!newSelected.delete(pageIndex)) newSelected.add(pageIndex);
    setSelected(newSelected);
  }

  function applyEdit(edit: PageEdit): void {
    const editedPages = edit(pages, selected);
    setHistory([...history, editedPages]);
    if (editedPages.length < pages.length) setSelected(new Set());
  }

  return {
    pages,
    selected,
    isEdited: history.length > 0,
    togglePage,
    toggleAll: () =>
      setSelected(new Set(selected.size === pages.length ? [] : pages.map(page => page.pageIndex))),
    applyEdit,
    undo: () => setHistory(history.slice(0, -1)),
  };
}

import { useRef, useState } from 'react';

import { centerBox, type PagePoint, transferBox } from '@/domain/pdf/pageBoxes';
import type { Size } from '@contracts/documentWorker/files';
import { A4_SIZE } from '@contracts/documentWorker/layout';
import type { Mark, PageBox, PageRegion } from '@contracts/documentWorker/pdfToolOperations';

const PAGE_CENTER = { x: 0.5, y: 0.5 };
const REDACTION_SIZE = { width: 0.28, height: 0.035 };
const ZOOM_STEPS = [1, 2, 3];

export interface Placement extends PageRegion {
  id: number;
  /** Absent for a region to redact. */
  mark?: Mark;
}

export interface Placements {
  all: Placement[];
  pageIndex: number;
  pageSize: Size;
  zoom: number;
  selected: Placement | undefined;
  showPage: (pageIndex: number) => void;
  cycleZoom: () => void;
  select: (id: number | undefined) => void;
  addMark: (mark: Mark) => void;
  addRedaction: (center?: PagePoint) => void;
  setBox: (id: number, box: PageBox) => void;
  remove: (placement: Placement) => void;
  copyToOtherPages: (placement: Placement) => void;
}

/** The boxes that the user has put on the pages, and the page that is shown. */
export function usePlacements(pageSizes: Size[]): Placements {
  const [all, setAll] = useState<Placement[]>([]);
  const [pageIndex, setPageIndex] = useState(0);
  const [zoomIndex, setZoomIndex] = useState(0);
  const [selectedId, setSelectedId] = useState<number>();
  const lastId = useRef(0);
  const pageSize = pageSizes[pageIndex] ?? A4_SIZE;

  function add(size: Size, center: PagePoint | undefined, mark?: Mark): void {
    const placement = {
      id: ++lastId.current,
      pageIndex,
      box: centerBox(size, center ?? PAGE_CENTER),
      mark,
    };
    setAll(current => [...current, placement]);
    setSelectedId(placement.id);
    // The page's centre may be scrolled out of sight.
    if (!center) setZoomIndex(0);
  }

  function addMark(mark: Mark): void {
    // Sized as it would be on A4, since a scan's page can measure thousands of points.
    const scale = Math.min(pageSize.width, pageSize.height) / A4_SIZE.width;
    const width = (mark.size.width * scale) / pageSize.width;
    add({ width, height: (mark.size.height * scale) / pageSize.height }, undefined, mark);
  }

  function copyToOtherPages({ box, mark }: Placement): void {
    const copies = pageSizes
      .map((size, index) => ({
        id: ++lastId.current,
        pageIndex: index,
        box: transferBox(box, pageSize, size),
        mark,
      }))
      .filter(copy => copy.pageIndex !== pageIndex);
    setAll([...all, ...copies]);
    setSelectedId(undefined);
  }

  return {
    all,
    pageIndex,
    pageSize,
    zoom: ZOOM_STEPS[zoomIndex] ?? 1,
    selected: all.find(
      placement => placement.id === selectedId && placement.pageIndex === pageIndex,
    ),
    showPage: setPageIndex,
    cycleZoom: () => setZoomIndex((zoomIndex + 1) % ZOOM_STEPS.length),
    select: setSelectedId,
    addMark,
    addRedaction: center => add(REDACTION_SIZE, center),
    setBox: (id, box) =>
      setAll(current =>
        current.map(placement => (placement.id === id ? { ...placement, box } : placement)),
      ),
    remove: ({ id }) => setAll(all.filter(placement => placement.id !== id)),
    copyToOtherPages,
  };
}

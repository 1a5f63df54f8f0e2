import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Outline } from '@/domain/geoFormats/types';
import { useToolJob } from '@/modules/toolFlow/useToolJob';
import { usePorts } from '@/ports/PortsContext';
import type { OutlineIndex, OutlineSummary } from '@contracts/documentWorker/geoOperations';

import { indexOutlineFile, readOutline } from './outlineFiles';

type ReadingResult =
  { status: 'failed'; error: unknown } | { status: 'choosing'; index: OutlineIndex };

export type OutlineImportState =
  { status: 'closed' } | { status: 'reading'; fraction: number } | ReadingResult;

export interface OutlineImport {
  state: OutlineImportState;
  pickFile: () => void;
  selectOutline: (index: OutlineIndex, summary: OutlineSummary) => void;
  /** Also cancels the reading. */
  close: () => void;
}

/** Render `OutlineImportSheet` with the result. A file with one usable outline needs no choice. */
export function useOutlineImport(onImport: (outline: Outline) => void): OutlineImport {
  const ports = usePorts();
  const [result, setResult] = useState<ReadingResult | null>(null);

  const selection = useMutation({
    mutationFn: ([index, summary]: [OutlineIndex, OutlineSummary]) =>
      readOutline(ports, index, summary),
    onSuccess: outline => onImport(outline),
  });

  function selectOutline(index: OutlineIndex, summary: OutlineSummary): void {
    setResult(null);
    selection.mutate([index, summary]);
  }

  const job = useToolJob((newResult: ReadingResult) => {
    if (newResult.status === 'failed') return setResult(newResult);
    const { outlines } = newResult.index;
    if (outlines.length === 1 && outlines[0]?.refusal === null) {
      selectOutline(newResult.index, outlines[0]);
    } else setResult(newResult);
  });

  function readFile(path: string): void {
    setResult(null);
    job.start(options =>
      indexOutlineFile(ports, path, options).then(
        index => ({ status: 'choosing', index }),
        (error: unknown) => ({ status: 'failed', error }),
      ),
    );
  }

  const picking = useMutation({
    // Android knows no MIME type for GPX or GeoJSON, so a filter would hide them.
    mutationFn: () => ports.pickers.pickFiles({ isMultiple: false }),
    onSuccess: ([file]) => file && readFile(file.path),
  });

  return {
    state:
      job.progress === undefined
        ? (result ?? { status: 'closed' })
        : { status: 'reading', fraction: job.progress },
    pickFile: () => picking.mutate(),
    selectOutline,
    close: () => {
      job.cancel();
      setResult(null);
    },
  };
}

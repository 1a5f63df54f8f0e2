import { useMutation } from '@tanstack/react-query';

import { assertGeoFileSize } from '@/domain/geoFormats/errors';
import { readOutlines } from '@/domain/geoFormats/readOutlines';
import type { Outline, OutlineCandidate } from '@/domain/geoFormats/types';
import type { IncomingFile } from '@/ports/exchange';
import type { FileSystem } from '@/ports/files';
import { usePorts } from '@/ports/PortsContext';

export type OutlineImportState =
  | { status: 'closed' }
  | { status: 'reading' }
  | { status: 'failed'; error: unknown }
  | { status: 'choosing'; candidates: OutlineCandidate[] };

export interface OutlineImport {
  state: OutlineImportState;
  pickFile: () => void;
  selectOutline: (outline: Outline) => void;
  close: () => void;
}

async function readOutlineFile(files: FileSystem, file: IncomingFile) {
  try {
    assertGeoFileSize(file.sizeBytes);
    return readOutlines(await files.read(file.path));
  } finally {
    await files.remove(file.path);
  }
}

/** Render `OutlineImportSheet` with the result. A file with one usable outline needs no choice. */
export function useOutlineImport(onImport: (outline: Outline) => void): OutlineImport {
  const { files, pickers } = usePorts();
  const reading = useMutation({
    mutationFn: (file: IncomingFile) => readOutlineFile(files, file),
    meta: { isErrorShownInline: true },
    gcTime: 0,
  });

  function selectOutline({ name, kind, points }: Outline) {
    reading.reset();
    onImport({ name, kind, points });
  }

  function selectIfOnly([candidate, ...others]: OutlineCandidate[]) {
    if (candidate && !candidate.refusal && others.length === 0) selectOutline(candidate);
  }

  const picking = useMutation({
    // Android knows no MIME type for GPX or GeoJSON, so a filter would hide them.
    mutationFn: () => pickers.pickFiles({ isMultiple: false }),
    onSuccess: ([file]) => file && reading.mutate(file, { onSuccess: selectIfOnly }),
  });

  function getState(): OutlineImportState {
    if (reading.isPending) return { status: 'reading' };
    if (reading.isError) return { status: 'failed', error: reading.error };
    if (reading.isSuccess) return { status: 'choosing', candidates: reading.data };
    return { status: 'closed' };
  }

  return {
    state: getState(),
    pickFile: () => picking.mutate(),
    selectOutline,
    close: reading.reset,
  };
}

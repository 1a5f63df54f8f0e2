import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { removeExtension } from '@/domain/fileNames';
import { addTilePack } from '@/modules/map';
import { type Services, useServices } from '@/modules/services';
import { useToolJob } from '@/modules/toolFlow';
import type { JobOptions } from '@/ports/documents';
import type { IncomingFile } from '@/ports/exchange';

import {
  importOverlayFiles,
  importOverlayPicture,
  type OverlayImport,
} from '../services/importOverlay';

export type MapImportKind = 'imagery' | 'overlayFile' | 'overlayPhoto';

type ImportResult =
  OverlayImport | { kind: 'tilePack'; packId: string } | { kind: 'failed'; error: unknown } | null;

interface MapImports {
  /** Opens a picker, imports the choice and shows it. */
  importMap: (kind: MapImportKind) => void;
  /** From 0 to 1 during an import, otherwise undefined. */
  progress: number | undefined;
  cancel: () => void;
  error: unknown;
  clearError: () => void;
}

async function importFiles(
  services: Services,
  kind: MapImportKind,
  pickedFiles: IncomingFile[],
  options: JobOptions,
): Promise<ImportResult> {
  const [file] = pickedFiles;
  if (!file || options.signal?.aborted) return null;
  switch (kind) {
    case 'imagery': {
      const pack = await addTilePack(services, file.path, { name: removeExtension(file.name) });
      return { kind: 'tilePack', packId: pack.id };
    }
    case 'overlayFile':
      return importOverlayFiles(services, pickedFiles, options);
    case 'overlayPhoto':
      return importOverlayPicture(services, file);
  }
}

async function pickAndImport(services: Services, kind: MapImportKind, options: JobOptions) {
  const { files, pickers } = services.ports;
  const pickedFiles = await (kind === 'overlayPhoto'
    ? pickers.pickImages({ isMultiple: false })
    : pickers.pickFiles({ isMultiple: kind === 'overlayFile' }));
  try {
    return await importFiles(services, kind, pickedFiles, options);
  } finally {
    await Promise.all(pickedFiles.map(file => files.remove(file.path)));
  }
}

export function useMapImports(): MapImports {
  const services = useServices();
  const { navigate } = useNavigation();
  const [error, setError] = useState<unknown>(null);

  const { start, progress, cancel } = useToolJob((result: ImportResult) => {
    switch (result?.kind) {
      case 'tilePack':
        return navigate('TilePack', { packId: result.packId });
      case 'saved':
        return navigate('MapOverlay', { overlayId: result.overlayId });
      case 'needsAlignment':
        return navigate('OverlayAlignment', { picture: result.picture });
      case 'failed':
        return setError(result.error);
    }
  });

  function importMap(kind: MapImportKind): void {
    setError(null);
    start(options =>
      pickAndImport(services, kind, options).catch((cause: unknown) => ({
        kind: 'failed',
        error: cause,
      })),
    );
  }

  return { importMap, progress, cancel, error, clearError: () => setError(null) };
}

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { removeExtension } from '@/domain/fileNames';
import { addTilePack } from '@/modules/map';
import { useServices } from '@/modules/services';
import type { IncomingFile } from '@/ports/exchange';

import {
  importOverlayFiles,
  importOverlayPicture,
  type OverlayImport,
} from '../services/importOverlay';

export type MapImportKind = 'imagery' | 'overlayFile' | 'overlayPhoto';

interface MapImports {
  /** Opens a picker, imports the choice and shows it. */
  importMap: (kind: MapImportKind) => void;
  isImporting: boolean;
  error: Error | null;
  clearError: () => void;
}

export function useMapImports(): MapImports {
  const services = useServices();
  const { files, pickers } = services.ports;
  const navigation = useNavigation();

  function showOverlay(result: OverlayImport) {
    if (result.kind === 'saved') navigation.navigate('MapOverlay', { overlayId: result.overlayId });
    else navigation.navigate('OverlayAlignment', { picture: result.picture });
  }

  async function importFiles(kind: MapImportKind, file: IncomingFile, allFiles: IncomingFile[]) {
    switch (kind) {
      case 'imagery': {
        const pack = await addTilePack(services, file.path, { name: removeExtension(file.name) });
        return navigation.navigate('TilePack', { packId: pack.id });
      }
      case 'overlayFile':
        return showOverlay(await importOverlayFiles(services, allFiles));
      case 'overlayPhoto':
        return showOverlay(await importOverlayPicture(services, file));
    }
  }

  const mutation = useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: async (kind: MapImportKind) => {
      const pickedFiles = await (kind === 'overlayPhoto'
        ? pickers.pickImages({ isMultiple: false })
        : pickers.pickFiles({ isMultiple: kind === 'overlayFile' }));
      try {
        if (pickedFiles[0]) await importFiles(kind, pickedFiles[0], pickedFiles);
      } finally {
        await Promise.all(pickedFiles.map(file => files.remove(file.path)));
      }
    },
  });

  return {
    importMap: mutation.mutate,
    isImporting: mutation.isPending,
    error: mutation.error,
    clearError: mutation.reset,
  };
}

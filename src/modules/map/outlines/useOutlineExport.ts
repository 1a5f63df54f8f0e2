import { useMutation } from '@tanstack/react-query';
import { strToU8 } from 'fflate';

import { createFileName } from '@/domain/fileNames';
import type { Outline, OutlineExportFormat } from '@/domain/geoFormats/types';
import { OUTLINE_MIME_TYPES, writeOutlines } from '@/domain/geoFormats/writeOutlines';
import { createTemporaryPath } from '@/modules/services';
import { usePorts } from '@/ports/PortsContext';

interface OutlineExport {
  format: OutlineExportFormat;
  name: string;
  outlines: Outline[];
}

/** Returns the function that writes outlines to a file and opens the share sheet. */
export function useOutlineExport(): (outlineExport: OutlineExport) => void {
  const ports = usePorts();
  return useMutation({
    mutationFn: async ({ format, name, outlines }: OutlineExport) => {
      const path = createTemporaryPath({ ports }, format);
      await ports.files.write(path, strToU8(writeOutlines(format, name, outlines)));
      await ports.shareSheet.sendFiles([
        { path, name: createFileName(name, format), mimeType: OUTLINE_MIME_TYPES[format] },
      ]);
    },
  }).mutate;
}

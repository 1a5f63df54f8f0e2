import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { useServices } from '@/modules/services';
import type { IncomingFile } from '@/ports/exchange';

import { importFile } from '../services/importFile';

export interface ImportFailure {
  fileName: string;
  error: unknown;
}

export interface FileImport {
  importFiles: (files: IncomingFile[], workFileId: string | null) => void;
  /** Null when no import is running. */
  progress: { current: number; total: number } | null;
  failures: ImportFailure[];
  /** Stops after the current file, or dismisses the failures. */
  close: () => void;
}

/** Imports files one at a time. A file that fails does not stop the others. */
export function useFileImport(): FileImport {
  const { t } = useTranslation('work');
  const services = useServices();
  const showToast = useToast();
  const [progress, setProgress] = useState<FileImport['progress']>(null);
  const [failures, setFailures] = useState<ImportFailure[]>([]);
  const isCancelled = useRef(false);

  const { mutate } = useMutation({
    scope: { id: 'fileImport' },
    mutationFn: async (request: { files: IncomingFile[]; workFileId: string | null }) => {
      isCancelled.current = false;
      let importedCount = 0;
      for (const [fileIndex, file] of request.files.entries()) {
        if (isCancelled.current) break;
        setProgress({ current: fileIndex + 1, total: request.files.length });
        try {
          await importFile(services, file, request.workFileId);
          importedCount++;
        } catch (error) {
          setFailures(current => [...current, { fileName: file.name, error }]);
        }
      }
      setProgress(null);
      if (importedCount > 0) showToast({ message: t('imports.added', { count: importedCount }) });
    },
  });

  return {
    importFiles: (files, workFileId) => mutate({ files, workFileId }),
    progress,
    failures,
    close: () => {
      isCancelled.current = true;
      setProgress(null);
      setFailures([]);
    },
  };
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorKind } from '@/domain/AppError';
import { usePorts } from '@/ports/PortsContext';
import type { PdfInfo } from '@contracts/documentWorker/coreOperations';
import type { PdfSource } from '@contracts/documentWorker/files';

export function isPasswordError(error: unknown): boolean {
  return hasErrorKind(error, 'pdfPasswordRequired') || hasErrorKind(error, 'pdfPasswordWrong');
}

export function usePdfInfo({ path, password }: PdfSource): UseQueryResult<PdfInfo> {
  const { documentWorker } = usePorts();
  return useQuery({
    queryKey: ['pdfInfo', path, password],
    queryFn: ({ signal }) => documentWorker.run('read-info', { path, password }, { signal }),
    staleTime: Infinity,
  });
}

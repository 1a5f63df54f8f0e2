import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi, createMediaStore } from '@/api';
import { usePorts } from '@/ports/PortsContext';
import { deleteSnapshot, listSnapshots, type SnapshotSummary } from '@contracts/api/backup';

import { BACKUP_QUERY_KEY } from './useBackupState';

export interface RemoteBackups {
  snapshots: SnapshotSummary[];
  usedBytes: number;
}

export function useRemoteBackups(uid: string): UseQueryResult<RemoteBackups> {
  const ports = usePorts();
  return useQuery({
    queryKey: [...BACKUP_QUERY_KEY, 'remote', uid],
    queryFn: async () => {
      const [{ snapshots }, { usedBytes }] = await Promise.all([
        callApi(ports, listSnapshots, {}),
        createMediaStore(ports).usage(),
      ]);
      return { snapshots, usedBytes };
    },
  });
}

export function useSnapshotDeletion(): UseMutationResult<unknown, Error, string> {
  const ports = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: snapshotId => callApi(ports, deleteSnapshot, { snapshotId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: BACKUP_QUERY_KEY }),
  });
}

import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePorts } from '@/ports/PortsContext';

import {
  BACKUP_STATE_KEY,
  type BackupState,
  readBackupState,
  updateBackupState,
} from '../services/backupState';

/** The prefix of the queries that a finished backup or a deleted snapshot makes stale. */
export const BACKUP_QUERY_KEY = ['backup'];

const STATE_QUERY_KEY = [...BACKUP_QUERY_KEY, BACKUP_STATE_KEY];

export function useBackupState(): UseQueryResult<BackupState> {
  const { keyValueStore } = usePorts();
  return useQuery({ queryKey: STATE_QUERY_KEY, queryFn: () => readBackupState(keyValueStore) });
}

export function useBackupStateUpdate(): UseMutationResult<void, Error, Partial<BackupState>> {
  const { keyValueStore } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: BACKUP_STATE_KEY },
    mutationFn: changes => updateBackupState(keyValueStore, changes),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: STATE_QUERY_KEY }),
  });
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { PermissionName, PermissionStatus } from '@/ports/permissions';
import { usePorts } from '@/ports/PortsContext';

export interface PermissionState {
  /** Undefined until the first check completes. Checked again on return from the settings app. */
  status: PermissionStatus | undefined;
  request: () => Promise<PermissionStatus>;
  openSettings: () => void;
}

export function usePermission(name: PermissionName): PermissionState {
  const { permissions } = usePorts();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: ['permission', name],
    queryFn: async ({ queryKey }) => {
      const checkedStatus = await permissions.getStatus(name);
      // Android reports a refused permission as requestable, and closing its prompt causes a check.
      // A screen that prompts while the status is requestable would otherwise prompt forever.
      const wasDenied = queryClient.getQueryData(queryKey) === 'denied';
      return checkedStatus === 'requestable' && wasDenied ? 'denied' : checkedStatus;
    },
    refetchOnWindowFocus: true,
  });
  const request = useCallback(async () => {
    const newStatus = await permissions.request(name);
    // A check that started before the prompt would overwrite its answer.
    await queryClient.cancelQueries({ queryKey: ['permission', name] });
    queryClient.setQueryData(['permission', name], newStatus);
    return newStatus;
  }, [name, permissions, queryClient]);
  return { status, request, openSettings: () => void permissions.openSettings() };
}

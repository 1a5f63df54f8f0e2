import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { Permissions, PermissionStatus } from '@/ports/permissions';
import { PortsContext } from '@/ports/PortsContext';
import type { Ports } from '@/ports/types';

import { usePermission } from '../usePermission';

/** Refuses the prompt, then returns the cached status after a check that reports `checkedStatus`. */
async function getStatusAfterRefusal(checkedStatus: PermissionStatus): Promise<unknown> {
  const getStatus = jest.fn<Promise<PermissionStatus>, []>().mockResolvedValue('requestable');
  const permissions: Permissions = {
    getStatus,
    request: async () => 'denied',
    openSettings: async () => undefined,
  };
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: 0 } } });
  const wrapper = ({ children }: { children: ReactNode }) => (
    <PortsContext value={{ permissions } as Ports}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </PortsContext>
  );
  const { result } = renderHook(() => usePermission('camera'), { wrapper });
  await waitFor(() => expect(result.current.status).toBe('requestable'));
  await act(() => result.current.request());
  await waitFor(() => expect(result.current.status).toBe('denied'));

  getStatus.mockResolvedValue(checkedStatus);
  await act(() => queryClient.refetchQueries());
  return queryClient.getQueryData(['permission', 'camera']);
}

describe('usePermission after a refusal', () => {
  it('stays denied when Android reports the permission as requestable again', async () => {
    expect(await getStatusAfterRefusal('requestable')).toBe('denied');
  });

  it('becomes granted when the user allows the permission in the settings', async () => {
    expect(await getStatusAfterRefusal('granted')).toBe('granted');
  });
});

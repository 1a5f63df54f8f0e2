import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/modules/services';

import { purgeExpiredTrash } from '../services/trash';

export function useTrashExpiry(): void {
  const services = useServices();
  const { mutate: purge } = useMutation({ mutationFn: () => purgeExpiredTrash(services) });
  useEffect(() => purge(), [purge]);
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/api';
import { usePorts } from '@/ports/PortsContext';
import { hasShareEnded, listShares, type ShareSummary } from '@contracts/api/shares';

import { readSentShares, type SentShare } from '../services/sentShareStore';

export const SHARE_LIST_KEY = 'shares';

/** Has no title or link key if another phone sent it. */
export type ListedShare = ShareSummary & Partial<SentShare>;

export interface ShareLists {
  active: ListedShare[];
  ended: ListedShare[];
  received: ShareSummary[];
}

export function useShareList(uid: string): UseQueryResult<ShareLists> {
  const ports = usePorts();
  return useQuery({
    queryKey: [SHARE_LIST_KEY, uid],
    queryFn: async () => {
      const { sent, received } = await callApi(ports, listShares, {});
      const localShares = await readSentShares(ports.keyValueStore);
      const shares = sent.map(share => ({
        ...share,
        ...localShares.find(({ shareId }) => shareId === share.id),
      }));
      return {
        active: shares.filter(({ status }) => !hasShareEnded(status)),
        ended: shares.filter(({ status }) => hasShareEnded(status)),
        received,
      };
    },
  });
}

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useServices } from '@/modules/services';

import { findGataIdentities, type GataFilter } from '../../services/gataQueries';

export interface GataSelection {
  /** Null outside selection mode. */
  selectedIds: Set<string> | null;
  begin: () => void;
  toggle: (gataId: string) => void;
  /** Adds every gata that matches the filter, also those not yet scrolled to. */
  selectMatches: () => void;
  end: () => void;
}

export function useGataSelection(filter: GataFilter): GataSelection {
  const { database } = useServices();
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);
  const end = (): void => setSelectedIds(null);
  useBackHandler(selectedIds !== null, end);
  const { mutate: selectMatches } = useMutation({
    mutationFn: () => findGataIdentities(database, filter),
    onSuccess: gatas =>
      setSelectedIds(current => new Set([...(current ?? []), ...gatas.map(gata => gata.id)])),
  });
  return {
    selectedIds,
    begin: () => setSelectedIds(new Set()),
    toggle: gataId =>
      setSelectedIds(current => {
        const newIds = new Set(current);
        if (!newIds.delete(gataId)) newIds.add(gataId);
        return newIds;
      }),
    selectMatches,
    end,
  };
}

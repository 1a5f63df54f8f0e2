import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { Item } from '@/database/schema/items';
import { useBackHandler } from '@/hooks/useBackHandler';

export interface ItemSelection {
  isActive: boolean;
  selectedItems: Item[];
  /** Undefined outside selection mode. */
  isSelected: (item: Item) => boolean | undefined;
  toggle: (item: Item) => void;
  /** Enters selection mode with exactly these items selected. */
  select: (items: Item[]) => void;
  end: () => void;
}

export function useItemSelection(listedItems: Item[]): ItemSelection {
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);
  const end = (): void => setSelectedIds(null);
  useBackHandler(useIsFocused() && selectedIds !== null, end);
  return {
    isActive: selectedIds !== null,
    selectedItems: listedItems.filter(item => selectedIds?.has(item.id)),
    isSelected: item => selectedIds?.has(item.id),
    toggle: item => {
      const newIds = new Set(selectedIds);
      if (!newIds.delete(item.id)) newIds.add(item.id);
      setSelectedIds(newIds);
    },
    select: items => setSelectedIds(new Set(items.map(item => item.id))),
    end,
  };
}

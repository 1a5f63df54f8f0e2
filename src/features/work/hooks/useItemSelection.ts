import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Item } from '@/database/schema/items';
import { useBackHandler } from '@/hooks/useBackHandler';
import { type ItemFilter, listItems } from '@/modules/items';
import { useServices } from '@/modules/services';

export interface ItemSelection {
  isActive: boolean;
  selectedItems: Item[];
  /** Undefined outside selection mode. */
  isSelected: (item: Item) => boolean | undefined;
  start: () => void;
  toggle: (item: Item) => void;
  /** Adds every item that matches the filter, also those that the list has not loaded. */
  selectAll: (filter: ItemFilter) => void;
  end: () => void;
}

export function useItemSelection(): ItemSelection {
  const { database } = useServices();
  const [itemsById, setItemsById] = useState<Map<string, Item> | null>(null);
  const end = (): void => setItemsById(null);
  useBackHandler(itemsById !== null, end);

  const { mutate: selectAll } = useMutation({
    mutationFn: (filter: ItemFilter) => listItems(database, filter),
    onSuccess: items =>
      setItemsById(
        current => current && new Map([...current, ...items.map(item => [item.id, item] as const)]),
      ),
  });

  return {
    isActive: itemsById !== null,
    selectedItems: [...(itemsById?.values() ?? [])],
    isSelected: item => itemsById?.has(item.id),
    start: () => setItemsById(current => current ?? new Map()),
    toggle: item => {
      const newItemsById = new Map(itemsById);
      if (!newItemsById.delete(item.id)) newItemsById.set(item.id, item);
      setItemsById(newItemsById);
    },
    selectAll,
    end,
  };
}

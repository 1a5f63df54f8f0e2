import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Item } from '@/database/schema/items';
import { type ItemFilter, useItems } from '@/modules/items';

const PAGE_SIZE = 90;

export interface PagedItems {
  query: UseQueryResult<Item[]>;
  loadMore: () => void;
}

export function usePagedItems(filter: ItemFilter): PagedItems {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useItems({ ...filter, limit });
  return {
    query,
    loadMore: () => {
      if (query.data?.length === limit) setLimit(limit * 2);
    },
  };
}

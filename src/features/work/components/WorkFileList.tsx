import { type ReactElement, useState } from 'react';

import { GroupedList } from '@/components/GroupedList';
import { useWorkFiles, WorkFileRow } from '@/modules/workFiles';

const PAGE_SIZE = 40;

interface WorkFileListProps {
  archived: boolean;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function WorkFileList({ archived, ...listProps }: WorkFileListProps): ReactElement {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useWorkFiles({ archived, limit });
  return (
    <GroupedList
      query={query}
      renderRow={workFile => <WorkFileRow workFile={workFile} />}
      onEndReached={() => query.data?.length === limit && setLimit(limit * 2)}
      {...listProps}
    />
  );
}

import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import { drafts } from '@/database/schema/user';
import { useDatabaseQuery, useServices } from '@/modules/services';

import {
  changeDraftPages,
  type DraftPage,
  type PagesChange,
  readScanDraft,
  type ScanDestination,
} from '../services/scanDraft';

export function useDraftPages(): UseQueryResult<DraftPage[]> {
  return useDatabaseQuery({
    key: ['scanDraftPages'],
    tables: [drafts],
    read: async services => (await readScanDraft(services))?.pages ?? [],
  });
}

export interface PageEditor {
  changePages(change: PagesChange): void;
  changePage(path: string, getChanges: (page: DraftPage) => Partial<DraftPage>): void;
}

/** Every change is stored at once. */
export function usePageEditor(destination: ScanDestination): PageEditor {
  const services = useServices();
  const { mutate: changePages } = useMutation({
    mutationFn: (change: PagesChange) => changeDraftPages(services, destination, change),
  });
  return {
    changePages,
    changePage: (path, getChanges) =>
      changePages(pages =>
        pages.map(page => (page.path === path ? { ...page, ...getChanges(page) } : page)),
      ),
  };
}

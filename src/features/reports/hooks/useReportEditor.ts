import { useMutation } from '@tanstack/react-query';

import type { Item } from '@/database/schema/items';
import { type AutosavedState, useAutosavedState } from '@/hooks/useAutosavedState';
import type { FormBinding } from '@/modules/forms/components';
import { prefillValues } from '@/modules/forms/prefill';
import { getSuggestedRows } from '@/modules/forms/workFileValues';
import { useServices } from '@/modules/services';
import { useWorkFile } from '@/modules/workFiles';

import type { Report, ReportContent } from '../reportContent';
import { readDrawingValues } from '../services/drawings';
import { saveReport } from '../services/reportRepository';
import { getFormSections, TEMPLATES } from '../templates';

export type AttachmentList = 'photoItemIds' | 'drawingItemIds' | 'enclosureItemIds';

export interface ReportEditor extends Pick<AutosavedState<ReportContent>, 'saveAndRun' | 'status'> {
  content: ReportContent;
  form: FormBinding;
  change: (changes: Partial<ReportContent>) => void;
  attach: (list: AttachmentList, itemIds: string[]) => void;
  detach: (list: AttachmentList, itemId: string) => void;
  /** Attaches a measurement or a family tree, and fills the empty fields that it knows. */
  attachDrawing: (item: Item) => void;
}

export function useReportEditor(report: Report): ReportEditor {
  const services = useServices();
  const {
    value: content,
    update,
    saveAndRun,
    status,
  } = useAutosavedState(report.content, latest =>
    saveReport(services, { ...report, content: latest }),
  );
  const { data: workFile } = useWorkFile(report.workFileId);

  const form: FormBinding = {
    values: content.values,
    workFileId: report.workFileId,
    documentLanguage: content.language,
    suggestedRows: getSuggestedRows(workFile, content.language),
    update: change => update(current => ({ ...current, values: change(current.values) })),
  };

  const attach: ReportEditor['attach'] = (list, itemIds) =>
    update(current => ({ ...current, [list]: [...new Set([...current[list], ...itemIds])] }));

  const { mutate: attachDrawing } = useMutation({
    mutationFn: (item: Item) => readDrawingValues(services.database, item, content.language),
    onSuccess: (known, item) => {
      attach('drawingItemIds', [item.id]);
      form.update(values =>
        prefillValues(getFormSections(TEMPLATES[content.templateId]), known, values),
      );
    },
  });

  return {
    content,
    form,
    status,
    saveAndRun,
    attach,
    attachDrawing,
    change: changes => update(current => ({ ...current, ...changes })),
    detach: (list, itemId) =>
      update(current => ({ ...current, [list]: current[list].filter(id => id !== itemId) })),
  };
}

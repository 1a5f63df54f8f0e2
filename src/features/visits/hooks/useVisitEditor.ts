import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type AutosavedState, useAutosavedState } from '@/hooks/useAutosavedState';
import type { FormBinding } from '@/modules/forms/components';
import { prefillValues } from '@/modules/forms/prefill';
import { getSuggestedRows, readWorkFileValues } from '@/modules/forms/workFileValues';
import { useServices } from '@/modules/services';
import { useSettings } from '@/modules/settings';
import type { Visit } from '@/modules/visits';
import { useWorkFile } from '@/modules/workFiles';

import { saveVisit } from '../services/visitService';
import { VISIT_SECTIONS } from '../visitForm';

export interface VisitEditor extends AutosavedState<Visit> {
  form: FormBinding;
  /** Files the visit, and fills its empty fields from that work file. */
  changeWorkFile: (workFileId: string | null) => void;
}

export function useVisitEditor(initialVisit: Visit): VisitEditor {
  const { t } = useTranslation('visits');
  const services = useServices();
  const language = useSettings().lang;
  const state = useAutosavedState(initialVisit, visit => saveVisit(services, visit, t('title')));
  const { values, workFileId } = state.value;
  const { data: workFile } = useWorkFile(workFileId);

  const { mutate: changeWorkFile } = useMutation({
    mutationFn: (newWorkFileId: string | null) =>
      readWorkFileValues(services.database, newWorkFileId),
    onSuccess: (known, newWorkFileId) =>
      state.update(visit => ({
        ...visit,
        workFileId: newWorkFileId,
        values: prefillValues(VISIT_SECTIONS, known, visit.values),
      })),
  });

  const form: FormBinding = {
    values,
    workFileId,
    documentLanguage: language,
    suggestedRows: getSuggestedRows(workFile, language),
    update: change => state.update(visit => ({ ...visit, values: change(visit.values) })),
  };
  return { ...state, form, changeWorkFile };
}

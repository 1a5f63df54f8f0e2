import { useState } from 'react';

import { useVillageNames } from '@/modules/villages';
import { useWorkFile } from '@/modules/workFiles';

import type { StampSubject } from '../services/stampText';

/** Where the next photo is saved, and what its stamp says that it shows. */
export interface CaptureTarget {
  workFileId: string | null;
  visitId: string | null;
  subject: StampSubject;
  /** The work file's gata numbers. */
  suggestedGatas: string[];
  selectWorkFile: (workFileId: string | null) => void;
  setSubject: (subject: StampSubject) => void;
}

export function useCaptureTarget(params?: {
  workFileId?: string;
  visitId?: string;
}): CaptureTarget {
  const [workFileId, setWorkFileId] = useState(params?.workFileId ?? null);
  const [chosenSubject, setChosenSubject] = useState<StampSubject | null>(null);
  const workFileQuery = useWorkFile(workFileId);
  const workFile = workFileQuery.data;
  const lastVillage = useVillageNames().data?.[0] ?? null;
  const defaultVillage = workFileQuery.isPending ? null : (workFile?.village ?? lastVillage);

  return {
    workFileId,
    visitId: params?.visitId ?? null,
    subject: chosenSubject ?? { village: defaultVillage, gata: '' },
    suggestedGatas: [...new Set(workFile?.gatas.map(entry => entry.gata))].filter(Boolean),
    selectWorkFile: newWorkFileId => {
      setWorkFileId(newWorkFileId);
      if (newWorkFileId !== workFileId) setChosenSubject(null);
    },
    setSubject: setChosenSubject,
  };
}

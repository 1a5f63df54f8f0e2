import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { deleteDraft } from '@/modules/drafts';
import { saveMeasurement } from '@/modules/measurements';
import { useServices } from '@/modules/services';
import { attachItemsToVisit } from '@/modules/visits';

import type { SaveTarget } from '../components/SaveSheet';
import { hasUnsavedWork } from '../services/measureDraft';
import { useDraftKeptToast } from './useDraftKeptToast';
import type { MeasureSession } from './useMeasureSession';

export interface SaveRequest extends SaveTarget {
  opensPartition: boolean;
}

/** Saves and leaves the screen. Leaving without saving says that the draft is kept. */
export function useFinishMeasuring({ start, editor: { plot, visitId }, bighaM2 }: MeasureSession): {
  save: (request: SaveRequest) => void;
  isSaving: boolean;
} {
  const { t } = useTranslation(['measure', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const markSaved = useDraftKeptToast(() => hasUnsavedWork(start, plot), t('draft.kept'));

  const { mutate, isPending } = useMutation({
    mutationFn: ({ title, workFileId }: SaveRequest) => {
      const input = { itemId: start.saved?.itemId, title, workFileId, plot, bighaM2 };
      return saveMeasurement(services, input, async (transaction, item) => {
        await deleteDraft(transaction, start.draftId);
        if (visitId) await attachItemsToVisit(services, visitId, [item.id], transaction);
      });
    },
    onSuccess: (itemId, { opensPartition }) => {
      markSaved();
      showToast({ message: t('common:saved') });
      if (start.saved || start.visitId) navigation.goBack();
      else navigation.dispatch(StackActions.replace('Measurement', { itemId }));
      if (opensPartition) navigation.navigate('Partition', { itemId });
    },
  });

  return { save: mutate, isSaving: isPending };
}

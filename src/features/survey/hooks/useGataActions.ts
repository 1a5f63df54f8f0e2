import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { SurveyGata } from '@/database/schema/survey';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/modules/services';

import { failGata, isFrozen, resolveGata, setGatasDeleted } from '../engine';
import { createCountOptions } from '../services/describeGata';

export interface GataActions {
  /** Asks first. */
  markDone: (gata: SurveyGata) => void;
  /** Asks first if the gata is, or may be, locked. */
  requeue: (gata: SurveyGata) => void;
  skip: (gata: SurveyGata) => void;
  /** Offers Undo. */
  remove: (gataIds: string[]) => void;
}

/** The user's manual changes to gatas. `onChanged` follows each one that was carried out. */
export function useGataActions(onChanged: () => void): GataActions {
  const { t } = useTranslation(['survey', 'common']);
  const services = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const { mutate: run } = useMutation({ mutationFn: (action: () => Promise<unknown>) => action() });

  const resolve = async (gata: SurveyGata, isLocked: boolean): Promise<void> => {
    const wording = isLocked ? 'doneByHand' : 'requeue';
    const isConfirmed =
      (!isLocked && !isFrozen(gata)) ||
      (await confirm({
        title: t(`gata.${wording}Title`, { no: gata.no }),
        message: t(`gata.${wording}Message`),
        confirmLabel: t(isLocked ? 'run.isLocked' : 'run.isNotLocked'),
      }));
    if (!isConfirmed) return;
    await resolveGata(services, gata.id, isLocked);
    onChanged();
  };

  const remove = async (gataIds: string[]): Promise<void> => {
    const deletedIds = await setGatasDeleted(services, gataIds, true);
    const restore = (): void => run(() => setGatasDeleted(services, deletedIds, false));
    const lockedNote = deletedIds.length < gataIds.length ? ` ${t('list.lockedStay')}` : '';
    showToast({
      message: t('list.deleted', createCountOptions(deletedIds.length)) + lockedNote,
      action: deletedIds.length > 0 ? { label: t('common:undo'), onPress: restore } : undefined,
    });
    onChanged();
  };

  return {
    markDone: gata => run(() => resolve(gata, true)),
    requeue: gata => run(() => resolve(gata, false)),
    skip: gata => run(() => failGata(services, gata.id, { kind: 'skipped' }).then(onChanged)),
    remove: gataIds => run(() => remove(gataIds)),
  };
}

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';

/** Returns a function that asks, deletes and goes back. The space is freed at once, so it has no Undo. */
export function useDeleteMap(name: string, deleteMap: () => Promise<void>): () => void {
  const { t } = useTranslation(['maps', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { mutate } = useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirm({
        title: t('deletion.title', { name }),
        message: t('deletion.message'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      navigation.goBack();
      await deleteMap();
      showToast({ message: t('deletion.done') });
    },
  });
  return () => mutate();
}

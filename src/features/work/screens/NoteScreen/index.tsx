import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Banner, Button, Screen, TextField } from '@/components/ui';
import type { Item } from '@/database/schema/items';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { readItem, useItemActions } from '@/modules/items';
import { useDatabaseQuery } from '@/modules/services';
import { WorkFileField } from '@/modules/workFiles';
import type { ScreenProps } from '@/navigation/types';
import { usePorts } from '@/ports/PortsContext';

import { useNoteEditor } from '../../hooks/useNoteEditor';

export function NoteScreen({ navigation, route }: ScreenProps<'Note'>): ReactElement {
  const { t } = useTranslation('work');
  const { itemId, workFileId = null } = route.params ?? {};
  const query = useDatabaseQuery({
    key: ['note', itemId],
    tables: [],
    read: async ({ database }) => (itemId ? readItem(database, itemId) : null),
  });
  return (
    <QueryScreen query={query} title={t('note.title')} onBack={navigation.goBack}>
      {savedNote => <NoteEditor key={itemId} savedNote={savedNote} workFileId={workFileId} />}
    </QueryScreen>
  );
}

function NoteEditor({
  savedNote,
  workFileId,
}: {
  savedNote: Item | null;
  workFileId: string | null;
}): ReactElement {
  const { t } = useTranslation(['work', 'shares', 'common']);
  const navigation = useNavigation();
  const { shareSheet } = usePorts();
  const { deleteItems } = useItemActions();
  const { values, changeValues, saveStatus, flush } = useNoteEditor(savedNote, workFileId);
  const hasSaveFailed = saveStatus === 'error';
  const releaseGuard = useDiscardGuard(hasSaveFailed);
  const send = useMutation({ mutationFn: () => shareSheet.sendText(values.body) });
  const share = useMutation({
    mutationFn: flush,
    onSuccess: itemId => itemId && navigation.navigate('ShareCreate', { itemIds: [itemId] }),
  });
  const finish = useMutation({
    mutationFn: async ({ isDeleting }: { isDeleting: boolean }) => {
      const itemId = await flush();
      if (isDeleting && itemId) deleteItems([itemId]);
      releaseGuard();
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('note.title')}
      onBack={navigation.goBack}
      actions={[
        {
          icon: Send,
          label: t('common:send'),
          isDisabled: values.body.trim() === '',
          onPress: () => send.mutate(),
        },
        {
          icon: Share2,
          label: t('shares:action'),
          isDisabled: values.body.trim() === '',
          onPress: () => share.mutate(),
        },
        {
          icon: Trash,
          label: t('common:delete'),
          onPress: () => finish.mutate({ isDeleting: true }),
        },
      ]}
      footer={
        <Button
          label={t('common:done')}
          isBusy={finish.isPending}
          onPress={() => finish.mutate({ isDeleting: false })}
        />
      }
    >
      {hasSaveFailed && <Banner tone="danger" message={t('note.notSaved')} />}
      <WorkFileField value={values.workFileId} onChange={id => changeValues({ workFileId: id })} />
      <TextField
        multiline
        isTall
        autoFocus={!savedNote}
        label={t('note.bodyLabel')}
        placeholder={t('note.placeholder')}
        value={values.body}
        onChangeText={body => changeValues({ body })}
      />
    </Screen>
  );
}

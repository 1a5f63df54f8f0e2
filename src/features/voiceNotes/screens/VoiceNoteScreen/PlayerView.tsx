import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Button, Card, Row, Screen, TextField } from '@/components/ui';
import type { Item } from '@/database/schema/items';
import { useAutosave } from '@/hooks/useAutosave';
import { formatDateTime } from '@/i18n/dates';
import { updateItem, useItem, useItemActions } from '@/modules/items';
import { useServices } from '@/modules/services';

import { PlayerCard } from '../../components/PlayerCard';

export function PlayerView({
  itemId,
  onBack,
}: {
  itemId: string;
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation(['voiceNotes', 'common']);
  const { sendItems, deleteItems } = useItemActions();
  const query = useItem(itemId);

  const handleDelete = (): void => {
    deleteItems([itemId]);
    onBack();
  };

  return (
    <QueryScreen query={query} title={t('title')} onBack={onBack}>
      {item => (
        <Screen
          title={t('title')}
          subtitle={formatDateTime(item.createdAt)}
          onBack={onBack}
          actions={[{ icon: Trash, label: t('common:delete'), onPress: handleDelete }]}
          footer={
            <Row>
              <Button
                isFlexible
                variant="secondary"
                icon={Send}
                label={t('common:send')}
                onPress={() => sendItems([item])}
              />
              <Button isFlexible label={t('common:done')} onPress={onBack} />
            </Row>
          }
        >
          <PlayerCard item={item} />
          <Card>
            <TitleField item={item} />
          </Card>
        </Screen>
      )}
    </QueryScreen>
  );
}

function TitleField({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('voiceNotes');
  const services = useServices();
  const [title, setTitle] = useState(item.title);
  const autosave = useAutosave((text: string) =>
    updateItem(services, item.id, { title: text.trim() || t('title') }),
  );

  const handleChange = (text: string): void => {
    setTitle(text);
    autosave.schedule(text);
  };

  return (
    <TextField label={t('name')} hint={t('nameHint')} value={title} onChangeText={handleChange} />
  );
}

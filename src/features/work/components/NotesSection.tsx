import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Row, StateView } from '@/components/ui';
import { ITEM_ICONS } from '@/modules/items';
import { useCanRecord } from '@/modules/voiceNotes';

import { useItemSelection } from '../hooks/useItemSelection';
import { usePagedItems } from '../hooks/usePagedItems';
import { ITEM_FILTERS } from '../services/itemListRows';
import { ItemList } from './ItemList';
import { SelectionActions } from './SelectionActions';

/** The notes and voice notes of every work file. */
export function NotesSection(): ReactElement {
  const { t } = useTranslation(['work', 'common']);
  const navigation = useNavigation();
  const canRecord = useCanRecord();
  const pagedItems = usePagedItems({ kinds: ITEM_FILTERS.notes });
  const selection = useItemSelection();
  return (
    <>
      <ItemList
        pagedItems={pagedItems}
        selection={selection}
        emptyState={
          <StateView
            icon={ITEM_ICONS.note}
            title={t('note.emptyTitle')}
            message={t('note.emptyMessage')}
          />
        }
      />
      <ActionBar>
        {selection.isActive ? (
          <>
            <SelectionActions selection={selection} />
            <Button variant="text" label={t('common:cancel')} onPress={selection.end} />
          </>
        ) : (
          <Row>
            {canRecord && (
              <Button
                isFlexible
                variant="secondary"
                icon={ITEM_ICONS.voice}
                label={t('add.voice')}
                onPress={() => navigation.navigate('VoiceNote')}
              />
            )}
            <Button
              isFlexible
              icon={Plus}
              label={t('note.new')}
              onPress={() => navigation.navigate('Note')}
            />
          </Row>
        )}
      </ActionBar>
    </>
  );
}

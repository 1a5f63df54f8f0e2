import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, Sheet, Text, TextField } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { MAX_TITLE_LENGTH, WorkFileField } from '@/modules/workFiles';

import type { RecordDestination, RecordSaving } from './useRecordSaving';

interface SaveRecordSheetProps {
  saving: RecordSaving;
  defaults: RecordDestination;
}

export function SaveRecordSheet({ saving, defaults }: SaveRecordSheetProps): ReactElement {
  const { t } = useTranslation('records');
  return (
    <Sheet
      isVisible={saving.isSheetOpen}
      isPersistent={saving.isSaving}
      title={t(saving.download ? 'save.downloadTitle' : 'save.action')}
      onClose={saving.closeSheet}
    >
      <SaveRecordForm saving={saving} defaults={defaults} />
    </Sheet>
  );
}

function SaveRecordForm({ saving, defaults }: SaveRecordSheetProps): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const getErrorMessage = useErrorMessage();
  const [title, setTitle] = useState(defaults.title);
  const [workFileId, setWorkFileId] = useState(defaults.workFileId);
  return (
    <Column gap="md">
      <TextField
        label={t('save.name')}
        value={title}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={setTitle}
      />
      <WorkFileField value={workFileId} onChange={setWorkFileId} />
      <Text variant="caption" color="textSecondary">
        {t(saving.download ? 'save.downloadHint' : 'save.captureHint')}
      </Text>
      {saving.saveError && <Banner tone="danger" message={getErrorMessage(saving.saveError)} />}
      <Button
        label={t('common:save')}
        isBusy={saving.isSaving}
        onPress={() => saving.save({ title: title.trim() || defaults.title, workFileId })}
      />
    </Column>
  );
}

import { useMutation } from '@tanstack/react-query';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Screen, TextField } from '@/components/ui';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

import { useJobCreation } from '../../hooks/useJobCreation';
import { createCountOptions, formatAddition } from '../../services/describeGata';
import type { GataList } from '../../services/gataList/types';
import { addGatas, countListedGatas } from '../../services/listEdits';
import { ListPreview } from './ListPreview';
import { useListImport } from './useListImport';

export function SurveyImportScreen({
  navigation,
  route,
}: ScreenProps<'SurveyImport'>): ReactElement {
  const { passKind, jobId, source } = route.params;
  const { t } = useTranslation('survey');
  const services = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const createJob = useJobCreation(passKind);
  const listImport = useListImport(source);
  const { text, list } = listImport;
  const releaseGuard = useDiscardGuard(text.trim() !== '');
  useBackHandler(list !== null, listImport.showEditor);

  const submission = useMutation({
    mutationFn: async (parsedList: GataList) => {
      const { columns } = parsedList;
      const id = jobId ?? (await createJob({ title: listImport.title.trim(), columns })).id;
      const counts = await addGatas(services, id, parsedList);
      releaseGuard();
      if (!jobId) return navigation.replace('SurveyJob', { jobId: id });
      showToast({ message: formatAddition(t, counts) });
      navigation.goBack();
    },
  });

  const header = {
    title: t(jobId ? 'sources.add' : 'jobs.new'),
    subtitle: t(`kinds.${passKind}.title`),
  };
  if (list) {
    const gataCount = countListedGatas(list.rows);
    const footer = (
      <>
        {gataCount > 0 && (
          <Button
            label={t('import.submit', createCountOptions(gataCount))}
            isBusy={submission.isPending}
            onPress={() => submission.mutate(list)}
          />
        )}
        {list.errors.length > 0 && (
          <Button
            variant={gataCount > 0 ? 'text' : 'primary'}
            label={t(listImport.isEditable ? 'import.correct' : 'import.startAgain')}
            onPress={listImport.showEditor}
          />
        )}
      </>
    );
    return (
      <Screen key="preview" {...header} onBack={listImport.showEditor} footer={footer}>
        <ListPreview passKind={passKind} list={list} listImport={listImport} hasTitle={!jobId} />
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('import.check')}
          isDisabled={text.trim() === ''}
          onPress={listImport.showPreview}
        />
      }
    >
      {listImport.fileError && (
        <Banner
          tone="danger"
          title={t('import.unreadable')}
          message={getErrorMessage(listImport.fileError)}
        />
      )}
      <TextField
        multiline
        isTall={text !== ''}
        label={t('import.text')}
        hint={t('import.textHint')}
        placeholder={t(`kinds.${passKind}.example`)}
        autoCorrect={false}
        autoCapitalize="none"
        value={text}
        onChangeText={listImport.setText}
      />
      {text === '' && (
        <Button
          variant="secondary"
          icon={ClipboardPaste}
          label={t('import.pasteClipboard')}
          onPress={listImport.pasteClipboard}
        />
      )}
      {(text === '' || source === 'file') && (
        <Button
          variant="secondary"
          icon={FileSpreadsheet}
          label={t('sources.file')}
          isBusy={listImport.isReadingFile}
          onPress={listImport.pickFile}
        />
      )}
    </Screen>
  );
}

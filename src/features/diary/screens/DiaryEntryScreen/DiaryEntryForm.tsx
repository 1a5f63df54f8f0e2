import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { min } from 'date-fns/min';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/DateTimeField';
import { Banner, Button, Card, ChipGroup, Screen } from '@/components/ui';
import { formatDayKey, parseDayKey } from '@/domain/dates/dayKey';
import { useAutosavedState } from '@/hooks/useAutosavedState';
import { useToast } from '@/hooks/useToast';
import { DIARY_FORMATS, FORMAT_IDS } from '@/modules/diary/diaryFormats';
import { deleteDiaryEntry, type DiaryEntry, saveDiaryEntry } from '@/modules/diary/diaryService';
import { type FormBinding, FormSection, SaveFailureBanner } from '@/modules/forms/components';
import { useServices } from '@/modules/services';
import { useSettings } from '@/modules/settings';

import { addActivity, type DayActivity, listMissingLines } from '../../services/dayActivity';

interface DiaryEntryFormProps {
  initialEntry: DiaryEntry;
  activity: DayActivity;
  onChangeDay: (day: string) => void;
}

export function DiaryEntryForm({
  initialEntry,
  activity,
  onChangeDay,
}: DiaryEntryFormProps): ReactElement {
  const { t } = useTranslation(['diary', 'forms', 'common']);
  const { lang } = useSettings();
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const {
    value: entry,
    update,
    saveAndRun,
    status,
  } = useAutosavedState(initialEntry, latest => saveDiaryEntry(services, latest));

  const restore = useMutation({ mutationFn: () => saveDiaryEntry(services, entry) });
  const removal = useMutation({
    mutationFn: () => deleteDiaryEntry(services, entry.day),
    onSuccess: () => {
      showToast({
        message: t('deleted'),
        action: { label: t('common:undo'), onPress: () => restore.mutate() },
      });
      navigation.goBack();
    },
  });

  const form: FormBinding = {
    values: entry.values,
    workFileId: null,
    documentLanguage: lang,
    update: change => update(current => ({ ...current, values: change(current.values) })),
  };
  const missingLines =
    entry.formatId === 'leave' ? [] : listMissingLines(entry.values.fields, activity);
  const addMissingLines = (): void =>
    form.update(values => ({ ...values, fields: addActivity(values.fields, activity) }));

  return (
    <Screen
      title={t('title')}
      subtitle={t(`forms:saveStatus.${status}`)}
      onBack={navigation.goBack}
      actions={[
        { icon: Trash, label: t('delete'), onPress: () => saveAndRun(() => removal.mutate()) },
      ]}
      footer={
        <>
          <SaveFailureBanner status={status} saveAndRun={saveAndRun} />
          <Button
            icon={Check}
            label={t('common:done')}
            onPress={() => saveAndRun(() => navigation.goBack())}
          />
        </>
      }
    >
      <Card>
        <DateTimeField
          label={t('date')}
          hint={t('dateHint')}
          value={parseDayKey(entry.day)}
          onChange={date => onChangeDay(formatDayKey(min([date, services.ports.clock.now()])))}
        />
      </Card>
      <ChipGroup
        options={FORMAT_IDS.map(formatId => ({
          value: formatId,
          label: DIARY_FORMATS[formatId].title[lang],
        }))}
        value={entry.formatId}
        onChange={formatId => update(current => ({ ...current, formatId }))}
      />
      <FormSection section={DIARY_FORMATS[entry.formatId]} form={form} />
      {missingLines.length > 0 && (
        <Banner
          title={t('activity.missing')}
          message={missingLines.join('\n')}
          action={{ label: t('activity.add'), onPress: addMissingLines }}
        />
      )}
    </Screen>
  );
}

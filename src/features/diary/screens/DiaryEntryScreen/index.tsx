import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { formatDayKey } from '@/domain/dates/dayKey';
import { type DiaryEntry, listDiaryEntries } from '@/modules/diary/diaryService';
import { useDatabaseQuery } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

import { addActivity, readDayActivity } from '../../services/dayActivity';
import { DiaryEntryForm } from './DiaryEntryForm';

export function DiaryEntryScreen({ navigation, route }: ScreenProps<'DiaryEntry'>): ReactElement {
  const { t } = useTranslation('diary');
  // Read once: from then on the form holds the entry, also past midnight.
  const query = useDatabaseQuery({
    key: ['diaryEntry', route.key, route.params?.day],
    tables: [],
    read: async ({ database, ports }) => {
      const day = route.params?.day ?? formatDayKey(ports.clock.now());
      const activity = await readDayActivity(database, t, day);
      const newEntry: DiaryEntry = {
        day,
        formatId: 'general',
        values: { fields: addActivity({}, activity), tables: {} },
      };
      const [initialEntry = newEntry] = await listDiaryEntries(database, day, day);
      return { initialEntry, activity };
    },
  });
  return (
    <QueryScreen query={query} title={t('title')} onBack={navigation.goBack}>
      {data => (
        <DiaryEntryForm
          key={data.initialEntry.day}
          {...data}
          onChangeDay={day => navigation.setParams({ day })}
        />
      )}
    </QueryScreen>
  );
}

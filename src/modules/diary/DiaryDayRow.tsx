import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Text } from '@/components/ui';
import { parseDayKey } from '@/domain/dates/dayKey';
import { formatWeekday } from '@/i18n/dates';
import { useSettings } from '@/modules/settings';
import { createStyleHook, MIN_TOUCH_SIZE, radii } from '@/theme';

import { describeEntry } from './diaryDocument';
import type { DiaryEntry } from './diaryService';

/** `entry` is undefined for a day that has a visit but no entry. */
export function DiaryDayRow({
  day,
  entry,
}: {
  day: string;
  entry: DiaryEntry | undefined;
}): ReactElement {
  const { t } = useTranslation('diary');
  const { t: commonT } = useTranslation();
  const { lang } = useSettings();
  const styles = useStyles();
  const navigation = useNavigation();
  const date = parseDayKey(day);
  const description = entry && describeEntry(entry, lang);

  return (
    <ListRow
      leading={
        <View style={[styles.date, !entry && styles.unwrittenDate]}>
          <Text variant="heading" color={entry ? 'primary' : 'warning'}>
            {date.getDate()}
          </Text>
        </View>
      }
      title={[formatWeekday(commonT, date), description?.villages].filter(Boolean).join(' · ')}
      subtitle={description ? description.work : t('unwritten')}
      onPress={() => navigation.navigate('DiaryEntry', { day })}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  date: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  unwrittenDate: { backgroundColor: colors.warningTint },
}));

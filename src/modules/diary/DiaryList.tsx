import { useNavigation } from '@react-navigation/native';
import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryView } from '@/components/QueryView';
import {
  ActionBar,
  ActionSheet,
  Button,
  Column,
  IconButton,
  Row,
  RowGroup,
  StateView,
  Text,
} from '@/components/ui';
import { diaryEntries, visits } from '@/database/schema/fieldwork';
import { items } from '@/database/schema/items';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useToday';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { useDatabaseQuery } from '@/modules/services';
import { spacing } from '@/theme';

import { DiaryDayRow } from './DiaryDayRow';
import { formatMonth } from './diaryDocument';
import { type DiaryMonth, readDiaryMonth } from './diaryService';
import { useMonthlyPdf } from './useMonthlyPdf';

/** One month of the diary, newest day first. It fills the Work tab. */
export function DiaryList(): ReactElement {
  const { t } = useTranslation('diary');
  const { t: commonT } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [month, setMonth] = useState(today);
  const query = useDatabaseQuery({
    key: ['diaryMonth', month],
    tables: [diaryEntries, visits, items],
    read: ({ database }) => readDiaryMonth(database, month),
  });

  return (
    <Column isFlexible>
      <ScrollView contentContainerStyle={styles.content}>
        <Row>
          <IconButton
            icon={ChevronLeft}
            label={t('previousMonth')}
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <Column isFlexible>
            <Text role="heading" variant="heading" align="center">
              {formatMonth(commonT, month)}
            </Text>
          </Column>
          <IconButton
            icon={ChevronRight}
            label={t('nextMonth')}
            isDisabled={isSameMonth(month, today)}
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </Row>
        <QueryView query={query}>
          {diaryMonth => <MonthDays month={month} {...diaryMonth} />}
        </QueryView>
      </ScrollView>
      <ActionBar>
        <Button
          icon={NotebookPen}
          label={t('writeToday')}
          onPress={() => navigation.navigate('DiaryEntry')}
        />
      </ActionBar>
    </Column>
  );
}

function MonthDays({ month, entries, unwrittenDays }: DiaryMonth & { month: Date }): ReactElement {
  const { t } = useTranslation(['diary', 'forms']);
  const languageSheet = useDisclosure();
  const pdf = useMonthlyPdf(month);
  const days = [...entries.map(entry => entry.day), ...unwrittenDays].sort().reverse();
  if (days.length === 0)
    return <StateView icon={NotebookPen} title={t('empty.title')} message={t('empty.message')} />;

  return (
    <>
      {entries.length > 0 && (
        <Button
          variant="secondary"
          icon={FileText}
          label={t('monthlyPdf')}
          isBusy={pdf.isBusy}
          onPress={languageSheet.open}
        />
      )}
      <RowGroup>
        {days.map(day => (
          <DiaryDayRow key={day} day={day} entry={entries.find(entry => entry.day === day)} />
        ))}
      </RowGroup>
      <ActionSheet
        isVisible={languageSheet.isOpen}
        title={t('forms:documentLanguage')}
        onClose={languageSheet.close}
        actions={LANGUAGES.map(language => ({
          icon: FileText,
          label: LANGUAGE_NAMES[language],
          onPress: () => pdf.open(language),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});

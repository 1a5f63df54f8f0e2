import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useToday } from '@/hooks/useToday';

import { useExportHistory } from './exportHistory';

const REMINDER_INTERVAL_DAYS = 30;

/** Shown once the user's work has gone 30 days with no copy outside the app. */
export function ExportReminder(): ReactElement | null {
  const { t } = useTranslation('archive');
  const navigation = useNavigation();
  const today = useToday();
  const { data: history } = useExportHistory();
  if (!history?.firstWorkAt) return null;
  const dayCount = differenceInCalendarDays(today, history.lastExportAt ?? history.firstWorkAt);
  if (dayCount < REMINDER_INTERVAL_DAYS) return null;
  return (
    <Banner
      tone="warning"
      icon={HardDriveDownload}
      title={history.lastExportAt ? t('reminder.titleOld', { dayCount }) : t('reminder.titleNone')}
      message={t('reminder.message')}
      action={{ label: t('export.start'), onPress: () => navigation.navigate('DataExport') }}
    />
  );
}

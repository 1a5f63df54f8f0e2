import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, TileGrid } from '@/components/ui';
import { getCropSeason, getFasliYear } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';
import { formatDayAndMonth, formatWeekday } from '@/i18n/dates';
import { ExportReminder } from '@/modules/archive/ExportReminder';
import { DailyUses } from '@/modules/entitlements/DailyUses';
import { RecognitionBanner } from '@/modules/recognition/RecognitionBanner';
import { TodayList } from '@/modules/reminders/TodayList';
import { useRouteTile } from '@/modules/toolTiles';

import { MeasureCard } from '../../components/MeasureCard';
import { RecentFiles } from '../../components/RecentFiles';
import { UnfinishedWork } from '../../components/UnfinishedWork';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['common', 'home', 'records']);
  const { navigate } = useNavigation();
  const createRouteTile = useRouteTile();
  const today = useToday();
  const fasliYear = t('home:fasliYear', { year: getFasliYear(today) });
  const quickActions = [
    createRouteTile('GpsCamera'),
    createRouteTile('Scanner'),
    {
      icon: ScrollText,
      label: t('records:kinds.khatauni.title'),
      onPress: () => navigate('LandRecord', { kind: 'khatauni' }),
    },
    createRouteTile('FieldVisit'),
  ];
  return (
    <Screen
      title={`${formatWeekday(t, today)}, ${formatDayAndMonth(t, today)}`}
      subtitle={`${fasliYear} · ${t(`home:seasons.${getCropSeason(today)}`)}`}
      actions={[{ icon: Search, label: t('search'), onPress: () => navigate('Search') }]}
    >
      <MeasureCard onPress={() => navigate('Measure')} />
      <TileGrid tiles={quickActions} />
      <RecognitionBanner />
      <UnfinishedWork />
      <TodayList />
      <ExportReminder />
      <RecentFiles />
      <DailyUses />
    </Screen>
  );
}

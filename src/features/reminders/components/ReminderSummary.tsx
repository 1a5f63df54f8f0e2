import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Folder from 'lucide-react-native/icons/folder';
import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, ListRow, Row, RowGroup, Text } from '@/components/ui';
import type { Reminder } from '@/database/schema/reminders';
import { useToday } from '@/hooks/useToday';
import { formatDate, formatRelativeDay, formatTime, formatWeekday } from '@/i18n/dates';
import { DeliveryNotice, getAgendaStatus } from '@/modules/reminders';
import { useWorkFile } from '@/modules/workFiles';
import { usePorts } from '@/ports/PortsContext';

import { listFireTimes } from '../services/notificationPlan';

export function ReminderSummary({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation(['reminders', 'work']);
  const { t: tCommon } = useTranslation();
  const navigation = useNavigation();
  const { clock } = usePorts();
  const today = useToday();
  const { title, dueAt, doneAt, court, caseRef, workFileId } = reminder;
  const workFile = useWorkFile(workFileId).data;

  const formatDay = (date: Date): string => formatRelativeDay(tCommon, date, today);
  const fireTimes = doneAt ? [] : listFireTimes(reminder).filter(time => time > clock.now());
  const hasDetails = Boolean(court || caseRef || workFile || fireTimes.length > 0);

  return (
    <>
      <Card>
        <Text variant="heading">{title}</Text>
        <Text variant="figure" color="primary">
          {`${formatDay(dueAt)}, ${formatTime(dueAt)}`}
        </Text>
        <Row isWrapping>
          <Text variant="detail" color="textSecondary">
            {`${formatWeekday(tCommon, dueAt)} · ${formatDate(dueAt)}`}
          </Text>
          <StateBadge reminder={reminder} today={today} />
        </Row>
      </Card>
      {fireTimes.length > 0 && <DeliveryNotice />}
      {hasDetails && (
        <RowGroup>
          {court && <ListRow icon={Landmark} title={court} subtitle={t('form.court')} />}
          {caseRef && <ListRow icon={Hash} title={caseRef} subtitle={t('form.caseRef')} />}
          {fireTimes.length > 0 && (
            <ListRow
              icon={Bell}
              title={fireTimes.map(time => `${formatDay(time)}, ${formatTime(time)}`).join('\n')}
              subtitle={t('notifyAt')}
            />
          )}
          {workFile && (
            <ListRow
              icon={Folder}
              title={workFile.title}
              subtitle={t('work:file.label')}
              onPress={() => navigation.navigate('WorkFile', { workFileId: workFile.id })}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

function StateBadge({ reminder, today }: { reminder: Reminder; today: Date }): ReactElement | null {
  const { t } = useTranslation('reminders');
  if (reminder.doneAt)
    return <Badge label={t('finishedOn', { date: formatDate(reminder.doneAt) })} />;
  if (reminder.dueAt >= today) return null;
  return <Badge {...getAgendaStatus(t, { ...reminder, isDone: false }, today)} />;
}

import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Gavel from 'lucide-react-native/icons/gavel';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Screen } from '@/components/ui';
import { inferCourt } from '@/domain/portals/courtCases';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useReminderActions } from '@/modules/reminders';
import type { ScreenProps } from '@/navigation/types';

import { HearingHistory } from '../../components/HearingHistory';
import { NextDateSheet } from '../../components/NextDateSheet';
import { ReminderSummary } from '../../components/ReminderSummary';
import type { ReminderWithSeries } from '../../hooks/useReminder';

type ReminderDetailsProps = ReminderWithSeries & Pick<ScreenProps<'Reminder'>, 'navigation'>;

export function ReminderDetails({
  reminder,
  series,
  navigation,
}: ReminderDetailsProps): ReactElement {
  const { t } = useTranslation(['reminders', 'common', 'records']);
  const { finishReminder, reopenReminder, deleteReminder } = useReminderActions();
  const nextDateSheet = useDisclosure();
  const { id, kind, doneAt, caseRef, court, workFileId } = reminder;
  const canCarryForward = kind === 'hearing' && series[0]?.id === id;

  const actions = [
    {
      icon: Pencil,
      label: t('common:edit'),
      onPress: () => navigation.navigate('EditReminder', { reminderId: id }),
    },
    {
      icon: Trash,
      label: t('common:delete'),
      onPress: () => {
        deleteReminder(id);
        navigation.goBack();
      },
    },
  ];
  const footer = (
    <Row>
      <Button
        label={t(doneAt ? 'reopen' : 'markDone')}
        icon={doneAt ? RotateCcw : Check}
        variant={doneAt || canCarryForward ? 'secondary' : 'primary'}
        isFlexible
        onPress={() => (doneAt ? reopenReminder(id) : finishReminder(id))}
      />
      {canCarryForward && (
        <Button
          label={t('nextDate.title')}
          icon={CalendarPlus}
          isFlexible
          onPress={nextDateSheet.open}
        />
      )}
    </Row>
  );

  return (
    <Screen title={t(`kinds.${kind}`)} onBack={navigation.goBack} actions={actions} footer={footer}>
      <ReminderSummary reminder={reminder} />
      {caseRef && (
        <Button
          variant="secondary"
          icon={Gavel}
          label={t('records:case.open')}
          onPress={() =>
            navigation.navigate('CaseStatus', {
              court: inferCourt(caseRef, court ?? ''),
              caseNumber: caseRef,
              workFileId: workFileId ?? undefined,
            })
          }
        />
      )}
      {series.length > 1 && <HearingHistory series={series} />}
      <NextDateSheet
        isVisible={nextDateSheet.isOpen}
        hearing={reminder}
        onClose={nextDateSheet.close}
        onSaved={reminderId => navigation.setParams({ reminderId })}
      />
    </Screen>
  );
}

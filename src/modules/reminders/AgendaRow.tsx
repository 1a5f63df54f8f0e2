import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import Gavel from 'lucide-react-native/icons/gavel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { formatRelativeDay } from '@/i18n/dates';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import type { AgendaEntry } from './agenda';
import { getAgendaStatus } from './agendaStatus';
import { useReminderActions } from './useReminderActions';

export const KIND_ICONS = { task: ListChecks, hearing: Gavel, application: FileClock };

interface AgendaRowProps {
  entry: AgendaEntry;
  today: Date;
  /** Names the day, for a list that has no heading per day. */
  showsDay?: boolean;
}

export function AgendaRow({ entry, today, showsDay = false }: AgendaRowProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { t: tCommon } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, title, detail, dueAt } = entry;
  const status = getAgendaStatus(t, entry, today);
  const subtitle = [showsDay && formatRelativeDay(tCommon, dueAt, today), detail]
    .filter(Boolean)
    .join(' · ');

  const openEntry = (): void =>
    kind === 'application'
      ? navigation.navigate('Application', { applicationId: id })
      : navigation.navigate('Reminder', { reminderId: id });

  return (
    <Row gap="xxs" style={styles.row}>
      {kind === 'application' ? (
        <View style={styles.leading}>
          <Icon icon={KIND_ICONS.application} color={status.tone} size={24} />
        </View>
      ) : (
        <DoneCheckbox entry={entry} />
      )}
      <Touchable onPress={openEntry} style={styles.body}>
        <Column style={styles.text}>
          <Text variant="label" numberOfLines={3}>
            {title}
          </Text>
          {subtitle !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        <Badge {...status} icon={kind === 'hearing' ? KIND_ICONS.hearing : undefined} />
      </Touchable>
    </Row>
  );
}

function DoneCheckbox({ entry: { id, title, isDone } }: { entry: AgendaEntry }): ReactElement {
  const { t } = useTranslation('reminders');
  const { finishReminder, reopenReminder } = useReminderActions();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={t('tick', { title })}
      onPress={() => (isDone ? reopenReminder(id) : finishReminder(id))}
      style={styles.leading}
    >
      <Icon
        icon={isDone ? CircleCheck : Circle}
        color={isDone ? 'primary' : 'controlBorder'}
        size={26}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.xs },
  leading: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // With large text the badge wraps under the title instead of squeezing it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});

import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, Row, Text, Touchable } from '@/components/ui';
import {
  type Application,
  type ApplicationStatus,
  OPEN_APPLICATION_STATUSES,
} from '@/database/schema/applications';
import { formatDate } from '@/i18n/dates';
import { spacing, type Tone } from '@/theme';

import { getPortalName } from './applicationPortals';

const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  submitted: 'info',
  pending: 'warning',
  disposed: 'primary',
  rejected: 'danger',
};

export function ApplicationRow({
  application,
  today,
}: {
  application: Application;
  today: Date;
}): ReactElement {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const { id, applicant, subject, portal, number, status, lastChecked } = application;
  const dueAt = OPEN_APPLICATION_STATUSES.includes(status) ? application.dueAt : null;
  const overdueDayCount = dueAt ? differenceInCalendarDays(today, dueAt) : 0;

  return (
    <Touchable
      onPress={() => navigation.navigate('Application', { applicationId: id })}
      style={styles.row}
    >
      <Row isWrapping align="flex-start" style={styles.heading}>
        <Column style={styles.names}>
          <Text variant="label" numberOfLines={2}>
            {applicant}
          </Text>
          {subject ? (
            <Text variant="caption" numberOfLines={2}>
              {subject}
            </Text>
          ) : null}
        </Column>
        <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      <Text
        variant="caption"
        color="textSecondary"
      >{`${getPortalName(t, portal)} · ${number}`}</Text>
      <Row isWrapping gap="md" style={styles.dates}>
        {dueAt && (
          <Text variant="captionStrong" color={overdueDayCount > 0 ? 'danger' : 'text'}>
            {overdueDayCount > 0
              ? t('overdue', { count: overdueDayCount })
              : t('due', { date: formatDate(dueAt) })}
          </Text>
        )}
        {lastChecked && (
          <Text variant="caption" color="textSecondary">
            {t('lastChecked', { date: formatDate(lastChecked) })}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // With large text the badge wraps under the names instead of squeezing them.
  heading: { rowGap: spacing.xs },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  dates: { rowGap: 0 },
});

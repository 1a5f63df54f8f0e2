import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Column, Row, SectionHeader, Text } from '@/components/ui';
import type { Reminder } from '@/database/schema/reminders';
import { formatDateTime } from '@/i18n/dates';
import { createStyleHook, radii, spacing } from '@/theme';

const MARKER_SIZE = 12;

/** A timeline of a case's hearings, the latest first. */
export function HearingHistory({ series }: { series: Reminder[] }): ReactElement {
  const { t } = useTranslation('reminders');
  const styles = useStyles();
  return (
    <>
      <SectionHeader title={t('history')} />
      <Card>
        <Column>
          {series.map(({ id, dueAt, doneAt, outcome }, index) => {
            const isLast = index === series.length - 1;
            return (
              <Row key={id} gap="md" align="stretch">
                <Column align="center">
                  <View style={[styles.marker, doneAt && styles.doneMarker]} />
                  {!isLast && <View style={styles.connector} />}
                </Column>
                <Column isFlexible style={!isLast && styles.spaced}>
                  <Text variant="label">{formatDateTime(dueAt)}</Text>
                  <Text variant="detail" color="textSecondary">
                    {outcome ?? t(doneAt ? 'hearingHeld' : 'hearingPending')}
                  </Text>
                </Column>
              </Row>
            );
          })}
        </Column>
      </Card>
    </>
  );
}

const useStyles = createStyleHook(({ colors, typography }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginVertical: (typography.label.lineHeight - MARKER_SIZE) / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  doneMarker: { backgroundColor: colors.primary },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  spaced: { paddingBottom: spacing.md },
}));

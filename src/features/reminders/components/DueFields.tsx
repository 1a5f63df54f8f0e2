import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '@/components/DateTimeField';
import { Column, Row, Text } from '@/components/ui';
import { formatWeekday } from '@/i18n/dates';
import { usePorts } from '@/ports/PortsContext';

interface DueFieldsProps {
  value: Date;
  onChange: (value: Date) => void;
  error?: string;
}

export function DueFields({ value, onChange, error }: DueFieldsProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { t: tCommon } = useTranslation();
  const { clock } = usePorts();
  const note = error ?? (value < clock.now() ? t('form.pastTime') : null);
  return (
    <Column gap="xs">
      <Row gap="md" align="flex-start" isWrapping>
        <View style={styles.date}>
          <DateTimeField
            label={t('form.date')}
            hint={formatWeekday(tCommon, value)}
            value={value}
            onChange={onChange}
          />
        </View>
        <View style={styles.time}>
          <DateTimeField label={t('form.time')} mode="time" value={value} onChange={onChange} />
        </View>
      </Row>
      {note && (
        <Text variant="caption" color={error ? 'danger' : 'warning'} aria-live="polite">
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 180 },
  time: { flexGrow: 2, flexBasis: 120 },
});

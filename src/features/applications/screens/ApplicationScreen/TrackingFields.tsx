import { useNavigation } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/DateTimeField';
import { Button, ChipGroup, Column, Field, IconButton, Row, Text } from '@/components/ui';
import { APPLICATION_STATUSES } from '@/database/schema/applications';
import { formatDateTime } from '@/i18n/dates';
import { useWorkFile, WorkFileField } from '@/modules/workFiles';
import { usePorts } from '@/ports/PortsContext';

import type { ApplicationForm } from './useApplicationForm';

/** The status, when it was last checked, the due date and the work file. */
export function TrackingFields({ form: { control } }: { form: ApplicationForm }): ReactElement {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const { clock } = usePorts();
  const { field: status } = useController({ control, name: 'status' });
  const { field: lastChecked } = useController({ control, name: 'lastChecked' });
  const { field: dueAt } = useController({ control, name: 'dueAt' });
  const { field: workFileId } = useController({ control, name: 'workFileId' });
  const { data: workFile } = useWorkFile(workFileId.value);
  const markChecked = (): void => lastChecked.onChange(clock.now());

  return (
    <>
      <Field label={t('status')}>
        <ChipGroup
          isWrapping
          options={APPLICATION_STATUSES.map(value => ({ value, label: t(`statuses.${value}`) }))}
          value={status.value}
          onChange={value => {
            status.onChange(value);
            markChecked();
          }}
        />
        <Row>
          <Column isFlexible>
            <Text variant="caption" color="textSecondary">
              {lastChecked.value
                ? t('lastChecked', { date: formatDateTime(lastChecked.value) })
                : t('neverChecked')}
            </Text>
          </Column>
          <Button variant="text" label={t('markChecked')} onPress={markChecked} />
        </Row>
      </Field>
      <Column gap="xs">
        <Row align="flex-end">
          <DateTimeField
            isFlexible
            label={t('dueDate')}
            value={dueAt.value}
            onChange={date => dueAt.onChange(startOfDay(date))}
          />
          {dueAt.value && (
            <IconButton
              variant="outlined"
              icon={X}
              label={t('clearDueDate')}
              onPress={() => dueAt.onChange(null)}
            />
          )}
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('dueHint')}
        </Text>
      </Column>
      <Row align="flex-end">
        <WorkFileField isFlexible value={workFileId.value} onChange={workFileId.onChange} />
        {workFile && (
          <IconButton
            variant="outlined"
            icon={FolderOpen}
            label={t('openWorkFile')}
            onPress={() => navigation.navigate('WorkFile', { workFileId: workFile.id })}
          />
        )}
      </Row>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { TextPromptSheet } from '@/components/TextPromptSheet';
import { Button, Card, Screen, SelectField, Text } from '@/components/ui';
import type { SurveyJob } from '@/database/schema/survey';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';
import { COLUMNS } from '@contracts/survey/gatas';

import { ValueField } from '../../components/ValueField';
import { updateJob } from '../../engine';
import { useJob } from '../../hooks/queries';
import { useValuesForm } from '../../hooks/useValuesForm';
import { formatColumn, listEditableColumns } from '../../services/columns';
import { addColumns, addNamedColumn } from '../../services/listEdits';

const MAX_COLUMN_NAME_LENGTH = 60;

export function SurveyValuesScreen({
  navigation,
  route,
}: ScreenProps<'SurveyValues'>): ReactElement {
  const { t } = useTranslation('survey');
  const jobQuery = useJob(route.params.jobId);
  return (
    <QueryScreen query={jobQuery} title={t('commonValues.title')} onBack={navigation.goBack}>
      {job => <CommonValuesForm job={job} />}
    </QueryScreen>
  );
}

function CommonValuesForm({ job }: { job: SurveyJob }): ReactElement {
  const { t } = useTranslation(['survey', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const columnSheet = useDisclosure();
  const form = useValuesForm([job.commonValues], async ([commonValues = {}]) => {
    await addColumns(services, job.id, Object.keys(commonValues));
    await updateJob(services, job.id, { commonValues });
  });
  const { mutate: addColumn } = useMutation({
    mutationFn: (name: string) => addNamedColumn(services, job.id, name),
  });
  const { mutate: setLandKindColumn } = useMutation({
    mutationFn: (landKindColumn: string) => updateJob(services, job.id, { landKindColumn }),
  });
  const [values = {}] = form.rows;
  // A reviewer decides on each record separately.
  const columns = listEditableColumns(job).filter(column => column !== COLUMNS.decision);

  return (
    <Screen
      title={t('commonValues.title')}
      subtitle={job.title}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('common:done')}
          isDisabled={!form.isValid}
          onPress={() => form.saveAndRun(navigation.goBack)}
        />
      }
    >
      <Text variant="detail" color="textSecondary">
        {t('commonValues.explanation')}
      </Text>
      {columns.length > 0 && (
        <Card>
          {columns.map(column => (
            <ValueField
              key={column}
              column={column}
              value={values[column] ?? ''}
              onChangeText={text => form.setRows([{ ...values, [column]: text }])}
            />
          ))}
        </Card>
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('commonValues.addColumn')}
        onPress={columnSheet.open}
      />
      {job.passKind === 'survey' && (
        <SelectField
          label={t('commonValues.landKindColumn')}
          hint={t('commonValues.landKindHint')}
          options={columns.map(column => ({ value: column, label: formatColumn(t, column) }))}
          value={job.landKindColumn}
          onChange={setLandKindColumn}
        />
      )}
      <TextPromptSheet
        isVisible={columnSheet.isOpen}
        onClose={columnSheet.close}
        title={t('commonValues.addColumn')}
        label={t('commonValues.columnName')}
        initialText=""
        maxLength={MAX_COLUMN_NAME_LENGTH}
        onSubmit={addColumn}
      />
    </Screen>
  );
}

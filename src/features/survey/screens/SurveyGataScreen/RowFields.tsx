import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, SectionHeader } from '@/components/ui';
import type { SurveyJob } from '@/database/schema/survey';
import { useLatest } from '@/hooks/useLatest';
import { useToast } from '@/hooks/useToast';
import type { ColumnValues } from '@contracts/survey/gatas';

import { ValueField } from '../../components/ValueField';
import type { ValuesForm } from '../../hooks/useValuesForm';
import { listEditableColumns } from '../../services/columns';
import { findWrongShareSum } from '../../services/shareSums';

/** One card of fields for each crop or holder. An empty field shows the common value. */
export function RowFields({ job, form }: { job: SurveyJob; form: ValuesForm }): ReactElement {
  const { t } = useTranslation(['survey', 'common']);
  const showToast = useToast();
  const formRef = useLatest(form);
  const { rows, setRows } = form;
  const context = job.passKind;
  const wrongSum =
    context === 'ansh' && findWrongShareSum(rows.map(row => ({ ...job.commonValues, ...row })));

  const removeRow = (removedRow: ColumnValues): void => {
    setRows(rows.filter(row => row !== removedRow));
    const restoreRow = (): void => formRef.current.setRows([...formRef.current.rows, removedRow]);
    showToast({
      message: t('gata.rowRemoved'),
      action: { label: t('common:undo'), onPress: restoreRow },
    });
  };

  return (
    <>
      {wrongSum && <Banner tone="warning" message={t('gata.wrongSum', { sum: wrongSum })} />}
      {rows.map((row, rowIndex) => (
        <Card key={rowIndex}>
          {rows.length > 1 && (
            <SectionHeader
              title={t('gata.row', { number: rowIndex + 1, context })}
              action={{ label: t('common:delete'), onPress: () => removeRow(row) }}
            />
          )}
          {listEditableColumns(job).map(column => (
            <ValueField
              key={column}
              column={column}
              placeholder={job.commonValues[column]}
              value={row[column] ?? ''}
              onChangeText={text =>
                setRows(rows.map(other => (other === row ? { ...row, [column]: text } : other)))
              }
            />
          ))}
        </Card>
      ))}
      {context !== 'reviewer' && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t(`gata.addRow.${context}`)}
          onPress={() => setRows([...rows, {}])}
        />
      )}
    </>
  );
}

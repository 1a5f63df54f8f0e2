import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipGroup } from '@/components/ui';
import type { SurveyJob } from '@/database/schema/survey';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/modules/services';
import { COLUMNS } from '@contracts/survey/gatas';

import { ValueField } from '../../components/ValueField';
import { formatColumn, getMainColumn, listEditableColumns } from '../../services/columns';
import { createCountOptions } from '../../services/describeGata';
import { setColumnValue } from '../../services/listEdits';
import { parseValues } from '../../services/parseValues';

/** In Hindi in either language, since the value must match the portal's option. */
const SUGGESTED_VALUES = new Map<string, string[]>([
  [COLUMNS.crop, ['गेहूँ', 'धान', 'गन्ना', 'सरसों', 'आलू', 'चना', 'मक्का', 'बाजरा']],
  [COLUMNS.landKind, ['कृषित', 'अकृषक', 'परती']],
]);

interface SetValueFormProps {
  job: SurveyJob;
  gataIds: string[];
  onDone: () => void;
}

export function SetValueForm({ job, gataIds, onDone }: SetValueFormProps): ReactElement {
  const { t } = useTranslation('survey');
  const services = useServices();
  const showToast = useToast();
  const [column, setColumn] = useState(getMainColumn(job));
  const [text, setText] = useState('');
  const value = parseValues({ [column]: text })?.[column];
  const columns = listEditableColumns(job);
  const suggestions = SUGGESTED_VALUES.get(column);

  const change = useMutation({
    mutationFn: (newValue: string) =>
      setColumnValue(services, job, gataIds, { column, value: newValue }),
    onSuccess: ({ changedCount, unchangedCount }) => {
      const sentences = [
        t('list.changed', createCountOptions(changedCount)),
        unchangedCount > 0 && t('list.unchanged', createCountOptions(unchangedCount)),
      ];
      showToast({ message: sentences.filter(Boolean).join(' ') });
      onDone();
    },
  });

  return (
    <>
      {columns.length > 1 && (
        <ChipGroup
          isWrapping
          options={columns.map(name => ({ value: name, label: formatColumn(t, name) }))}
          value={column}
          onChange={name => {
            setColumn(name);
            setText('');
          }}
        />
      )}
      <ValueField column={column} hint={t('list.valueHint')} value={text} onChangeText={setText} />
      {suggestions && (
        <ChipGroup
          isWrapping
          options={suggestions.map(name => ({ value: name, label: name }))}
          value={text}
          onChange={setText}
        />
      )}
      <Button
        label={t('list.apply')}
        isDisabled={!value}
        isBusy={change.isPending}
        onPress={() => value && change.mutate(value)}
      />
    </>
  );
}

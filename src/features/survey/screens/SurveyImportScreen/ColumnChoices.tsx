import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, type Option, SectionHeader, SelectField } from '@/components/ui';

import type {
  ColumnRole,
  GataList,
  GataSource,
  ReadingOptions,
} from '../../services/gataList/types';

const VALUE_ROLES = [
  'crop',
  'area',
  'landKind',
  'code',
  'khata',
  'holder',
  'share',
  'decision',
] as const satisfies ColumnRole[];
const MAX_SAMPLE_LENGTH = 60;

interface ColumnChoicesProps {
  list: GataList;
  options: ReadingOptions;
  onChange: (options: ReadingOptions) => void;
}

/** Shows what each column was taken for, and lets the user correct it. */
export function ColumnChoices({
  list,
  options,
  onChange,
}: ColumnChoicesProps): ReactElement | null {
  const { t } = useTranslation('survey');
  const columns = list.sourceColumns
    .map(({ name, role, samples }, index) => ({
      role,
      value: index,
      label: name || t('columns.numbered', { number: index + 1 }),
      description: samples.join(', ').slice(0, MAX_SAMPLE_LENGTH),
    }))
    .filter(column => column.description !== '');
  if (columns.length <= 1) return null;

  const sourceOptions: Option<GataSource>[] = [
    { value: 'everyCell', label: t('import.everyCell') },
    ...columns,
  ];
  const roleOptions: Option<ColumnRole>[] = [
    ...VALUE_ROLES.map(role => ({ value: role, label: t(`columns.${role}`) })),
    { value: 'other', label: t('import.ownName') },
    { value: 'ignored', label: t('import.ignored') },
  ];
  const setRole = (columnIndex: number, role: ColumnRole): void => {
    // A named role moves from the column that had it.
    const isShared = role === 'other' || role === 'ignored';
    const keptEntries = Object.entries(options.rolesByIndex ?? {}).filter(
      ([, otherRole]) => isShared || otherRole !== role,
    );
    onChange({
      ...options,
      rolesByIndex: { ...Object.fromEntries(keptEntries), [columnIndex]: role },
    });
  };
  const valueColumns =
    typeof list.gataSource === 'number' ? columns.filter(column => column.role !== 'no') : [];

  return (
    <>
      {list.gataSource !== null && <SectionHeader title={t('import.columns')} />}
      <Card>
        <SelectField
          label={t('import.gataSource')}
          options={sourceOptions}
          value={list.gataSource}
          hint={sourceOptions.find(option => option.value === list.gataSource)?.description}
          onChange={gataSource => onChange({ gataSource })}
        />
        {valueColumns.map(column => (
          <SelectField
            key={column.value}
            label={column.label}
            hint={column.description}
            options={roleOptions}
            value={column.role}
            onChange={role => setRole(column.value, role)}
          />
        ))}
      </Card>
    </>
  );
}

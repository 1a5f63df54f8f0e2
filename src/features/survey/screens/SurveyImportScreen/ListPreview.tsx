import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, ListRow, RowGroup, SectionHeader, Text, TextField } from '@/components/ui';
import { formatNumber } from '@/domain/numbers';
import type { PassKind } from '@contracts/api/entitlements';

import { getGataKey } from '../../engine';
import { MAX_JOB_TITLE_LENGTH } from '../../hooks/useJobCreation';
import { createCountOptions, formatRows } from '../../services/describeGata';
import { groupRows } from '../../services/gataList/findConflicts';
import type { GataList } from '../../services/gataList/types';
import { findWrongShareSum } from '../../services/shareSums';
import { ColumnChoices } from './ColumnChoices';
import { RowProblems } from './RowProblems';
import type { ListImport } from './useListImport';

const SHOWN_GATA_COUNT = 5;

interface ListPreviewProps {
  passKind: PassKind;
  list: GataList;
  listImport: ListImport;
  hasTitle: boolean;
}

export function ListPreview({
  passKind,
  list,
  listImport,
  hasTitle,
}: ListPreviewProps): ReactElement {
  const { t } = useTranslation('survey');
  const { gatas, wrongSumNumbers, mayHaveRoundedCodes } = useMemo(() => {
    const groups = groupRows(list.rows, getGataKey).map(rows => ({
      no: rows[0]?.no ?? '',
      code: rows[0]?.code,
      rows: rows.map(row => row.values),
    }));
    const codes = groups.flatMap(gata => gata.code ?? []);
    const hasShares = passKind === 'ansh' && list.columns.length > 0;
    return {
      gatas: groups,
      wrongSumNumbers: groups.flatMap(gata =>
        hasShares && findWrongShareSum(gata.rows) ? gata.no : [],
      ),
      mayHaveRoundedCodes: codes.length > 1 && codes.every(code => code.endsWith('0')),
    };
  }, [list, passKind]);
  const listError = list.errors.find(error => error.rowNumber === null);
  const isAmbiguous = listError?.kind === 'ambiguousLayout';

  return (
    <>
      {listError ? (
        <Banner
          tone={isAmbiguous ? 'warning' : 'danger'}
          title={t(isAmbiguous ? 'import.ambiguous' : 'import.unreadable')}
          message={t(`listErrors.${listError.kind}`)}
        />
      ) : (
        <Card tone={gatas.length > 0 ? 'primary' : 'danger'}>
          <Text variant="heading" color={gatas.length > 0 ? 'primary' : 'danger'}>
            <Text variant="figure" color={gatas.length > 0 ? 'primary' : 'danger'}>
              {formatNumber(gatas.length, 0)}
            </Text>
            {` ${t('import.ready', { count: gatas.length })}`}
          </Text>
        </Card>
      )}
      {wrongSumNumbers.length > 0 && (
        <Banner
          tone="warning"
          title={t('import.wrongSums', createCountOptions(wrongSumNumbers.length))}
          message={t('import.wrongSumsHint', {
            numbers:
              wrongSumNumbers.slice(0, SHOWN_GATA_COUNT).join(', ') +
              (wrongSumNumbers.length > SHOWN_GATA_COUNT ? ' …' : ''),
          })}
        />
      )}
      {mayHaveRoundedCodes && <Banner tone="warning" message={t('import.roundedCodes')} />}
      {hasTitle && gatas.length > 0 && (
        <TextField
          label={t('import.name')}
          hint={t('import.nameHint')}
          maxLength={MAX_JOB_TITLE_LENGTH}
          value={listImport.title}
          onChangeText={listImport.setTitle}
        />
      )}
      <RowProblems list={list} />
      {gatas.length > 0 && (
        <>
          <SectionHeader title={t('import.firstGatas')} />
          <RowGroup>
            {gatas.slice(0, SHOWN_GATA_COUNT).map(({ no, code, rows }) => (
              <ListRow
                key={code ?? no}
                title={t('gata.title', { no })}
                subtitle={[formatRows(t, list.columns, rows), code].filter(Boolean).join('\n')}
              />
            ))}
          </RowGroup>
        </>
      )}
      <ColumnChoices list={list} options={listImport.options} onChange={listImport.showPreview} />
    </>
  );
}

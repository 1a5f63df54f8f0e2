import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, SectionHeader, Text } from '@/components/ui';

import { createCountOptions } from '../../services/describeGata';
import type { GataList } from '../../services/gataList/types';

const PAGE_SIZE = 20;
const MAX_SHOWN_TEXT_LENGTH = 60;

/** Every line that was not read, with its number, its text and the reason. */
export function RowProblems({ list }: { list: GataList }): ReactElement | null {
  const { t } = useTranslation(['survey', 'common']);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const rowErrors = list.errors.filter(error => error.rowNumber !== null);
  const skippedLines = list.skippedRecords.map(({ rowNumber, cells }) => ({
    kind: null,
    rowNumber,
    value: cells.filter(Boolean).join(', '),
  }));
  const lines = [...rowErrors, ...skippedLines];
  if (lines.length === 0) return null;

  return (
    <>
      {rowErrors.length > 0 && (
        <>
          <SectionHeader title={t('import.badRows', createCountOptions(rowErrors.length))} />
          <Text variant="caption" color="textSecondary">
            {t('import.badRowsHint')}
          </Text>
        </>
      )}
      {lines.slice(0, shownCount).map(({ kind, rowNumber, value }, index) => (
        <Banner
          key={index}
          tone={kind ? 'danger' : 'info'}
          title={[
            t('import.row', { rowNumber: String(rowNumber) }),
            value.slice(0, MAX_SHOWN_TEXT_LENGTH),
          ]
            .filter(Boolean)
            .join(': ')}
          message={kind ? t(`listErrors.${kind}`) : t('import.skipped')}
        />
      ))}
      {lines.length > shownCount && (
        <Button
          variant="text"
          label={t('common:showMore')}
          onPress={() => setShownCount(shownCount * 2)}
        />
      )}
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl, Text, TextField } from '@/components/ui';
import { parseCount } from '@/domain/numbers';
import { groupPages, parsePageRanges } from '@/domain/pdf/pageRanges';
import { ChipField, OptionsScreen, type ToolFormProps } from '@/modules/toolFlow';
import { PAGES_PER_SHEET, type PagesPerSheet } from '@contracts/documentWorker/pdfToolOperations';

import { PageRangeField } from '../components/PageRangeField';
import { useOperation } from '../hooks/useOperation';

export function MergeForm(props: ToolFormProps): ReactElement {
  const runOperation = useOperation(props);
  const sources = props.inputs.list.map(input => input.source);
  return <OptionsScreen setup={props} onSubmit={() => runOperation('merge', { sources })} />;
}

function parseEqualGroups(groupSizeText: string, pageCount: number): number[][] | null {
  const groupSize = parseCount(groupSizeText);
  return groupSize && groupSize <= pageCount ? groupPages(pageCount, groupSize) : null;
}

export function SplitForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const runOperation = useOperation(props);
  const [mode, setMode] = useState<'byRanges' | 'evenly'>('byRanges');
  const [rangesText, setRangesText] = useState('');
  const [groupSizeText, setGroupSizeText] = useState('1');
  const pageCount = props.pageSizes.length;
  const pageGroups =
    mode === 'byRanges'
      ? parsePageRanges(rangesText, pageCount)
      : parseEqualGroups(groupSizeText, pageCount);
  return (
    <OptionsScreen
      setup={props}
      onSubmit={
        pageGroups ? () => runOperation('split', { ...props.source, pageGroups }) : undefined
      }
    >
      <SegmentedControl
        options={(['byRanges', 'evenly'] as const).map(value => ({
          value,
          label: t(`split.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'byRanges' ? (
        <PageRangeField
          value={rangesText}
          pageCount={pageCount}
          hint={t('split.rangesHint')}
          onChangeText={setRangesText}
        />
      ) : (
        <TextField
          label={t('split.groupSize')}
          keyboardType="number-pad"
          value={groupSizeText}
          error={pageGroups ? undefined : t('split.groupSizeError', { pageCount })}
          onChangeText={setGroupSizeText}
        />
      )}
      {pageGroups && (
        <Text variant="label" color="primary">
          {t('split.partCount', { count: pageGroups.length })}
        </Text>
      )}
    </OptionsScreen>
  );
}

export function PagesPerSheetForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const runOperation = useOperation(props);
  const [pagesPerSheet, setPagesPerSheet] = useState<PagesPerSheet>(2);
  return (
    <OptionsScreen
      setup={props}
      onSubmit={() => runOperation('pages-per-sheet', { ...props.source, pagesPerSheet })}
    >
      <ChipField
        label={t('sheet.count')}
        options={PAGES_PER_SHEET.map(value => ({ value, label: String(value) }))}
        value={pagesPerSheet}
        onChange={setPagesPerSheet}
      />
    </OptionsScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Column, RowGroup, ValueRow } from '@/components/ui';
import { formatNumber } from '@/domain/numbers';
import { spacing } from '@/theme';

import type { ImportSummary } from './importArchive';

const MERGE_OUTCOMES = ['insert', 'replace', 'keep', 'conflict'] as const;

export function ImportCounts({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation('archive');
  return (
    <Column gap="md" style={styles.counts}>
      <RowGroup>
        {MERGE_OUTCOMES.map(name => (
          <ValueRow
            key={name}
            label={t(`import.counts.${name}`)}
            value={formatNumber(summary[name], 0)}
          />
        ))}
      </RowGroup>
      {summary.conflict > 0 && <Banner message={t('import.conflictNote')} />}
    </Column>
  );
}

const styles = StyleSheet.create({ counts: { alignSelf: 'stretch', marginTop: spacing.md } });

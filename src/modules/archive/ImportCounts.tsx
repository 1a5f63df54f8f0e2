import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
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
  const navigation = useNavigation();
  return (
    <Column gap="md" style={styles.counts}>
      <RowGroup>
        {MERGE_OUTCOMES.filter(name => name === 'insert' || summary[name] > 0).map(name => (
          <ValueRow
            key={name}
            label={t(`import.counts.${name}`)}
            value={formatNumber(summary[name], 0)}
          />
        ))}
      </RowGroup>
      {summary.conflict > 0 && <Banner message={t('import.conflictNote')} />}
      {summary.trash > 0 && (
        <Banner
          icon={Trash}
          message={t('import.trashNote', { count: summary.trash })}
          action={{ label: t('import.openTrash'), onPress: () => navigation.navigate('Trash') }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ counts: { alignSelf: 'stretch', marginTop: spacing.md } });

import Pentagon from 'lucide-react-native/icons/pentagon';
import Spline from 'lucide-react-native/icons/spline';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, SearchField, Text } from '@/components/ui';
import type { OutlineCandidate } from '@/domain/geoFormats/types';
import { formatNumber } from '@/domain/numbers';
import { foldSearchText } from '@/domain/searchText';
import { spacing } from '@/theme';
import { MAX_CORNER_COUNT } from '@contracts/limits';

export const SEARCH_THRESHOLD = 8;
/** A village file has thousands of plots; search reaches the rest. */
const MAX_ROW_COUNT = 40;
const KIND_ICONS = { polygon: Pentagon, line: Spline };

interface OutlineListProps {
  candidates: OutlineCandidate[];
  onSelect: (candidate: OutlineCandidate) => void;
}

export function OutlineList({ candidates, onSelect }: OutlineListProps): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const [query, setQuery] = useState('');
  const rows = useMemo(
    () =>
      candidates.map((candidate, index) => {
        const title = candidate.name || t('outlines.unnamed', { number: index + 1 });
        return { candidate, index, title, searchText: foldSearchText(title) };
      }),
    [candidates, t],
  );
  const foldedQuery = foldSearchText(query.trim());
  const matchingRows = [
    ...rows.filter(row => row.searchText === foldedQuery),
    ...rows.filter(row => row.searchText !== foldedQuery && row.searchText.includes(foldedQuery)),
  ];
  const hiddenCount = matchingRows.length - MAX_ROW_COUNT;

  return (
    <>
      {candidates.length > SEARCH_THRESHOLD && (
        <View style={styles.padded}>
          <SearchField label={t('outlines.search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      {matchingRows.slice(0, MAX_ROW_COUNT).map(({ candidate, index, title }) =>
        candidate.refusal ? (
          <ListRow
            key={index}
            icon={TriangleAlert}
            tone="warning"
            title={title}
            subtitle={t(`outlines.${candidate.refusal}`, {
              limit: formatNumber(MAX_CORNER_COUNT, 0),
            })}
          />
        ) : (
          <ListRow
            key={index}
            icon={KIND_ICONS[candidate.kind]}
            title={title}
            subtitle={t(`outlines.${candidate.kind}`, { pointCount: candidate.points.length })}
            onPress={() => onSelect(candidate)}
          />
        ),
      )}
      {(hiddenCount > 0 || matchingRows.length === 0) && (
        <Text variant="detail" color="textSecondary" align="center" style={styles.padded}>
          {hiddenCount > 0
            ? t('outlines.moreResults', { hiddenCount: formatNumber(hiddenCount, 0) })
            : t('common:noMatches')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

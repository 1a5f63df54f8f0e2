import Pentagon from 'lucide-react-native/icons/pentagon';
import Spline from 'lucide-react-native/icons/spline';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, SearchField, Text } from '@/components/ui';
import { formatNumber } from '@/domain/numbers';
import { foldSearchText } from '@/domain/searchText';
import { spacing } from '@/theme';
import type { OutlineSummary } from '@contracts/documentWorker/geoOperations';
import { MAX_CORNER_COUNT } from '@contracts/limits';

export const SEARCH_THRESHOLD = 8;
/** A village file has thousands of plots; search reaches the rest. */
const MAX_ROW_COUNT = 40;
const KIND_ICONS = { polygon: Pentagon, line: Spline };

interface OutlineListProps {
  outlines: OutlineSummary[];
  onSelect: (outline: OutlineSummary) => void;
}

/** Returns indexes into `outlines`, with the exact matches first. */
function findMatches(outlines: OutlineSummary[], query: string): number[] {
  const foldedQuery = foldSearchText(query.trim());
  const exactIndexes: number[] = [];
  const partialIndexes: number[] = [];
  outlines.forEach(({ searchText }, index) => {
    if (searchText === foldedQuery) exactIndexes.push(index);
    else if (searchText.includes(foldedQuery)) partialIndexes.push(index);
  });
  return exactIndexes.concat(partialIndexes);
}

export function OutlineList({ outlines, onSelect }: OutlineListProps): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const [query, setQuery] = useState('');
  const matchingIndexes = useMemo(() => findMatches(outlines, query), [outlines, query]);
  const hiddenCount = matchingIndexes.length - MAX_ROW_COUNT;

  function renderRow(index: number): ReactElement | null {
    const outline = outlines[index];
    if (!outline) return null;
    const title = outline.name || t('outlines.unnamed', { number: index + 1 });
    return outline.refusal ? (
      <ListRow
        key={index}
        icon={TriangleAlert}
        tone="warning"
        title={title}
        subtitle={t(`outlines.${outline.refusal}`, { limit: formatNumber(MAX_CORNER_COUNT, 0) })}
      />
    ) : (
      <ListRow
        key={index}
        icon={KIND_ICONS[outline.kind]}
        title={title}
        subtitle={t(`outlines.${outline.kind}`, { pointCount: outline.pointCount })}
        onPress={() => onSelect(outline)}
      />
    );
  }

  return (
    <>
      {outlines.length > SEARCH_THRESHOLD && (
        <View style={styles.padded}>
          <SearchField label={t('outlines.search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      {matchingIndexes.slice(0, MAX_ROW_COUNT).map(renderRow)}
      {(hiddenCount > 0 || matchingIndexes.length === 0) && (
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

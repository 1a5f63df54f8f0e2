import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui';
import { spacing } from '@/theme';

import { PageThumbnail, THUMBNAIL_SIZE } from '../../components/PageThumbnail';
import type { DraftPage } from '../../services/scanDraft';

const CELL_WIDTH = THUMBNAIL_SIZE.width + spacing.sm;

interface PageStripProps {
  pages: DraftPage[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function PageStrip({ pages, selectedIndex, onSelect }: PageStripProps): ReactElement {
  const { t } = useTranslation('scanner');
  const list = useRef<FlatList<DraftPage>>(null);
  useEffect(() => {
    list.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [selectedIndex]);

  return (
    <FlatList
      ref={list}
      horizontal
      data={pages}
      extraData={selectedIndex}
      keyExtractor={page => page.path}
      getItemLayout={(_, index) => ({ index, length: CELL_WIDTH, offset: index * CELL_WIDTH })}
      // Each mounted thumbnail is a job for the worker.
      initialNumToRender={6}
      windowSize={2}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      renderItem={({ item: page, index }) => (
        <Touchable
          role="tab"
          aria-label={t('pageNumber', { pageNumber: index + 1 })}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={styles.cell}
        >
          <PageThumbnail page={page} pageNumber={index + 1} isSelected={index === selectedIndex} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  cell: { width: CELL_WIDTH },
});

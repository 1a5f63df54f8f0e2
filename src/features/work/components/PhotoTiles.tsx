import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import type { Item } from '@/database/schema/items';
import { formatTime } from '@/i18n/dates';
import { ItemThumbnail, SelectionMark } from '@/modules/itemViews';
import { createStyleHook, radii, spacing } from '@/theme';

import type { ItemSelection } from '../hooks/useItemSelection';
import { TILES_PER_ROW } from '../services/itemListRows';

interface PhotoTilesProps {
  items: Item[];
  isFirst: boolean;
  isLast: boolean;
  selection: ItemSelection;
  onPress: (item: Item) => void;
}

/** One row of a day's photo card. */
export function PhotoTiles({
  items,
  isFirst,
  isLast,
  selection,
  onPress,
}: PhotoTilesProps): ReactElement {
  const styles = useStyles();
  const rowWidth = useWindowDimensions().width - 2 * (spacing.lg + spacing.md);
  const tileSize = Math.floor((rowWidth - (TILES_PER_ROW - 1) * spacing.sm) / TILES_PER_ROW);
  return (
    <Row
      align="flex-start"
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      {items.map(item => {
        const isSelected = selection.isSelected(item);
        return (
          <Touchable
            key={item.id}
            role={selection.isActive ? 'checkbox' : 'button'}
            aria-checked={isSelected}
            aria-label={item.title}
            onPress={() => onPress(item)}
            onLongPress={() => selection.toggle(item)}
            style={[styles.tile, { width: tileSize }]}
          >
            <ItemThumbnail item={item} size={tileSize} />
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {item.caption || formatTime(item.createdAt)}
            </Text>
            {isSelected !== undefined && (
              <View style={styles.mark}>
                <SelectionMark isSelected={isSelected} />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surface,
  },
  firstRow: {
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  tile: { gap: spacing.xs },
  mark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
  },
}));

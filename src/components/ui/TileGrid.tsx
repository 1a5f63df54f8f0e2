import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { spacing } from '@/theme';

import { Badge } from './Badge';
import { Card } from './Card';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tile {
  label: string;
  icon: IconComponent;
  badge?: string;
  onPress: () => void;
}

const COLUMN_COUNT = 4;
const LARGE_TEXT_COLUMN_COUNT = 2;

export function TileGrid({ tiles }: { tiles: Tile[] }): ReactElement {
  const hasLargeText = useHasLargeText();
  const columnCount = hasLargeText ? LARGE_TEXT_COLUMN_COUNT : COLUMN_COUNT;
  return (
    <Card style={styles.grid}>
      {tiles.map(({ label, icon, badge, onPress }) => (
        <Touchable
          key={label}
          onPress={() => onPress()}
          style={[styles.tile, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <IconTile icon={icon} size={48} />
          <Text variant="caption" align="center">
            {label}
          </Text>
          {badge && (
            <View style={styles.badge}>
              <Badge label={badge} tone="warning" />
            </View>
          )}
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.xs },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    transform: [{ scale: 0.92 }],
  },
});

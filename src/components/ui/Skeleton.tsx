import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook, radii, spacing } from '@/theme';

import { RowGroup } from './Card';
import { Column, Row } from './Stack';

/** Stands in for a list while it loads. */
export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible aria-busy aria-label={t('loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <Row key={rowIndex} gap="md" style={styles.row}>
            <View style={styles.tile} />
            <Column gap="sm" isFlexible>
              <View style={[styles.line, styles.titleLine]} />
              <View style={styles.line} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  tile: { width: 40, height: 40, borderRadius: radii.control, backgroundColor: colors.divider },
  line: { width: '45%', height: 10, borderRadius: radii.pill, backgroundColor: colors.divider },
  titleLine: { width: '70%' },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Column, Text } from '@/components/ui';
import type { Lot } from '@/domain/measurement/divideIntoLots';
import type { PlotFormatter } from '@/modules/measurements';
import { radii, spacing } from '@/theme';
import { getLotColor, LOT_TEXT_COLOR } from '@/theme/lotColors';

const SWATCH_SIZE = 32;

/** The lot's number on its colour in the sketch. */
export function LotSwatch({ lotIndex }: { lotIndex: number }): ReactElement {
  return (
    <View style={[styles.swatch, { backgroundColor: getLotColor(lotIndex) }]}>
      <Text variant="label" style={styles.number}>
        {lotIndex + 1}
      </Text>
    </View>
  );
}

export type LotOutcome = Pick<Lot, 'areaM2' | 'recordedAreaM2' | 'frontageM' | 'pieces'>;

/** A lot's measured area, its share of the Khatauni area, and its frontage. */
export function LotFigures({
  lot,
  formatter,
}: {
  lot: LotOutcome;
  formatter: PlotFormatter;
}): ReactElement {
  const { t } = useTranslation('partition');
  const { areaM2, recordedAreaM2, frontageM, pieces } = lot;
  const details = [
    recordedAreaM2 !== null &&
      t('recordedShare', { area: formatter.formatHectares(recordedAreaM2) }),
    frontageM && t('frontage', { length: formatter.formatLength(frontageM) }),
  ].filter(Boolean);
  return (
    <Column gap="xxs" align="flex-start">
      <Text variant="captionStrong">
        {`${formatter.formatHectares(areaM2)} · ${formatter.units.formatBighaParts(areaM2)}`}
      </Text>
      {details.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {details.join(' · ')}
        </Text>
      )}
      {frontageM === 0 && (
        <Text variant="caption" color="warning">
          {t('noFrontage')}
        </Text>
      )}
      {pieces.length > 1 && <Badge tone="warning" label={t('pieces', { count: pieces.length })} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: {
    minWidth: SWATCH_SIZE,
    minHeight: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
  },
  number: { color: LOT_TEXT_COLOR },
});

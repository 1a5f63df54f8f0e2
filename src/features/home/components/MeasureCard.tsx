import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, IconTile, Text, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { ITEM_ICONS } from '@/modules/items';
import { createStyleHook, radii, spacing } from '@/theme';

export function MeasureCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <IconTile icon={ITEM_ICONS.measurement} size={hasLargeText ? 40 : 52} isRound />
      <Column isFlexible>
        <Text variant="heading" color="onPrimary">
          {t('measureTitle')}
        </Text>
        <Text variant="caption" color="onPrimary">
          {t('measureSubtitle')}
        </Text>
      </Column>
      {!hasLargeText && <Icon icon={ChevronRight} color="onPrimary" size={20} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.card,
  },
}));

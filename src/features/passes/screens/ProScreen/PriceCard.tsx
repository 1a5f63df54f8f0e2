import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card, Column, SegmentedControl, Text } from '@/components/ui';
import { useTheme } from '@/theme';
import { listProductIds, type ProductId, PRODUCTS } from '@contracts/api/purchases';

import type { Plan } from '../../hooks/usePlan';

const PRICE_MIN_HEIGHT = 48;

interface PriceCardProps {
  productId: ProductId;
  plan: Plan;
  onChange: (productId: ProductId) => void;
}

export function PriceCard({ productId, plan, onChange }: PriceCardProps): ReactElement {
  const { t } = useTranslation('passes');
  const { colors } = useTheme();
  const options = listProductIds(null).map(id => ({
    value: id,
    label: t('pro.days', { count: PRODUCTS[id].dayCount }),
  }));
  return (
    <Card>
      <SegmentedControl options={options} value={productId} onChange={onChange} />
      <Column align="center" aria-live="polite" style={styles.price}>
        {plan.isLoading ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Text
            variant={plan.isOnSale ? 'figure' : 'detail'}
            color={plan.isOnSale ? 'primary' : 'textSecondary'}
          >
            {plan.priceText}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  price: { minHeight: PRICE_MIN_HEIGHT, justifyContent: 'center' },
});

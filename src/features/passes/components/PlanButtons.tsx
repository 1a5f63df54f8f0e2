import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Column, Row, Text, Touchable } from '@/components/ui';
import { createStyleHook, radii, spacing, useTheme } from '@/theme';
import type { PassKind } from '@contracts/api/entitlements';
import { PRODUCT_IDS, type ProductId, PRODUCTS } from '@contracts/api/purchases';

import type { Checkout } from '../hooks/useCheckout';
import { useStoreProducts } from '../hooks/useStore';

interface PlanButtonsProps {
  /** Null is Pro. */
  passKind: PassKind | null;
  isExtension: boolean;
  checkout: Checkout;
  onPress: (productId: ProductId) => void;
}

/** One button for each duration, with the store's price. */
export function PlanButtons({
  passKind,
  isExtension,
  checkout,
  onPress,
}: PlanButtonsProps): ReactElement {
  const { t } = useTranslation('passes');
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: products, isLoading } = useStoreProducts();

  function renderButton(productId: ProductId): ReactElement {
    const price = products?.find(product => product.id === productId)?.price;
    const isBusy = isLoading || checkout.busyProductId === productId;
    const action = t(isExtension ? 'plan.extend' : 'plan.buy', {
      count: PRODUCTS[productId].dayCount,
    });
    const priceText = price ?? t('plan.noPrice');
    return (
      <Touchable
        key={productId}
        aria-label={`${t(passKind ? `kinds.${passKind}.title` : 'pro.title')}: ${action}, ${priceText}`}
        aria-busy={isBusy}
        disabled={checkout.isDisabled || !price}
        onPress={() => onPress(productId)}
        style={styles.button}
      >
        <Text variant="label" style={styles.action}>
          {action}
        </Text>
        <Row>
          {isBusy && <ActivityIndicator color={colors.primary} />}
          {!isLoading && (
            <Text variant={price ? 'bodyStrong' : 'caption'} color={price ? 'primary' : 'text'}>
              {priceText}
            </Text>
          )}
        </Row>
      </Touchable>
    );
  }

  return (
    <Column gap="sm">
      {PRODUCT_IDS.filter(id => PRODUCTS[id].passKind === passKind).map(renderButton)}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  action: { flexGrow: 1 },
}));

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';
import type { ProductId } from '@contracts/api/purchases';

import type { Checkout } from '../../hooks/useCheckout';
import { usePlan } from '../../hooks/usePlan';

interface PlanButtonProps {
  passTitle: string;
  productId: ProductId;
  isExtension: boolean;
  checkout: Checkout;
  onPress: () => void;
}

export function PlanButton({
  passTitle,
  productId,
  isExtension,
  checkout,
  onPress,
}: PlanButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { action, priceText, isOnSale, isLoading } = usePlan(productId, isExtension);
  const isBusy = isLoading || checkout.busyProductId === productId;
  return (
    <Touchable
      aria-label={`${passTitle}: ${action}, ${priceText}`}
      aria-busy={isBusy}
      disabled={checkout.isDisabled || !isOnSale}
      onPress={onPress}
      style={styles.button}
    >
      <Text variant="label" style={styles.action}>
        {action}
      </Text>
      <Row>
        {isBusy && <ActivityIndicator color={colors.primary} />}
        {!isLoading && (
          <Text variant={isOnSale ? 'bodyStrong' : 'caption'} color={isOnSale ? 'primary' : 'text'}>
            {priceText}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  action: { flexGrow: 1 },
}));

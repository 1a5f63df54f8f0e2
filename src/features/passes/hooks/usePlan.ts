import { useTranslation } from 'react-i18next';

import { type ProductId, PRODUCTS } from '@contracts/api/purchases';

import { useStoreProducts } from './useStore';

export interface Plan {
  /** "Buy 7 days", or "Add 7 days" for an extension. */
  action: string;
  /** The store's price, or the text that says that there is none. */
  priceText: string;
  isOnSale: boolean;
  isLoading: boolean;
}

export function usePlan(productId: ProductId, isExtension: boolean): Plan {
  const { t } = useTranslation('passes');
  const { data: products, isLoading } = useStoreProducts();
  const price = products?.find(product => product.id === productId)?.price;
  return {
    action: t(isExtension ? 'plan.extend' : 'plan.buy', { count: PRODUCTS[productId].dayCount }),
    priceText: price ?? t('plan.noPrice'),
    isOnSale: price !== undefined,
    isLoading,
  };
}

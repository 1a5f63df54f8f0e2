import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/ui';

import { useRestore } from '../hooks/useRestore';
import { useIsStoreReachable } from '../hooks/useStore';

/** The end of the Passes and Pro screens. */
export function PurchaseTerms({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { t } = useTranslation('passes');
  const isStoreReachable = useIsStoreReachable();
  const restore = useRestore();
  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t('terms')}
      </Text>
      {isSignedIn && (
        <Button
          variant="text"
          label={t('restore.action')}
          isDisabled={!isStoreReachable}
          isBusy={restore.isPending}
          onPress={restore.mutate}
        />
      )}
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '@/components/ErrorView';
import { Screen, Skeleton, StateView } from '@/components/ui';
import { AppError } from '@/domain/AppError';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

import { openShareReader } from '../../services/openShareReader';
import { PinPrompt } from './PinPrompt';
import { ShareContent } from './ShareContent';

const REFUSAL_ICONS = {
  shareLocked: Lock,
  shareDisabled: Lock,
  shareExpired: Clock,
  shareRevoked: Unlink,
  shareNotFound: Unlink,
};

function isRefusal(kind: string): kind is keyof typeof REFUSAL_ICONS {
  return kind in REFUSAL_ICONS;
}

export function ShareViewerScreen({ navigation, route }: ScreenProps<'ShareViewer'>): ReactElement {
  const { t } = useTranslation(['shares', 'common']);
  const services = useServices();
  const getErrorMessage = useErrorMessage();
  const { address } = route.params;
  // Not a query: a wrong PIN spends an attempt, so it must never be sent again by itself.
  const {
    mutate: open,
    data: reader,
    error,
    variables: pin = null,
  } = useMutation({
    mutationFn: (typedPin: string | null) => openShareReader(services, address, typedPin),
    meta: { isErrorShownInline: true },
  });
  useEffect(() => open(null), [open, address]);

  if (reader) return <ShareContent reader={reader} />;
  const kind = error instanceof AppError ? error.kind : '';
  if (kind === 'sharePinRequired') return <PinPrompt onSubmit={open} />;
  if (kind === 'sharePinIncorrect')
    return <PinPrompt refusal={getErrorMessage(error)} onSubmit={open} />;

  const isLocked = kind === 'shareLocked' || kind === 'shareDisabled';
  return (
    <Screen title={t('viewer.title')} onBack={navigation.goBack}>
      {!error && <Skeleton />}
      {error && !isRefusal(kind) && <ErrorView error={error} onRetry={() => open(pin)} />}
      {isRefusal(kind) && (
        <StateView
          icon={REFUSAL_ICONS[kind]}
          tone="warning"
          title={t(`refusals.${kind}`)}
          message={getErrorMessage(error)}
          action={isLocked ? { label: t('common:retry'), onPress: () => open(null) } : undefined}
        />
      )}
    </Screen>
  );
}

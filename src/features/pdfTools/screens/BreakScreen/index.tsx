import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coffee from 'lucide-react-native/icons/coffee';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen, StateView } from '@/components/ui';
import {
  BREAK_DURATION_SECONDS,
  BREAK_USE_COUNT,
  canTakeBreak,
  getRemainingCount,
  type UsageCounter,
  useDailyLimit,
  useUsage,
} from '@/modules/entitlements';
import type { ScreenProps } from '@/navigation/types';

import { BreakCountdown } from '../../components/BreakCountdown';
import { useCountdown } from '../../hooks/useCountdown';

export function BreakScreen({ navigation, route }: ScreenProps<'Break'>): ReactElement {
  const { t } = useTranslation(['entitlements', 'common']);
  const { tool } = route.params;
  const usageQuery = useUsage(tool);
  const { recordBreak } = useDailyLimit(tool);
  const { start, remainingMs } = useCountdown(BREAK_DURATION_SECONDS * 1000, recordBreak);

  function renderState(usage: UsageCounter): ReactElement {
    const remainingCount = getRemainingCount(usage);
    if (remainingCount > 0) {
      return (
        <StateView
          icon={CircleCheck}
          title={t('break.availableTitle', { count: remainingCount })}
          message={t('break.availableMessage')}
          action={{ label: t('break.continue'), onPress: navigation.goBack }}
        />
      );
    }
    if (!canTakeBreak(usage)) {
      return (
        <StateView
          icon={Moon}
          tone="warning"
          title={t('break.exhaustedTitle')}
          message={t('break.exhaustedMessage')}
          action={{ label: t('common:close'), onPress: navigation.goBack }}
          secondaryAction={{
            label: t('lock.showPrices'),
            onPress: () => navigation.navigate('Pro'),
          }}
        />
      );
    }
    if (remainingMs !== undefined)
      return <BreakCountdown remainingMs={remainingMs} onLeave={navigation.goBack} />;
    return (
      <StateView
        icon={Coffee}
        title={t('break.offerTitle')}
        message={t('break.offerMessage', {
          seconds: BREAK_DURATION_SECONDS,
          useCount: BREAK_USE_COUNT,
        })}
        action={{ label: t('break.start'), onPress: start }}
        secondaryAction={{ label: t('break.notNow'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Screen title={t(`tools.${tool}`)} onBack={navigation.goBack}>
      <QueryView query={usageQuery}>{renderState}</QueryView>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Eraser from 'lucide-react-native/icons/eraser';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Skeleton } from '@/components/ui';
import { usePorts } from '@/ports/PortsContext';

import { type CalculatorResult, formatFullResult } from '../calculatorResult';

interface CalculatorScreenProps {
  title: string;
  isLoaded: boolean;
  /** Sent as text from the header. */
  result: CalculatorResult | null;
  onClear?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function CalculatorScreen({
  title,
  isLoaded,
  result,
  onClear,
  footer,
  children,
}: CalculatorScreenProps): ReactElement {
  const { t } = useTranslation('calculators');
  const navigation = useNavigation();
  const { shareSheet } = usePorts();
  const send = useMutation({ mutationFn: (text: string) => shareSheet.sendText(text) });
  const clearActions = onClear ? [{ icon: Eraser, label: t('reset'), onPress: onClear }] : [];
  const sendAction = {
    icon: Send,
    label: t('sendResult'),
    isDisabled: !result,
    onPress: () => result && send.mutate(`${title}\n${formatFullResult(result)}`),
  };
  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      actions={[...clearActions, sendAction]}
      footer={isLoaded && footer}
    >
      {isLoaded ? children : <Skeleton />}
    </Screen>
  );
}

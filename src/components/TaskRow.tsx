import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Column, IconButton, ProgressBar, Row, Text } from '@/components/ui';
import { useTheme } from '@/theme';

interface TaskRowProps {
  label: string;
  /** From 0 to 1. Without it, a spinner is shown. */
  fraction?: number;
  onCancel: () => void;
}

/** Takes the position of a row of buttons while a task that can be cancelled runs. */
export function TaskRow({ label, fraction, onCancel }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap="md">
      {fraction === undefined && <ActivityIndicator color={colors.primary} />}
      <Column isFlexible gap="xs">
        <Text variant="label">{label}</Text>
        {fraction !== undefined && <ProgressBar fraction={fraction} label={label} />}
      </Column>
      <IconButton variant="outlined" icon={X} label={t('cancel')} onPress={onCancel} />
    </Row>
  );
}

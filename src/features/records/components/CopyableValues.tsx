import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Column, Icon, Text, Touchable } from '@/components/ui';
import { useToast } from '@/hooks/useToast';
import { usePorts } from '@/ports/PortsContext';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

export interface CopyableValue {
  label: string;
  value: string;
}

/** The user's search values, each copied with one press. */
export function CopyableValues({ values }: { values: CopyableValue[] }): ReactElement {
  const { t } = useTranslation('records');
  const styles = useStyles();
  const { clipboard } = usePorts();
  const showToast = useToast();
  const copyValue = (value: string): void => {
    clipboard.setText(value);
    showToast({ message: t('assist.copied', { value }) });
  };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {values.map(({ label, value }) => (
        <Touchable
          key={label}
          aria-label={t('assist.copy', { label, value })}
          onPress={() => copyValue(value)}
          style={styles.chip}
        >
          <Column style={styles.text}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="captionStrong">{value}</Text>
          </Column>
          <Icon icon={Copy} color="primary" size={16} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { gap: spacing.sm },
  text: { gap: 0 },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));

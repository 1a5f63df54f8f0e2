import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { MIN_TOUCH_SIZE, spacing, type Tone, useTheme } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon tile, for example with a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  onPress,
  trailing,
  isDisabled,
  ...touchableProps
}: ListRowProps): ReactElement {
  // Large text takes the width of the chevron and of part of the icon tile.
  const hasLargeText = useHasLargeText();
  const chevron = onPress && !hasLargeText && (
    <Icon icon={ChevronRight} color="textSecondary" size={20} />
  );
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} size={hasLargeText ? 32 : 40} />)}
      <Column isFlexible>
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={4}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const indicator = (
    <View pointerEvents="none" aria-hidden>
      <Switch
        value={value}
        thumbColor={colors.onHeader}
        trackColor={{ false: colors.controlBorder, true: colors.primary }}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={indicator}
      {...rowProps}
    />
  );
}

/** A label on the left and its value on the right. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={[styles.row, styles.valueRow]}>
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  valueRow: { flexWrap: 'wrap', rowGap: 0 },
  value: { flexGrow: 1, flexShrink: 1 },
});

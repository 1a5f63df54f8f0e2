import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent, Row, Text, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { MIN_TOUCH_SIZE } from '@/theme';

/** With large text, more labels than this would touch, so they go three to a row. */
const MAX_LARGE_LABEL_COUNT = 4;

export interface ToolbarAction {
  label: string;
  icon: IconComponent;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A row of labelled icons above an editor's main button. */
export function Toolbar({ actions }: { actions: ToolbarAction[] }): ReactElement {
  const isWrapped = useHasLargeText() && actions.length > MAX_LARGE_LABEL_COUNT;
  return (
    <Row gap="xxs" align="flex-start" style={isWrapped && styles.wrappedRow}>
      {actions.map(({ label, icon, isDisabled, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.action, isWrapped && styles.wrappedAction]}
        >
          <Icon icon={icon} color="primary" />
          <Text variant="caption" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  wrappedRow: { flexWrap: 'wrap' },
  wrappedAction: { minWidth: '30%' },
});

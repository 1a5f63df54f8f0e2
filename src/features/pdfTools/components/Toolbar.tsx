import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent, Row, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/theme';

export interface ToolbarAction {
  label: string;
  icon: IconComponent;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A row of labelled icons above an editor's main button. */
export function Toolbar({ actions }: { actions: ToolbarAction[] }): ReactElement {
  return (
    <Row gap="xxs" align="flex-start">
      {actions.map(({ label, icon, isDisabled, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.action}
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
});

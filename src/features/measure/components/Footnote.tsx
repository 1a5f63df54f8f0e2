import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Row>
      <Icon icon={Info} color="textSecondary" size={16} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });

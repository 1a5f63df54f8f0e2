import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Text } from '@/components/ui';

interface CornerStepperProps {
  title: string;
  index: number;
  count: number;
  onChange: (index: number) => void;
}

/** A corner's name with buttons to the previous and the next one, which wrap around. */
export function CornerStepper({ title, index, count, onChange }: CornerStepperProps): ReactElement {
  const { t } = useTranslation('measure');
  return (
    <Row gap="xxs">
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon={ChevronLeft}
        label={t('actions.previousCorner')}
        onPress={() => onChange((index + count - 1) % count)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('actions.nextCorner')}
        onPress={() => onChange((index + 1) % count)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });

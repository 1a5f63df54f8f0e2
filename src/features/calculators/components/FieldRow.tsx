import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from '@/components/ui';
import { useTheme } from '@/theme';

const MAX_SIDE_BY_SIDE_TEXT_SCALE = 1.15;

/** Fields side by side, or one under the other when the text is large. */
export function FieldRow({
  first,
  second,
}: {
  first: ReactNode;
  second?: ReactNode;
}): ReactElement {
  const { textScale } = useTheme();
  if (textScale > MAX_SIDE_BY_SIDE_TEXT_SCALE) {
    return (
      <Column gap="md">
        {first}
        {second}
      </Column>
    );
  }
  return (
    <Row align="flex-start">
      <Column isFlexible>{first}</Column>
      <Column isFlexible>{second}</Column>
    </Row>
  );
}

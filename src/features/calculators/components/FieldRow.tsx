import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';

/** Fields side by side, or one under the other when the text is large. */
export function FieldRow({
  first,
  second,
}: {
  first: ReactNode;
  second?: ReactNode;
}): ReactElement {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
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

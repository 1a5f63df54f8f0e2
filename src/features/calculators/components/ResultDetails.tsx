import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RowGroup, Text, ValueRow } from '@/components/ui';

import type { CalculatorResult } from '../calculatorResult';

interface ResultDetailsProps {
  result: CalculatorResult | null;
  /** Shown between the further figures and the working, with or without a result. */
  children?: ReactNode;
}

export function ResultDetails({ result, children }: ResultDetailsProps): ReactElement {
  const { t } = useTranslation('calculators');
  return (
    <>
      {result?.rows && (
        <RowGroup>
          {result.rows.map(row => (
            <ValueRow key={row.label} {...row} />
          ))}
        </RowGroup>
      )}
      {children}
      {result && (
        <Card>
          <Text role="heading" variant="subheading">
            {t('working')}
          </Text>
          {result.steps.map((step, stepIndex) => (
            <Text key={stepIndex} variant="detail">
              {step}
            </Text>
          ))}
          {result.note && (
            <Text variant="caption" color="textSecondary">
              {result.note}
            </Text>
          )}
        </Card>
      )}
    </>
  );
}

import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, IconButton, Row, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useToast } from '@/hooks/useToast';
import { usePorts } from '@/ports/PortsContext';
import { spacing } from '@/theme';

import { type CalculatorResult, formatAnswer } from '../calculatorResult';

/** A longer figure is set smaller, so that it does not break across lines. */
const MAX_LARGE_FIGURE_LENGTH = { regularText: 10, largeText: 7 };

interface ResultCardProps {
  result: CalculatorResult | null;
  /** Says what to type while there is no result. */
  prompt: string;
}

export function ResultCard({ result, prompt }: ResultCardProps): ReactElement {
  const { t } = useTranslation(['calculators', 'common']);
  const { clipboard } = usePorts();
  const hasLargeText = useHasLargeText();
  const showToast = useToast();

  if (!result) {
    return (
      <Card tone="primary" style={styles.prompt}>
        <Text variant="detail" color="textSecondary" align="center">
          {prompt}
        </Text>
      </Card>
    );
  }

  const isFigureCompact =
    result.figure.length > MAX_LARGE_FIGURE_LENGTH[hasLargeText ? 'largeText' : 'regularText'];
  const copyAnswer = (): void => {
    clipboard.setText(formatAnswer(result));
    showToast({ message: t('common:copied') });
  };
  return (
    <Card tone="primary" style={styles.card}>
      <Row gap="xs" align="flex-start">
        <Column isFlexible accessible aria-live="polite" style={styles.headline}>
          <Text variant={isFigureCompact ? 'title' : 'figure'} color="primary">
            {result.figure}
            {result.unit && (
              <Text variant="heading" color="primary" style={styles.unit}>{` ${result.unit}`}</Text>
            )}
          </Text>
        </Column>
        <IconButton icon={Copy} label={t('copyResult')} color="primary" onPress={copyAnswer} />
      </Row>
      {result.detail && (
        <Text variant="label" style={styles.detail}>
          {result.detail}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.sm, paddingBottom: spacing.sm, paddingRight: spacing.xs },
  detail: { paddingBottom: spacing.xs },
  // As tall as a result, so that a pinned card does not grow over the field being typed in.
  prompt: { minHeight: 92, justifyContent: 'center' },
  headline: { alignSelf: 'center' },
  // On Android a nested line height would apply to the whole line, and clip the figure.
  unit: { lineHeight: undefined },
});

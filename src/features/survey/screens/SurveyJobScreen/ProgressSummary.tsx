import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Column, Row, Text } from '@/components/ui';
import { formatNumber } from '@/domain/numbers';
import { createStyleHook, radii, spacing, useTheme } from '@/theme';

import { SHOWN_STATES, STATE_APPEARANCE } from '../../components/stateAppearance';
import type { JobProgress } from '../../hooks/queries';
import { formatStateCount } from '../../services/describeGata';
import { formatTimeLeft, measureProgress } from '../../services/progress';

interface ProgressSummaryProps {
  progress: JobProgress;
  gataDurationMs: number | null;
  /** A smaller figure, to leave room for the portal. */
  isCompact?: boolean;
}

export function ProgressSummary({
  progress: { job, counts },
  gataDurationMs,
  isCompact = false,
}: ProgressSummaryProps): ReactElement {
  const { t } = useTranslation('survey');
  const styles = useStyles();
  const { colors } = useTheme();
  const { doneCount, remainingCount, totalCount } = measureProgress(job, counts);
  const states = SHOWN_STATES.filter(state => counts[state] > 0);
  const number = formatNumber(totalCount, 0);
  const total = job.isFillOnly
    ? t('job.filledProgress', { number })
    : t('job.progress', { number, context: job.passKind });

  return (
    <Column gap="sm">
      <Row isWrapping gap="xs" align="baseline" style={styles.figures}>
        <Text variant="subheading" color="textSecondary">
          <Text variant={isCompact ? 'heading' : 'figure'}>{formatNumber(doneCount, 0)}</Text>
          {` ${total}`}
        </Text>
        {gataDurationMs !== null && remainingCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {formatTimeLeft(t, remainingCount * gataDurationMs)}
          </Text>
        )}
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={`${doneCount} ${total}`}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={doneCount}
        style={styles.track}
      >
        {states.map(state => (
          <View
            key={state}
            style={[
              { flex: counts[state] },
              state !== 'queued' && { backgroundColor: colors[STATE_APPEARANCE[state].tone] },
            ]}
          />
        ))}
      </View>
      <Row isWrapping gap="xs">
        {states.map(state => (
          <Badge
            key={state}
            tone={STATE_APPEARANCE[state].tone}
            label={formatStateCount(t, state, counts[state], job.passKind)}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  figures: { justifyContent: 'space-between' },
  track: {
    height: spacing.sm,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
}));

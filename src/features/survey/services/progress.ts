import type { TFunction } from 'i18next';

import type { SurveyJob } from '@/database/schema/survey';

import type { GataCounts } from '../engine';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;

export function measureProgress(
  { isFillOnly }: SurveyJob,
  { queued, filled, locked, failed }: GataCounts,
): { doneCount: number; remainingCount: number; totalCount: number } {
  return {
    doneCount: isFillOnly ? locked + filled : locked,
    remainingCount: isFillOnly ? queued : queued + filled,
    totalCount: queued + filled + locked + failed,
  };
}

export function formatTimeLeft(t: TFunction<'survey'>, durationMs: number): string {
  const minuteCount = Math.ceil(durationMs / MS_PER_MINUTE);
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  return hours > 0 ? t('job.hoursLeft', { hours, minutes }) : t('job.minutesLeft', { minutes });
}

import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Ticket from 'lucide-react-native/icons/ticket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconComponent } from '@/components/ui';
import type { Tone } from '@/theme';
import type { PauseReason } from '@contracts/survey/run';

import type { Pause, RunPhase } from '../../engine';
import type { JobProgress } from '../../hooks/queries';
import { createCountOptions } from '../../services/describeGata';
import type { NextTask } from '../../services/nextTask';

type Translate = TFunction<'survey'>;

/** These outlast a run, so they are read from the database and the pass, and not from its pause. */
const STORED_REASONS = [
  'passEnded',
  'lockUncertain',
  'macroMissing',
  'macroInvalid',
  'constantsUnconfirmed',
] as const;
type TransientPause = Pause & { reason: Exclude<PauseReason, (typeof STORED_REASONS)[number]> };

/** Where a job stands while it is neither recording nor running. */
export type Situation =
  | Exclude<NextTask, { kind: 'run' }>
  | { kind: 'needsPass' }
  | (Extract<NextTask, { kind: 'run' }> & { pause: TransientPause | null });

export interface Notice {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
}

function isTransientPause(phase: RunPhase): phase is RunPhase & TransientPause {
  return phase.status === 'paused' && !STORED_REASONS.some(reason => reason === phase.reason);
}

export function getSituation(task: NextTask, phase: RunPhase, hasPass: boolean): Situation {
  if (!hasPass && ['record', 'confirmConstants', 'run'].includes(task.kind))
    return { kind: 'needsPass' };
  return task.kind === 'run' ? { ...task, pause: isTransientPause(phase) ? phase : null } : task;
}

function describePause(t: Translate, { reason, message }: TransientPause, no: string): Notice {
  const quoteKey = reason === 'unknownPage' ? 'pauses.missingControl' : 'pauses.portalText';
  const advice = `${t(`pauses.${reason}.message`)} ${t('run.resumesFrom', { no })}`;
  return {
    icon: CirclePause,
    tone: 'warning',
    title: t(`pauses.${reason}.title`),
    message: message ? `${t(quoteKey, { text: message })}\n${advice}` : advice,
  };
}

function describeEnd(t: Translate, { counts }: JobProgress): Notice {
  if (counts.failed > 0) {
    const title = t('job.failuresTitle', createCountOptions(counts.failed));
    return { icon: TriangleAlert, tone: 'warning', title, message: t('job.finishedWithFailures') };
  }
  const message = t(counts.filled > 0 ? 'job.finishedFilling' : 'job.finishedMessage');
  return { icon: CircleCheck, tone: 'primary', title: t('job.finishedTitle'), message };
}

export function describeSituation(
  t: Translate,
  situation: Exclude<Situation, { kind: 'record' }>,
  progress: JobProgress,
): Notice {
  switch (situation.kind) {
    case 'none':
      return describeEnd(t, progress);
    case 'needsPass':
      return { icon: Ticket, tone: 'info', title: t('pass.title'), message: t('pass.message') };
    case 'resolve':
      return {
        icon: CircleQuestionMark,
        tone: 'warning',
        title: t('run.resolveTitle', { no: situation.gata.no }),
        message: t('run.resolveMessage'),
      };
    case 'review': {
      const wording = situation.isFillOnlyPossible ? 'fillOnly' : 'pending';
      return {
        icon: ListOrdered,
        tone: 'info',
        title: t(`review.${wording}Title`),
        message: t(`review.${wording}Message`),
      };
    }
    case 'confirmConstants':
      return {
        icon: TriangleAlert,
        tone: 'warning',
        title: t('reuse.title'),
        message: t('reuse.message'),
      };
    case 'run': {
      const { no } = situation.gata;
      if (situation.pause) return describePause(t, situation.pause, no);
      const title = t('run.readyTitle', { no });
      const values = situation.constants.join(' · ');
      const message = [values && t('run.constants', { values }), t('run.readyMessage')];
      return { icon: CirclePlay, tone: 'info', title, message: message.filter(Boolean).join('\n') };
    }
  }
}

import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, type ListRowProps } from '@/components/ui';
import type { SurveyGata, SurveyJob } from '@/database/schema/survey';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { SelectionMark } from '@/modules/itemViews';

import { isFrozen, resolveGataValues } from '../engine';
import { formatFailure, formatRows, formatState } from '../services/describeGata';
import { findWrongShareSum } from '../services/shareSums';
import { STATE_APPEARANCE } from './stateAppearance';

const UNCERTAIN_APPEARANCE = { icon: CircleQuestionMark, tone: 'warning' } as const;

interface GataListRowProps extends Pick<ListRowProps, 'onPress' | 'onLongPress'> {
  job: SurveyJob;
  gata: SurveyGata;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
}

export function GataListRow({
  job,
  gata,
  isSelected,
  ...rowProps
}: GataListRowProps): ReactElement {
  const { t } = useTranslation('survey');
  const hasLargeText = useHasLargeText();
  const { icon, tone } = gata.isLockPending ? UNCERTAIN_APPEARANCE : STATE_APPEARANCE[gata.state];
  const { rows } = resolveGataValues(job, gata);
  const wrongSum = job.passKind === 'ansh' && !isFrozen(gata) && findWrongShareSum(rows);
  const details = gata.failure
    ? [formatFailure(t, gata.failure)]
    : [wrongSum && t('gata.wrongSum', { sum: wrongSum }), formatRows(t, job.columns, rows)];

  // Large text leaves no room for an icon and a badge beside the details, so the state joins the title.
  const state = formatState(t, gata, job.passKind);
  const title = t('gata.title', { no: gata.no });
  const trailingProps =
    isSelected === undefined
      ? { trailing: hasLargeText ? null : <Badge label={state} tone={tone} /> }
      : {
          role: 'checkbox' as const,
          'aria-checked': isSelected,
          trailing: <SelectionMark isSelected={isSelected} />,
        };
  return (
    <ListRow
      icon={hasLargeText ? undefined : icon}
      tone={tone}
      title={hasLargeText ? `${title} · ${state}` : title}
      subtitle={[...details, gata.code].filter(Boolean).join('\n')}
      {...trailingProps}
      {...rowProps}
    />
  );
}

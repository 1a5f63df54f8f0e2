import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ProgressBar, Row, Text } from '@/components/ui';
import { LOOKUP_STEPS } from '@contracts/portalScripts/lookups';

import type { Assistance } from '../hooks/useAssistance';
import { type CopyableValue, CopyableValues } from './CopyableValues';

interface AssistancePanelProps {
  assistance: Assistance;
  values: CopyableValue[];
  /** Shown with the result. */
  resultNote?: string;
  /** Replaces the general instruction when the rest is the user's. */
  manualNote?: string;
}

/** Says what the app is doing on the page, or what the user must do there. */
export function AssistancePanel({
  assistance: { progress, outcome, stop },
  values,
  resultNote,
  manualNote,
}: AssistancePanelProps): ReactElement {
  const { t } = useTranslation('records');
  if (outcome === null) {
    const stepNumber = LOOKUP_STEPS.indexOf(progress.step) + 1;
    const label = progress.blocker
      ? t(`assist.blockers.${progress.blocker}`)
      : t(`assist.steps.${progress.step}`);
    return (
      <Row>
        <Column gap="xs" isFlexible>
          <Text variant="label" color={progress.blocker ? 'warning' : 'text'} aria-live="polite">
            {label}
          </Text>
          <ProgressBar fraction={stepNumber / (LOOKUP_STEPS.length + 1)} label={label} />
        </Column>
        <Button variant="text" label={t('assist.stop')} onPress={stop} />
      </Row>
    );
  }
  const note = (outcome === 'resultShown' && resultNote) || (outcome === 'manual' && manualNote);
  return (
    <Column gap="sm">
      <Text
        variant="caption"
        color={outcome === 'stopped' ? 'warning' : 'textSecondary'}
        aria-live="polite"
      >
        {note || t(`assist.outcomes.${outcome}`)}
      </Text>
      {(outcome === 'stopped' || outcome === 'manual') && <CopyableValues values={values} />}
    </Column>
  );
}

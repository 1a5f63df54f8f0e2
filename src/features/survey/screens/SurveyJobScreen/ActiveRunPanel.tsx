import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, OptionSheet, Row, Text } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';

import { PanelLayout } from './PanelLayout';
import { ProgressSummary } from './ProgressSummary';
import type { PanelProps } from './types';

const MAX_DECISION_BUTTON_COUNT = 2;

/** The run's progress, or the question that it is waiting on. */
export function ActiveRunPanel({ portal, progress }: PanelProps): ReactElement {
  const { t } = useTranslation('survey');
  const { phase, runner } = portal;
  const { job } = progress;

  if (phase.status === 'confirming') {
    const locks = !job.isFillOnly && job.passKind !== 'reviewer';
    const actions = (
      <>
        <Button isFlexible variant="secondary" label={t('run.pause')} onPress={runner.pause} />
        <Button
          isFlexible
          label={t(locks ? 'run.confirmLock' : 'run.confirmContinue')}
          onPress={runner.confirm}
        />
      </>
    );
    return (
      <PanelLayout actions={actions}>
        <Text role="heading" variant="subheading">
          {t('run.confirmTitle', { no: phase.gata.no })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('run.confirmMessage', { context: job.passKind })}
        </Text>
        <Row isWrapping gap="xs">
          {phase.values.map(({ label, shown }, index) => (
            <Badge key={index} label={`${label}: ${shown}`} />
          ))}
        </Row>
      </PanelLayout>
    );
  }

  if (phase.status === 'deciding') {
    return (
      <PanelLayout actions={<Decisions options={phase.options} onDecide={runner.decide} />}>
        <Text role="heading" variant="subheading">
          {t('run.decideTitle', { no: phase.gata.no })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('run.decideMessage')}
        </Text>
      </PanelLayout>
    );
  }

  const gata = phase.status === 'running' ? phase.gata : null;
  return (
    <PanelLayout
      actions={
        <Button
          isFlexible
          variant="secondary"
          icon={Pause}
          label={t('run.pause')}
          onPress={runner.pause}
        />
      }
    >
      <Text variant="label" color="primary">
        {gata ? t('run.working', { no: gata.no }) : t('run.starting')}
      </Text>
      <ProgressSummary isCompact progress={progress} gataDurationMs={portal.gataDurationMs} />
    </PanelLayout>
  );
}

interface DecisionsProps {
  options: string[];
  onDecide: (decision: string) => void;
}

/** No decision is highlighted or preselected: each is the reviewer's own. */
function Decisions({ options, onDecide }: DecisionsProps): ReactElement {
  const { t } = useTranslation('survey');
  const sheet = useDisclosure();
  if (options.length <= MAX_DECISION_BUTTON_COUNT) {
    return (
      <>
        {options.map(option => (
          <Button
            key={option}
            isFlexible
            variant="secondary"
            label={option}
            onPress={() => onDecide(option)}
          />
        ))}
      </>
    );
  }
  return (
    <>
      <Button isFlexible label={t('run.chooseDecision')} onPress={sheet.open} />
      <OptionSheet
        isVisible={sheet.isOpen}
        onClose={sheet.close}
        title={t('run.chooseDecision')}
        options={options.map(option => ({ value: option, label: option }))}
        value={null}
        onChange={onDecide}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NEXT_HEARING_LABELS, parseHearingDate } from '@/domain/portals/courtCases';
import { usePortalBrowser } from '@/modules/portals';
import { readCellScript } from '@contracts/portalScripts/lookups';

import { AssistancePanel } from '../../components/AssistancePanel';
import { BrowserScreen } from '../../components/BrowserScreen';
import { useAssistance } from '../../hooks/useAssistance';
import { type CaseQuery, describeQuery } from '../../services/queries';
import { runCaseLookup } from '../../services/runLookups';

const READ_TIMEOUT_MS = 3_000;

interface CaseResultProps {
  query: CaseQuery;
  workFileId: string | undefined;
  onBack: () => void;
}

export function CaseResult({ query, workFileId, onBack }: CaseResultProps): ReactElement {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { court, caseNumber } = query;
  const browser = usePortalBrowser({ portalId: court });
  const assistance = useAssistance(browser, query, runCaseLookup);
  const summary = describeQuery(t, query);

  const addHearing = useMutation({
    // The reminder's form opens with or without a date, and the user confirms it there.
    mutationFn: () =>
      browser.session
        .run(readCellScript, { labels: NEXT_HEARING_LABELS }, { timeoutMs: READ_TIMEOUT_MS })
        .catch(() => null),
    onSuccess: cellText =>
      navigation.navigate('Reminder', {
        workFileId,
        hearing: {
          title: t('case.hearingTitle', { caseNumber }),
          caseRef: caseNumber,
          court: t(`portals.${court}`),
          dayMs: parseHearingDate(cellText ?? '')?.getTime(),
        },
      }),
  });

  return (
    <BrowserScreen
      title={t('kinds.case.title')}
      subtitle={summary}
      browser={browser}
      workFileId={workFileId}
      subject={{ title: summary, query: caseNumber, lookupKind: 'case', villageCode: null }}
      panel={
        <AssistancePanel
          assistance={assistance}
          values={[{ label: t('case.number'), value: caseNumber }]}
        />
      }
      action={{
        label: t('case.addHearing'),
        isBusy: addHearing.isPending,
        onPress: () => addHearing.mutate(),
      }}
      onBack={onBack}
    />
  );
}

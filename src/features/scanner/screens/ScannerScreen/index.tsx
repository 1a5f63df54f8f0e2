import { useQuery } from '@tanstack/react-query';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Screen, StateView } from '@/components/ui';
import { useServices } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

import { PageCapture } from '../../components/PageCapture';
import { useDiscardScan } from '../../hooks/useDiscardScan';
import { readScanDraft } from '../../services/scanDraft';

/** Starts a scan, unless an unfinished one has to be continued or discarded first. */
export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactElement {
  const { t } = useTranslation('scanner');
  const services = useServices();
  const destination = route.params ?? {};
  // Read once: the pages that this screen adds are not an earlier draft.
  const earlierDraft = useQuery({
    queryKey: ['earlierScanDraft', route.key],
    queryFn: () => readScanDraft(services),
    staleTime: Infinity,
  });
  const discardScan = useDiscardScan(earlierDraft.refetch);

  return (
    <QueryScreen query={earlierDraft} title={t('title')} onBack={navigation.goBack}>
      {draft =>
        draft ? (
          <Screen title={t('title')} onBack={navigation.goBack}>
            <StateView
              icon={ScanLine}
              title={t('unfinished.title')}
              message={t('unfinished.message', { count: draft.pages.length })}
              action={{
                label: t('unfinished.resume'),
                onPress: () => navigation.replace('ScanReview', { destination: draft.destination }),
              }}
              secondaryAction={{ label: t('unfinished.startNew'), onPress: discardScan }}
            />
          </Screen>
        ) : (
          <PageCapture
            destination={destination}
            onFinished={() => navigation.replace('ScanReview', { destination })}
            onClose={navigation.goBack}
          />
        )
      }
    </QueryScreen>
  );
}

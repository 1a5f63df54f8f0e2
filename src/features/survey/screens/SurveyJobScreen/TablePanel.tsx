import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/modules/services';

import { readPortalTable } from '../../engine';
import { createCountOptions, formatAddition } from '../../services/describeGata';
import { addPortalGatas } from '../../services/listEdits';
import { PanelLayout } from './PanelLayout';
import type { PanelProps } from './types';

/** Builds the list from the table that the portal shows, one page at a time. */
export function TablePanel({ portal, progress, onSetPurpose }: PanelProps): ReactElement {
  const { t } = useTranslation(['survey', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const getErrorMessage = useErrorMessage();
  const jobId = progress.job.id;
  const { mutate, data, error, isPending } = useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: async () =>
      addPortalGatas(services, jobId, await readPortalTable(portal.browser.session)),
  });
  const openEditor = (): void => {
    onSetPurpose(undefined);
    navigation.navigate('SurveyList', { jobId });
  };

  const actions = (
    <>
      {data && (
        <Button isFlexible variant="secondary" label={t('common:done')} onPress={openEditor} />
      )}
      <Button
        isFlexible
        label={t('table.take')}
        isBusy={isPending}
        isDisabled={portal.browser.failure !== null}
        onPress={mutate}
      />
    </>
  );
  return (
    <PanelLayout actions={actions}>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {data && (
        <Banner
          tone={data.unusableCount > 0 ? 'warning' : 'primary'}
          title={formatAddition(t, data)}
          message={
            data.unusableCount > 0
              ? t('table.unusable', createCountOptions(data.unusableCount))
              : t('table.nextPage')
          }
        />
      )}
      {!error && !data && (
        <Banner icon={Table} title={t('table.title')} message={t('table.message')} />
      )}
    </PanelLayout>
  );
}

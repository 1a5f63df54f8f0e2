import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui';
import { APPLICATION_STATUSES, type ApplicationStatus } from '@/database/schema/applications';
import { getApplicationUrl } from '@/domain/portals/portalList';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { updateApplication } from '@/modules/applications';
import { usePortalBrowser } from '@/modules/portals';
import { useServices } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

import { BrowserScreen } from '../../components/BrowserScreen';
import { CopyableValues } from '../../components/CopyableValues';

export function PortalScreen({ navigation, route }: ScreenProps<'Portal'>): ReactElement {
  const { t } = useTranslation('records');
  const { portalId, application } = route.params;
  const initialUrl = application && getApplicationUrl(portalId, application.number);
  const browser = usePortalBrowser({ portalId, initialUrl });
  const statusSheet = useDisclosure();
  const title = t(`portals.${portalId}`);
  const number = application?.number ?? '';
  return (
    <>
      <BrowserScreen
        title={title}
        browser={browser}
        subject={{
          title: `${title} ${number}`.trim(),
          query: number,
          lookupKind: null,
          villageCode: null,
        }}
        panel={
          application && (
            <CopyableValues values={[{ label: t('application.number'), value: number }]} />
          )
        }
        action={application && { label: t('application.recordStatus'), onPress: statusSheet.open }}
        onBack={navigation.goBack}
        onHardwareBack={browser.canGoBack && !browser.failure ? browser.goBack : undefined}
      />
      {application && (
        <StatusSheet
          applicationId={application.id}
          isVisible={statusSheet.isOpen}
          onClose={statusSheet.close}
        />
      )}
    </>
  );
}

interface StatusSheetProps {
  applicationId: string;
  isVisible: boolean;
  onClose: () => void;
}

function StatusSheet({ applicationId, ...sheetProps }: StatusSheetProps): ReactElement {
  const { t } = useTranslation(['records', 'applications']);
  const services = useServices();
  const showToast = useToast();
  const recordStatus = useMutation({
    mutationFn: (status: ApplicationStatus) =>
      updateApplication(services, applicationId, {
        status,
        lastChecked: services.ports.clock.now(),
      }),
    onSuccess: () => showToast({ message: t('application.statusRecorded') }),
  });
  return (
    <OptionSheet
      {...sheetProps}
      title={t('application.recordStatus')}
      options={APPLICATION_STATUSES.map(value => ({
        value,
        label: t(`applications:statuses.${value}`),
      }))}
      value={recordStatus.variables ?? null}
      onChange={status => recordStatus.mutate(status)}
    />
  );
}

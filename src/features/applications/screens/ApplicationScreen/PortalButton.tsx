import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { findPortalId } from '@/modules/applications/applicationPortals';

import type { ApplicationForm } from './useApplicationForm';

interface PortalButtonProps {
  applicationId: string;
  form: ApplicationForm;
}

/** Opens the application's portal. A portal that the user named has no address, and no button. */
export function PortalButton({ applicationId, form }: PortalButtonProps): ReactElement | null {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const [portal, number] = useWatch({ control: form.control, name: ['portal', 'number'] });
  const portalId = findPortalId(portal);
  if (!portalId) return null;
  return (
    <Button
      variant="secondary"
      icon={Landmark}
      label={t('application.open')}
      onPress={() =>
        navigation.navigate('Portal', { portalId, application: { id: applicationId, number } })
      }
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Button, Screen } from '@/components/ui';
import { type ApplicationFields, useApplication } from '@/modules/applications';
import type { ScreenProps } from '@/navigation/types';

import { IdentityFields } from './IdentityFields';
import { PortalButton } from './PortalButton';
import { TrackingFields } from './TrackingFields';
import { useApplicationForm } from './useApplicationForm';

const NEW_APPLICATION: ApplicationFields = {
  number: '',
  portal: 'igrs',
  applicant: '',
  subject: '',
  status: 'submitted',
  lastChecked: null,
  dueAt: null,
  workFileId: null,
};

export function ApplicationScreen({ route }: ScreenProps<'Application'>): ReactElement {
  const { applicationId, workFileId = null } = route.params ?? {};
  return applicationId ? (
    <SavedApplication applicationId={applicationId} />
  ) : (
    <ApplicationEditor defaultValues={{ ...NEW_APPLICATION, workFileId }} />
  );
}

function SavedApplication({ applicationId }: { applicationId: string }): ReactElement {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const query = useApplication(applicationId);
  return (
    <QueryScreen query={query} title={t('title')} onBack={navigation.goBack}>
      {application => (
        <ApplicationEditor
          key={application.id}
          applicationId={application.id}
          defaultValues={application}
        />
      )}
    </QueryScreen>
  );
}

interface ApplicationEditorProps {
  applicationId?: string;
  defaultValues: ApplicationFields;
}

function ApplicationEditor({ applicationId, defaultValues }: ApplicationEditorProps): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const navigation = useNavigation();
  const { form, isSaving, save, remove } = useApplicationForm(applicationId, defaultValues);
  return (
    <Screen
      title={t(applicationId ? 'title' : 'new')}
      onBack={navigation.goBack}
      actions={
        applicationId
          ? [{ icon: Trash2, label: t('common:delete'), onPress: () => remove(applicationId) }]
          : []
      }
      footer={<Button label={t('common:save')} isBusy={isSaving} onPress={save} />}
    >
      <IdentityFields form={form} />
      {applicationId && <PortalButton applicationId={applicationId} form={form} />}
      <TrackingFields form={form} />
    </Screen>
  );
}

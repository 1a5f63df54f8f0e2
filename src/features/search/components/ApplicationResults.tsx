import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionHeader } from '@/components/ui';
import type { Application } from '@/database/schema/applications';
import { useToday } from '@/hooks/useToday';
import { ApplicationRow } from '@/modules/applications/ApplicationRow';

export function ApplicationResults({
  applications,
}: {
  applications: Application[];
}): ReactElement {
  const { t } = useTranslation('work');
  const today = useToday();
  return (
    <>
      <SectionHeader title={t('sections.applications')} />
      <RowGroup>
        {applications.map(application => (
          <ApplicationRow key={application.id} application={application} today={today} />
        ))}
      </RowGroup>
    </>
  );
}

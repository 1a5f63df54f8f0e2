import { useMutation } from '@tanstack/react-query';
import Images from 'lucide-react-native/icons/images';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet, SwitchRow } from '@/components/ui';
import type { SurveyJob } from '@/database/schema/survey';
import type { Disclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/modules/services';

import { type JobChanges, updateJob } from '../../engine';

interface RunOptionsSheetProps {
  sheet: Disclosure;
  job: SurveyJob;
  /** Null when no gata has failed. */
  onRetry: (() => void) | null;
}

export function RunOptionsSheet({ sheet, job, onRetry }: RunOptionsSheetProps): ReactElement {
  const { t } = useTranslation('survey');
  const services = useServices();
  const { mutate: change } = useMutation({
    mutationFn: (changes: JobChanges) => updateJob(services, job.id, changes),
  });
  return (
    <Sheet isFlush isVisible={sheet.isOpen} title={t('job.options')} onClose={sheet.close}>
      {job.passKind === 'reviewer' ? (
        <SwitchRow
          icon={Images}
          title={t('job.stopsOnPhotos')}
          subtitle={t('job.stopsOnPhotosHint')}
          value={job.stopsOnPhotos}
          onChange={stopsOnPhotos => change({ stopsOnPhotos })}
        />
      ) : (
        <SwitchRow
          icon={PencilLine}
          title={t('job.fillOnly')}
          subtitle={t('job.fillOnlyHint')}
          value={job.isFillOnly}
          onChange={isFillOnly => change({ isFillOnly })}
        />
      )}
      {onRetry && (
        <ListRow
          icon={RotateCcw}
          title={t('job.retryFailed')}
          trailing={null}
          onPress={() => {
            sheet.close();
            onRetry();
          }}
        />
      )}
    </Sheet>
  );
}

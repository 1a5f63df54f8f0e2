import CloudDownload from 'lucide-react-native/icons/cloud-download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, ProgressBar, Row, Text } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatByteSize } from '@/i18n/quantities';
import type { DownloadPlan } from '@/modules/map';

import { describeArea } from '../../components/describeArea';
import type { AreaDownload } from '../../hooks/useAreaDownload';

export function DownloadEstimate({
  plan,
  onStart,
}: {
  plan: DownloadPlan;
  onStart: () => void;
}): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const isOnline = useIsOnline();
  return (
    <>
      {/* The same two lines in both states: a taller panel would shrink the area that it describes. */}
      <Column aria-live="polite">
        <Text variant="title" color={plan.isTooLarge ? 'warning' : 'text'} numberOfLines={1}>
          {plan.isTooLarge
            ? t('download.tooLarge')
            : t('download.estimate', { size: formatByteSize(plan.estimatedBytes) })}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={1}>
          {plan.isTooLarge ? t('download.zoomIn') : describeArea(t, plan.bounds)}
        </Text>
      </Column>
      {!isOnline && <Banner tone="warning" icon={WifiOff} message={t('common:errors.offline')} />}
      <Button
        icon={CloudDownload}
        label={t('download.start')}
        isDisabled={plan.isTooLarge || !isOnline}
        onPress={onStart}
      />
    </>
  );
}

export function DownloadProgress({
  download: { completedPercent, error, resume, cancel },
}: {
  download: AreaDownload;
}): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const getErrorMessage = useErrorMessage();
  const status = t(error ? 'download.stopped' : 'download.running', {
    percent: completedPercent,
  });
  return (
    <>
      <Text variant="heading">{status}</Text>
      <ProgressBar
        fraction={completedPercent / 100}
        label={status}
        tone={error ? 'danger' : 'primary'}
      />
      {error ? (
        <Banner tone="danger" message={getErrorMessage(error)} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('download.keepOpen')}
        </Text>
      )}
      <Row>
        <Button isFlexible variant="secondary" label={t('common:cancel')} onPress={cancel} />
        {error && <Button isFlexible label={t('download.resume')} onPress={resume} />}
      </Row>
    </>
  );
}

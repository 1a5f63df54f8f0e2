import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, Sheet, ValueRow } from '@/components/ui';
import { useToast } from '@/hooks/useToast';
import { formatDateTime } from '@/i18n/dates';
import { formatByteSize } from '@/i18n/quantities';
import type { Size } from '@/imaging/geometry';
import { getPhotoPosition, type Photo } from '@/modules/photos';
import { useWorkFileTitle } from '@/modules/workFiles';
import { usePorts } from '@/ports/PortsContext';
import { createStyleHook, spacing } from '@/theme';

import { formatAccuracy, formatCoordinates } from '../services/stampText';

interface PhotoDetailsSheetProps {
  isVisible: boolean;
  photo: Photo;
  imageSize: Size | undefined;
  onClose: () => void;
}

export function PhotoDetailsSheet({
  isVisible,
  photo: { item, meta },
  imageSize,
  onClose,
}: PhotoDetailsSheetProps): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  const styles = useStyles();
  const { clipboard } = usePorts();
  const showToast = useToast();
  const workFileTitle = useWorkFileTitle(item.workFileId);
  const position = getPhotoPosition(meta);

  const rows = [
    { label: t('viewer.origin'), value: meta && t(`viewer.origins.${meta.origin}`) },
    {
      label: t(meta?.takenAt ? 'viewer.takenAt' : 'viewer.addedAt'),
      value: formatDateTime(meta?.takenAt ?? item.createdAt),
    },
    { label: t('viewer.coordinates'), value: position && formatCoordinates(position, ',\n') },
    { label: t('viewer.accuracy'), value: position && formatAccuracy(t, position.accuracyM) },
    { label: t('viewer.workFile'), value: workFileTitle },
    {
      label: t('viewer.dimensions'),
      value: imageSize && `${imageSize.width} × ${imageSize.height}`,
    },
    { label: t('viewer.size'), value: formatByteSize(item.sizeBytes) },
  ];

  return (
    <Sheet isFlush isVisible={isVisible} title={t('viewer.details')} onClose={onClose}>
      {rows.map(
        ({ label, value }) => value && <ValueRow key={label} label={label} value={value} />,
      )}
      {position && (
        <Column gap="md" style={styles.footer}>
          {meta?.isMocked && <Banner tone="danger" message={t('stamp.mocked')} />}
          <Button
            variant="secondary"
            icon={Copy}
            label={t('viewer.copyCoordinates')}
            onPress={() => {
              clipboard.setText(`${position.lat.toFixed(6)}, ${position.lng.toFixed(6)}`);
              onClose();
              showToast({ message: t('common:copied') });
            }}
          />
        </Column>
      )}
    </Sheet>
  );
}

const useStyles = createStyleHook(() => ({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));

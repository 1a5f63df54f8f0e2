import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui';
import { getHostName } from '@/domain/portals/navigationPolicy';
import { formatDateTime } from '@/i18n/dates';
import { createStyleHook, spacing } from '@/theme';

import { usePortalPdf } from './portalPdfService';

/** Where and when a portal record was fetched. A downloaded file does not say so itself. */
export function PortalSourceNote({ itemId }: { itemId: string }): ReactElement | null {
  const { t } = useTranslation('records');
  const styles = useStyles();
  const { data: record } = usePortalPdf(itemId);
  if (!record) return null;
  const portal = t(`portals.${record.sourcePortal}`);
  return (
    <Column style={styles.note}>
      <Text variant="captionStrong" color="info">
        {t('stamp.source', { portal, time: formatDateTime(record.fetchedAt) })}
      </Text>
      <Text variant="caption" color="info">
        {`${getHostName(record.sourceUrl)} · ${t(record.isOriginal ? 'stamp.original' : 'stamp.capture')}`}
      </Text>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  note: {
    gap: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.infoTint,
  },
}));

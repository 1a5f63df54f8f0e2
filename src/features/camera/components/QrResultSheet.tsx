import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button, Column, IconTile, Row, Sheet, Text } from '@/components/ui';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { usePorts } from '@/ports/PortsContext';
import { createStyleHook, radii, spacing } from '@/theme';

import { parseWebLink, type WebLink } from '../services/webLink';

export function QrResultSheet({
  text,
  onClose,
}: {
  text: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  const styles = useStyles();
  const { clipboard } = usePorts();
  const confirm = useConfirm();
  const showToast = useToast();
  const link = parseWebLink(text);

  async function copyText(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('qr.copyTitle'),
      message: t('qr.copyMessage'),
      confirmLabel: t('common:copy'),
    });
    if (!isConfirmed) return;
    clipboard.setText(text);
    showToast({ message: t('common:copied') });
  }

  const openLink = useMutation({
    mutationFn: async ({ host, href }: WebLink) => {
      const isConfirmed = await confirm({
        title: t('qr.openTitle'),
        message: t('qr.openMessage', { host }),
        confirmLabel: t('common:open'),
      });
      if (isConfirmed) await Linking.openURL(href);
    },
  });

  return (
    <Sheet isVisible title={t('qr.resultTitle')} onClose={onClose}>
      {link && (
        <Row gap="md">
          <IconTile icon={Globe} tone="info" />
          <Column isFlexible>
            <Text variant="caption" color="textSecondary">
              {t('qr.website')}
            </Text>
            <Text variant="heading">{link.host}</Text>
          </Column>
        </Row>
      )}
      <Text style={styles.decodedText}>{text}</Text>
      <Row>
        <Button
          isFlexible
          variant={link ? 'secondary' : 'primary'}
          icon={Copy}
          label={t('common:copy')}
          onPress={() => void copyText()}
        />
        {link && (
          <Button
            isFlexible
            icon={ExternalLink}
            label={t('common:open')}
            onPress={() => openLink.mutate(link)}
          />
        )}
      </Row>
      <Button variant="text" label={t('qr.scanAgain')} onPress={onClose} />
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  decodedText: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));

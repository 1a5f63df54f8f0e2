import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requireBackend } from '@/api';
import { useToast } from '@/hooks/useToast';
import { usePorts } from '@/ports/PortsContext';
import { formatWebLink, type ShareLink } from '@contracts/shareAccess';

export function useLinkActions(): Record<'sendLink' | 'copyLink', (link: ShareLink) => void> {
  const { t } = useTranslation(['shares', 'common']);
  const ports = usePorts();
  const showToast = useToast();
  const formatUrl = (link: ShareLink): string => formatWebLink(requireBackend(ports).apiUrl, link);
  const send = useMutation({
    mutationFn: (link: ShareLink) =>
      ports.shareSheet.sendText(`${t('link.message')}\n${formatUrl(link)}`),
  });
  return {
    sendLink: send.mutate,
    copyLink: link => {
      ports.clipboard.setText(formatUrl(link));
      showToast({ message: t('common:copied') });
    },
  };
}

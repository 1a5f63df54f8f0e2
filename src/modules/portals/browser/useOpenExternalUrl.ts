import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { AppError } from '@/domain/AppError';
import { getHostName } from '@/domain/portals/navigationPolicy';
import { findPortalByUrl } from '@/domain/portals/portalList';
import { useConfirm } from '@/hooks/useConfirm';

/** Returns the function that opens a URL in another app. It asks first for an unlisted host. */
export function useOpenExternalUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation('records');
  const confirm = useConfirm();
  const { mutate: openUrl } = useMutation({
    mutationFn: (url: string) =>
      Linking.openURL(url).catch((error: unknown) => {
        throw new AppError('portalLinkUnsupported', `No application opens the URL: ${error}`);
      }),
  });
  return async url => {
    const isAllowed =
      findPortalByUrl(url) !== undefined ||
      (await confirm({
        title: t('browser.external.title'),
        message: t('browser.external.message', {
          address: url.startsWith('http') ? getHostName(url) : url.replace(/\?.*/, ''),
        }),
        confirmLabel: t('browser.external.confirm'),
      }));
    if (isAllowed) openUrl(url);
  };
}

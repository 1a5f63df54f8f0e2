import { useMutation, useQueryClient } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/api';
import { ActionSheet, RowGroup, SectionHeader, type SheetAction, StateView } from '@/components/ui';
import { useConfirm } from '@/hooks/useConfirm';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDateTime } from '@/i18n/dates';
import { useEntitlement } from '@/modules/entitlements';
import { usePorts } from '@/ports/PortsContext';
import {
  enableShare,
  hasShareEnded,
  MAX_FREE_SHARE_COUNT,
  revokeShare,
} from '@contracts/api/shares';

import { useLinkActions } from '../../hooks/useLinkActions';
import { type ListedShare, SHARE_LIST_KEY, type ShareLists } from '../../hooks/useShareList';
import { ShareRow } from './ShareRow';

function getShareTitle(share: ListedShare): string {
  return share.title ?? formatDateTime(new Date(share.createdAt));
}

function useShareActions(): (share: ListedShare) => (SheetAction | false)[] {
  const { t } = useTranslation('shares');
  const ports = usePorts();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const { sendLink, copyLink } = useLinkActions();
  const update = useMutation({
    mutationFn: ({ endpoint, shareId }: { endpoint: typeof revokeShare; shareId: string }) =>
      callApi(ports, endpoint, { shareId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [SHARE_LIST_KEY] }),
  });

  async function confirmRevocation(shareId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('revoke.title'),
      message: t('revoke.message'),
      confirmLabel: t('revoke.action'),
      isDestructive: true,
    });
    if (isConfirmed) update.mutate({ endpoint: revokeShare, shareId });
  }

  return ({ id: shareId, status, linkKey: key }) => [
    (status === 'locked' || status === 'disabled') && {
      icon: LockOpen,
      label: t('list.enable'),
      description: t('list.enableHint'),
      onPress: () => update.mutate({ endpoint: enableShare, shareId }),
    },
    ...(key && status !== 'uploading'
      ? [
          { icon: Send, label: t('link.send'), onPress: () => sendLink({ shareId, key }) },
          { icon: Copy, label: t('link.copy'), onPress: () => copyLink({ shareId, key }) },
        ]
      : []),
    {
      icon: Ban,
      label: t('revoke.action'),
      isDestructive: true,
      onPress: () => void confirmRevocation(shareId),
    },
  ];
}

export function SentShares({ active, ended }: Pick<ShareLists, 'active' | 'ended'>): ReactElement {
  const { t } = useTranslation('shares');
  const { isPro } = useEntitlement();
  const listActions = useShareActions();
  const menu = useDisclosure();
  const [selectedShare, setSelectedShare] = useState<ListedShare | null>(null);

  if (active.length + ended.length === 0)
    return <StateView icon={Share2} title={t('list.noneSent')} message={t('list.noneSentHint')} />;

  function openMenu(share: ListedShare): void {
    setSelectedShare(share);
    menu.open();
  }

  const renderSection = (title: string, shares: ListedShare[]): ReactElement | false =>
    shares.length > 0 && (
      <>
        <SectionHeader title={title} />
        <RowGroup>
          {shares.map(share => (
            <ShareRow
              key={share.id}
              share={share}
              title={getShareTitle(share)}
              detail={share.recipientName ?? t('create.link.label')}
              onPress={hasShareEnded(share.status) ? undefined : () => openMenu(share)}
            />
          ))}
        </RowGroup>
      </>
    );

  return (
    <>
      {renderSection(
        isPro
          ? t('list.active')
          : t('list.activeOfLimit', { used: active.length, limit: MAX_FREE_SHARE_COUNT }),
        active,
      )}
      {renderSection(t('list.ended'), ended)}
      <ActionSheet
        isVisible={menu.isOpen}
        title={selectedShare ? getShareTitle(selectedShare) : ''}
        actions={selectedShare ? listActions(selectedShare) : []}
        onClose={menu.close}
      />
    </>
  );
}

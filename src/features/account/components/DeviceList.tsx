import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, IconButton, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useConfirm } from '@/hooks/useConfirm';
import { formatDateTime } from '@/i18n/dates';
import { removeDevice, useAccountMutation } from '@/modules/account';
import { useAccountTime } from '@/modules/entitlements';
import {
  type Account,
  type Device,
  getCurrentDevice,
  MAX_PRO_DEVICE_COUNT,
} from '@contracts/api/accounts';
import { hasActivePro } from '@contracts/api/entitlements';

export function DeviceList({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('account');
  const now = useAccountTime(account);
  const confirm = useConfirm();
  const remove = useAccountMutation(removeDevice);
  const isProAccount = hasActivePro(account.entitlements, now);
  const isOverLimit = isProAccount && !getCurrentDevice(account)?.hasProSlot;
  const devices = [...account.devices].sort((first, second) =>
    second.lastSeen.localeCompare(first.lastSeen),
  );

  async function confirmRemoval({ id, name }: Device): Promise<void> {
    const isConfirmed = await confirm({
      title: t('devices.remove', { name }),
      message: t('devices.removeMessage'),
      confirmLabel: t('devices.confirmRemove'),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate(id);
  }

  const describeDevice = ({ isCurrent, lastSeen, hasProSlot }: Device): string =>
    [
      isCurrent
        ? t('devices.current')
        : t('devices.lastSeen', { time: formatDateTime(new Date(lastSeen)) }),
      isProAccount && hasProSlot && t('tiers.pro'),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <SectionHeader title={t('devices.title')} />
      {isOverLimit && (
        <Banner
          tone="warning"
          title={t('devices.limitTitle', { limit: MAX_PRO_DEVICE_COUNT })}
          message={t('devices.limitMessage')}
        />
      )}
      <RowGroup>
        {devices.map(device => (
          <ListRow
            key={device.id}
            icon={Smartphone}
            title={device.name}
            subtitle={describeDevice(device)}
            trailing={
              !device.isCurrent && (
                <IconButton
                  icon={Trash}
                  color="danger"
                  label={t('devices.remove', { name: device.name })}
                  isDisabled={remove.isPending}
                  onPress={() => void confirmRemoval(device)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Column,
  type IconComponent,
  ListRow,
  RowGroup,
  Screen,
  Text,
} from '@/components/ui';
import { getMimeType, removeExtension } from '@/domain/fileNames';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';
import { formatDate } from '@/i18n/dates';
import { formatByteSize } from '@/i18n/quantities';
import type { ArchiveJobOptions } from '@/modules/archive';
import { ITEM_ICONS, ITEM_ROUTES } from '@/modules/items';

import { TransferScreen } from '../../components/TransferScreen';
import { useTransfer } from '../../hooks/useTransfer';
import type { ImportedShare } from '../../services/importShare';
import type { ShareReader } from '../../services/openShareReader';

const MAX_LISTED_FILE_COUNT = 30;
const MEDIA_ICONS: Record<string, IconComponent> = {
  image: ITEM_ICONS.photo,
  audio: ITEM_ICONS.voice,
  text: ITEM_ICONS.note,
};

function getFileIcon(name: string): IconComponent {
  const [mediaType = ''] = getMimeType(name).split('/');
  return MEDIA_ICONS[mediaType] ?? ITEM_ICONS.pdf;
}

export function ShareContent({ reader }: { reader: ShareReader }): ReactElement {
  const { t } = useTranslation(['shares', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { mutation, fraction, cancel } = useTransfer(
    ({ importContent }: ShareReader, options: ArchiveJobOptions) => importContent(options),
  );
  const { summary, index } = reader;
  const files = index.files.flatMap(file => (file.name ? [{ ...file, name: file.name }] : []));

  function showImportedWork({ workFileId, items }: ImportedShare): void {
    const onlyItem = workFileId === null && items.length === 1 ? items[0] : undefined;
    showToast({ message: t(workFileId ? 'viewer.addedFile' : 'viewer.addedItems') });
    navigation.dispatch(
      onlyItem
        ? StackActions.replace(ITEM_ROUTES[onlyItem.kind], { itemId: onlyItem.id })
        : StackActions.replace('WorkFile', { workFileId }),
    );
  }

  if (mutation.isPending)
    return (
      <TransferScreen
        title={t('viewer.title')}
        status={t('viewer.downloading')}
        fraction={fraction}
        onCancel={cancel}
      />
    );

  const details = [
    summary.senderName && t('from', { name: summary.senderName }),
    formatByteSize(summary.sizeBytes),
    t('until', { date: formatDate(new Date(summary.endsAt)) }),
  ];
  const footer = (
    <Column gap="md">
      {mutation.error && <Banner tone="warning" message={getErrorMessage(mutation.error)} />}
      <Button
        icon={Download}
        label={t(mutation.error ? 'common:retry' : 'viewer.add')}
        onPress={() => mutation.mutate(reader, { onSuccess: showImportedWork })}
      />
    </Column>
  );

  return (
    <Screen title={t('viewer.title')} onBack={navigation.goBack} footer={footer}>
      <Column>
        <Text variant="title">{index.title}</Text>
        <Text variant="detail" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Banner tone="info" message={t('viewer.addHint')} />
      {files.length > 0 && (
        <RowGroup>
          {files.slice(0, MAX_LISTED_FILE_COUNT).map(({ path, name, sizeBytes }) => (
            <ListRow
              key={path}
              icon={getFileIcon(name)}
              title={removeExtension(name)}
              subtitle={formatByteSize(sizeBytes)}
            />
          ))}
        </RowGroup>
      )}
      {files.length > MAX_LISTED_FILE_COUNT && (
        <Text color="textSecondary" align="center">
          {t('viewer.more', { remaining: files.length - MAX_LISTED_FILE_COUNT })}
        </Text>
      )}
    </Screen>
  );
}

import Copy from 'lucide-react-native/icons/copy';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextPromptSheet } from '@/components/TextPromptSheet';
import { Card, Column, IconButton, IconTile, ListRow, Row, RowGroup, Text } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { saveDisplayName, useAccountMutation } from '@/modules/account';
import { useProfile } from '@/modules/profile';
import { usePorts } from '@/ports/PortsContext';
import { type Account, MAX_NAME_LENGTH } from '@contracts/api/accounts';

/** The name and the code by which colleagues find the user. */
export function IdentityCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { clipboard } = usePorts();
  const showToast = useToast();
  const nameSheet = useDisclosure();
  const { data: profile } = useProfile();
  const saveName = useAccountMutation(saveDisplayName);
  const spacedCode = `${account.colleagueCode.slice(0, 4)} ${account.colleagueCode.slice(4)}`;
  const copyCode = (): void => {
    clipboard.setText(account.colleagueCode);
    showToast({ message: t('common:copied') });
  };
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={UserRound} size={56} isRound />}
          title={account.name || t('name.prompt')}
          subtitle={account.email}
          isDisabled={saveName.isPending}
          onPress={nameSheet.open}
        />
      </RowGroup>
      <Card tone="primary">
        <Row>
          <Column isFlexible>
            <Text variant="captionStrong" color="textSecondary">
              {t('colleagueCode.title')}
            </Text>
            <Text variant="title" color="primary" selectable>
              {spacedCode}
            </Text>
          </Column>
          <IconButton icon={Copy} color="primary" label={t('common:copy')} onPress={copyCode} />
        </Row>
        <Text variant="caption">{t('colleagueCode.hint')}</Text>
      </Card>
      <TextPromptSheet
        isVisible={nameSheet.isOpen}
        title={t('name.title')}
        label={t('name.label')}
        initialText={saveName.variables ?? (account.name || (profile?.name ?? ''))}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={saveName.mutate}
        onClose={nameSheet.close}
      />
    </>
  );
}

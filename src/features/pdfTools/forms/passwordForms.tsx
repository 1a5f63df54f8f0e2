import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Text } from '@/components/ui';
import { PasswordField } from '@/modules/documents';
import { OptionsScreen, type ToolFormProps } from '@/modules/toolFlow';

import { useOperation } from '../hooks/useOperation';

/** AES-256 uses the first 127 bytes, and a Devanagari letter takes three. */
const MAX_PASSWORD_LENGTH = 40;

export function RemovePasswordForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation(['pdfTools', 'documents']);
  const runOperation = useOperation(props);
  const isEncrypted = props.inputs.list.some(input => input.info?.isEncrypted);
  return (
    <OptionsScreen
      setup={props}
      onSubmit={isEncrypted ? () => runOperation('remove-password', props.source) : undefined}
    >
      <Text variant="detail">
        {t(isEncrypted ? 'passwordDropped' : 'documents:errors.pdfNotEncrypted')}
      </Text>
    </OptionsScreen>
  );
}

export function AddPasswordForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const runOperation = useOperation(props);
  const [newPassword, setNewPassword] = useState('');
  const [repeatedPassword, setRepeatedPassword] = useState('');
  const isConfirmed = newPassword !== '' && newPassword === repeatedPassword;
  const submit = () =>
    runOperation('add-password', { ...props.source, newPassword }, { password: newPassword });
  return (
    <OptionsScreen setup={props} onSubmit={isConfirmed ? submit : undefined}>
      <PasswordField
        label={t('password.new')}
        maxLength={MAX_PASSWORD_LENGTH}
        value={newPassword}
        onChangeText={setNewPassword}
      />
      <PasswordField
        label={t('password.repeat')}
        maxLength={MAX_PASSWORD_LENGTH}
        value={repeatedPassword}
        error={newPassword.startsWith(repeatedPassword) ? undefined : t('password.mismatch')}
        onChangeText={setRepeatedPassword}
      />
      <Banner tone="warning" message={t('password.warning')} />
    </OptionsScreen>
  );
}

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, IconButton, Text, TextField, type TextFieldProps } from '@/components/ui';
import { hasErrorKind } from '@/domain/AppError';

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation('documents');
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          label={t(isShown ? 'password.hide' : 'password.show')}
          color="textSecondary"
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

interface PasswordFormProps {
  /** Why the last attempt to open the file failed. */
  error: unknown;
  isBusy: boolean;
  onSubmit: (password: string) => void;
}

/** Asks for the password of a PDF. */
export function PasswordForm({ error, isBusy, onSubmit }: PasswordFormProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const [password, setPassword] = useState('');
  return (
    <Column gap="md">
      <Text variant="detail" color="textSecondary">
        {t('password.message')}
      </Text>
      <PasswordField
        label={t('password.label')}
        value={password}
        error={hasErrorKind(error, 'pdfPasswordWrong') ? t('errors.pdfPasswordWrong') : undefined}
        onChangeText={setPassword}
        onSubmitEditing={() => onSubmit(password)}
      />
      <Button
        label={t('common:open')}
        isBusy={isBusy}
        isDisabled={password === ''}
        onPress={() => onSubmit(password)}
      />
    </Column>
  );
}

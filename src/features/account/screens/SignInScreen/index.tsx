import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, IconTile, Screen, Text, TextField } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/types';
import {
  emailSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@contracts/api/accounts';

import { CodeInput } from '../../components/CodeInput';
import { useSignIn } from '../../hooks/useSignIn';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const [emailText, setEmailText] = useState('');
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);
  const [code, setCode] = useState('');
  const signIn = useSignIn(
    () => setCode(''),
    () => {
      showToast({ message: t('signIn.done') });
      navigation.goBack();
    },
  );
  const { email, error } = signIn;

  const sendCode = (): void => {
    const parsed = emailSchema.safeParse(emailText);
    setIsEmailInvalid(!parsed.success);
    if (parsed.success) signIn.sendCode(parsed.data);
  };
  const changeCode = (newCode: string): void => {
    setCode(newCode);
    if (newCode !== code && newCode.length === SIGN_IN_CODE_LENGTH) signIn.submitCode(newCode);
  };

  const mainAction = email ? (
    <Button
      label={t('signIn.verify')}
      isBusy={signIn.isVerifying}
      isDisabled={code.length < SIGN_IN_CODE_LENGTH}
      onPress={() => signIn.submitCode(code)}
    />
  ) : (
    <Button
      label={error ? t('common:retry') : t('signIn.sendCode')}
      isBusy={signIn.isSending}
      onPress={sendCode}
    />
  );

  return (
    <Screen title={t('signIn.title')} onBack={navigation.goBack} footer={mainAction}>
      <Column gap="sm">
        <Column align="center">
          <IconTile icon={email ? MailCheck : Mail} size={72} isRound />
        </Column>
        <Text variant="detail" color="textSecondary" align="center">
          {email
            ? t('signIn.codeSent', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })
            : t('signIn.intro')}
        </Text>
      </Column>
      {email ? (
        <CodeInput label={t('signIn.code')} value={code} onChange={changeCode} />
      ) : (
        <TextField
          autoFocus
          label={t('signIn.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          value={emailText}
          error={isEmailInvalid ? t('signIn.emailInvalid') : undefined}
          onChangeText={setEmailText}
          onSubmitEditing={sendCode}
        />
      )}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {email && (
        <Column>
          <Button
            variant="text"
            label={t('signIn.resend')}
            isBusy={signIn.isSending}
            onPress={sendCode}
          />
          <Button variant="text" label={t('signIn.changeEmail')} onPress={signIn.changeEmail} />
        </Column>
      )}
    </Screen>
  );
}

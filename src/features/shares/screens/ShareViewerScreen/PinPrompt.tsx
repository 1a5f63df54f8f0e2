import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, IconTile, Screen, Text, TextField } from '@/components/ui';
import { MAX_SHARE_PIN_LENGTH } from '@contracts/shareAccess';

import { typedPinSchema } from '../../services/shareForm';

interface PinPromptProps {
  /** Why the last PIN was refused. */
  refusal?: string;
  onSubmit: (pin: string) => void;
}

export function PinPrompt({ refusal, onSubmit }: PinPromptProps): ReactElement {
  const { t } = useTranslation(['shares', 'common']);
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);

  function handleSubmit(): void {
    const pin = typedPinSchema.safeParse(text).data;
    setIsMalformed(!pin);
    if (pin) onSubmit(pin);
  }

  return (
    <Screen
      title={t('viewer.title')}
      onBack={navigation.goBack}
      footer={<Button label={t('common:open')} onPress={handleSubmit} />}
    >
      <Column gap="md" align="center">
        <IconTile icon={KeyRound} size={56} isRound />
        <Text variant="heading" align="center">
          {t('pin.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('errors.sharePinRequired')}
        </Text>
      </Column>
      <TextField
        autoFocus
        label={t('pin.label')}
        variant="title"
        keyboardType="number-pad"
        maxLength={MAX_SHARE_PIN_LENGTH}
        value={text}
        error={isMalformed ? t('pin.invalid') : refusal}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
    </Screen>
  );
}

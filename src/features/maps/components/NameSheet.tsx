import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '@/components/ui';

const MAX_NAME_LENGTH = 80;

interface NameFormProps {
  defaultName: string;
  submitLabel: string;
  onSubmit: (name: string) => void;
}

function NameForm({ defaultName, submitLabel, onSubmit }: NameFormProps) {
  const { t } = useTranslation('maps');
  const [name, setName] = useState(defaultName);
  return (
    <>
      <TextField
        label={t('naming.label')}
        hint={t('naming.hint')}
        selectTextOnFocus
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <Button label={submitLabel} onPress={() => onSubmit(name.trim() || defaultName)} />
    </>
  );
}

/** Asks for a map's name, and closes on submit. */
export function NameSheet({
  isVisible,
  onClose,
  onSubmit,
  ...formProps
}: NameFormProps & { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('maps');
  return (
    <Sheet isVisible={isVisible} title={t('naming.title')} onClose={onClose}>
      <NameForm
        {...formProps}
        onSubmit={name => {
          onClose();
          onSubmit(name);
        }}
      />
    </Sheet>
  );
}

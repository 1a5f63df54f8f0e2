import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, type SheetProps, TextField } from './ui';

interface TextPromptProps {
  label: string;
  initialText: string;
  maxLength: number;
  /** Receives trimmed text that is not empty. */
  onSubmit: (text: string) => void;
}

/** A sheet that asks for one line of text, such as a new name. It closes on submission. */
export function TextPromptSheet({
  isVisible,
  title,
  onClose,
  onSubmit,
  ...promptProps
}: TextPromptProps & Pick<SheetProps, 'isVisible' | 'title' | 'onClose'>): ReactElement {
  const handleSubmit = (text: string): void => {
    onClose();
    onSubmit(text);
  };
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} isPersistent>
      <TextPrompt onSubmit={handleSubmit} {...promptProps} />
    </Sheet>
  );
}

function TextPrompt({ label, initialText, maxLength, onSubmit }: TextPromptProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  return (
    <>
      <TextField label={label} maxLength={maxLength} value={text} onChangeText={setText} />
      <Button
        label={t('save')}
        isDisabled={text.trim() === ''}
        onPress={() => onSubmit(text.trim())}
      />
    </>
  );
}

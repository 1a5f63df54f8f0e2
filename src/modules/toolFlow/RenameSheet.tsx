import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Sheet, TextField } from '@/components/ui';

interface RenameSheetProps {
  isVisible: boolean;
  title: string;
  onRename: (title: string) => void;
  onClose: () => void;
}

export function RenameSheet({ isVisible, ...formProps }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={t('rename')} onClose={formProps.onClose} isPersistent>
      <RenameForm {...formProps} />
    </Sheet>
  );
}

function RenameForm({
  title,
  onRename,
  onClose,
}: Omit<RenameSheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const [text, setText] = useState(title);
  return (
    <Column gap="md">
      <TextField label={t('flow.name')} value={text} onChangeText={setText} />
      <Button
        label={t('common:done')}
        isDisabled={text.trim() === ''}
        onPress={() => {
          onRename(text.trim());
          onClose();
        }}
      />
    </Column>
  );
}

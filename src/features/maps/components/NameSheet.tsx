import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextPromptSheet } from '@/components/TextPromptSheet';

const MAX_NAME_LENGTH = 80;

interface NameSheetProps {
  isVisible: boolean;
  initialText: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function NameSheet(props: NameSheetProps): ReactElement {
  const { t } = useTranslation('maps');
  return (
    <TextPromptSheet
      title={t('naming.title')}
      label={t('naming.label')}
      maxLength={MAX_NAME_LENGTH}
      {...props}
    />
  );
}

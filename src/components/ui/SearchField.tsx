import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = props.value !== '' && (
    <IconButton icon={X} label={t('clear')} onPress={() => props.onChangeText('')} />
  );
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      trailing={clearButton}
      {...props}
    />
  );
}

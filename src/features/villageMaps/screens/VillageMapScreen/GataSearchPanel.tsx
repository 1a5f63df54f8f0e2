import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, ChipGroup, Row, Text, TextField } from '@/components/ui';
import { hasErrorKind } from '@/domain/AppError';
import { useErrorMessage } from '@/hooks/useErrorMessage';

const MAX_SUGGESTION_COUNT = 8;

interface GataSearchPanelProps {
  suggestedNumbers: string[];
  foundNumber: string | undefined;
  error: Error | null;
  isSearching: boolean;
  onSearch: (number: string) => void;
}

export function GataSearchPanel({
  suggestedNumbers,
  foundNumber,
  error,
  isSearching,
  onSearch,
}: GataSearchPanelProps): ReactElement {
  const { t } = useTranslation('villageMaps');
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useState('');
  const options = [...new Set(suggestedNumbers)]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(number => ({ value: number, label: number }));

  function search(number: string): void {
    Keyboard.dismiss();
    setText(number);
    onSearch(number);
  }

  function getStatus(): string {
    if (hasErrorKind(error, 'portalOffline')) return t('search.offline');
    if (error) return getErrorMessage(error);
    return foundNumber ? t('search.found', { number: foundNumber }) : t('search.hint');
  }

  return (
    <>
      {options.length > 0 && (
        <ChipGroup options={options} value={foundNumber ?? null} onChange={search} />
      )}
      <Row>
        <TextField
          isFlexible
          isLabelHidden
          label={t('search.label')}
          placeholder={t('search.label')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => search(text)}
          keyboardType="numbers-and-punctuation"
          returnKeyType="search"
          autoCorrect={false}
        />
        <Button label={t('search.find')} isBusy={isSearching} onPress={() => search(text)} />
      </Row>
      <Text variant="caption" color={error ? 'danger' : 'textSecondary'} aria-live="polite">
        {getStatus()}
      </Text>
    </>
  );
}

import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { foldSearchText } from '@/domain/searchText';
import { spacing } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { ChoiceProps } from './options';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;
/** Holds all 75 districts. */
const PAGE_SIZE = 80;

type OptionSheetProps<Value> = ChoiceProps<Value> &
  Pick<SheetProps, 'isVisible' | 'title' | 'onClose'>;

/** A single choice in a bottom sheet, which closes on selection. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const handleChange = (selectedValue: Value): void => {
    sheetProps.onClose();
    onChange(selectedValue);
  };
  return (
    <Sheet isFlush isTall={options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH} {...sheetProps}>
      <OptionList options={options} value={value} onChange={handleChange} />
    </Sheet>
  );
}

/** Radio rows, with a search field when there are many. */
export function OptionList<Value extends string | number>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const foldedQuery = foldSearchText(query.trim());
  const matchingOptions = options.filter(({ label, description = '' }) =>
    foldSearchText(`${label} ${description}`).includes(foldedQuery),
  );
  return (
    <>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <View style={styles.padded}>
          <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      {matchingOptions.slice(0, limit).map(option => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          isDisabled={option.isDisabled}
          trailing={option.value === value ? <Icon icon={Check} color="primary" /> : null}
          onPress={() => onChange(option.value)}
        />
      ))}
      {matchingOptions.length > limit && (
        <Button variant="text" label={t('showMore')} onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
      {matchingOptions.length === 0 && (
        <Text color="textSecondary" align="center" style={styles.padded}>
          {t('noMatches')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

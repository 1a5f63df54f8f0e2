import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChipGroup, Icon, Text, Touchable } from '@/components/ui';
import type { Language } from '@/i18n/languages';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { formatFieldValue } from '../fieldValues';
import type { Field } from '../types';

/** A longer list, such as the districts, only serves to translate the value. */
const MAX_OFFERED_OPTION_COUNT = 10;

interface OptionChipsProps {
  field: Field;
  text: string;
  language: Language;
  onChange: (text: string) => void;
}

/** One-tap answers. A chip replaces a short value; a sentence is appended to a paragraph. */
export function OptionChips({
  field,
  text,
  language,
  onChange,
}: OptionChipsProps): ReactElement | null {
  const labels = field.options?.map(option => option[language]) ?? [];
  if (labels.length === 0 || labels.length > MAX_OFFERED_OPTION_COUNT) return null;
  const printedText = formatFieldValue(field, text, language);

  if (field.type !== 'paragraph') {
    return (
      <ChipGroup
        options={labels.map(label => ({ value: label, label }))}
        value={printedText}
        onChange={onChange}
      />
    );
  }
  return (
    <>
      {labels
        .filter(sentence => !printedText.includes(sentence))
        .map(sentence => (
          <Touchable
            key={sentence}
            style={styles.sentence}
            onPress={() => onChange(`${text.trim()}\n${sentence}`.trim())}
          >
            <Icon icon={Plus} color="primary" size={18} />
            <Text variant="caption" color="primary" style={styles.text}>
              {sentence}
            </Text>
          </Touchable>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  sentence: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});

import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/DateTimeField';
import { Column, IconButton, Row, TextField } from '@/components/ui';
import { formatDate, formatTime } from '@/i18n/dates';
import type { Language } from '@/i18n/languages';
import { useSettings } from '@/modules/settings';
import { VillageField } from '@/modules/villages';
import { usePorts } from '@/ports/PortsContext';

import { VILLAGE } from '../commonFields';
import { type FieldIssue, isNumericField } from '../fieldValues';
import type { Field } from '../types';
import { OptionChips } from './OptionChips';

interface FieldInputProps {
  field: Field;
  text: string;
  issue: FieldIssue | null;
  /** The language in which options are offered. */
  documentLanguage: Language;
  onChange: (text: string) => void;
}

type ControlProps = FieldInputProps & { label: string };

export function FieldInput(props: FieldInputProps): ReactElement {
  const { field, text, onChange } = props;
  const label = field.label[useSettings().lang];
  if (field.id === VILLAGE.id) {
    return (
      <VillageField
        label={label}
        value={text || null}
        onChange={village => onChange(village ?? '')}
      />
    );
  }
  if (field.type === 'date' || field.type === 'time')
    return <DateTimeInput {...props} label={label} />;
  return <TypedInput {...props} label={label} />;
}

function DateTimeInput({ field, label, text, onChange }: ControlProps): ReactElement {
  const { t } = useTranslation('forms');
  const { clock } = usePorts();
  const isDate = field.type === 'date';
  const value = parse(text, isDate ? 'dd/MM/yyyy' : 'HH:mm', clock.now());
  return (
    <Row align="flex-end" gap="xxs">
      <DateTimeField
        isFlexible
        label={label}
        mode={isDate ? 'date' : 'time'}
        value={isValid(value) ? value : null}
        onChange={date => onChange(isDate ? formatDate(date) : formatTime(date))}
      />
      {text !== '' && !field.isRequired && (
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('clearField', { label })}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

function TypedInput({
  field,
  label,
  text,
  issue,
  documentLanguage,
  onChange,
}: ControlProps): ReactElement {
  const { t } = useTranslation('forms');
  // A number is incomplete while it is typed, as in "1," or ".".
  const [isFocused, setIsFocused] = useState(false);
  const isIssueShown = issue !== null && !(isFocused && issue === 'notNumber');
  return (
    <Column>
      <TextField
        label={label}
        value={text}
        error={isIssueShown ? t(`issues.${issue}`) : undefined}
        multiline={field.type === 'paragraph'}
        inputMode={isNumericField(field) ? 'decimal' : 'text'}
        autoCorrect={field.type === 'paragraph'}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <OptionChips field={field} text={text} language={documentLanguage} onChange={onChange} />
    </Column>
  );
}

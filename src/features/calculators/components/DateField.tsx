import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimePicker } from '@/components/DateTimePicker';
import { IconButton } from '@/components/ui';
import { parseDayFirstDate } from '@/domain/dates';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate } from '@/i18n/dates';
import { usePorts } from '@/ports/PortsContext';
import { spacing } from '@/theme';

import { NumberField } from './NumberField';

const DATE_TEXT_LENGTH = 'dd/MM/yyyy'.length;
const ENDS_WITH_DAY_OR_MONTH = /^(\d{1,2}\/)?\d{2}$/;

interface DateFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
}

/** A typed date, because a calendar is slow for one that is decades old. The calendar is offered too. */
export function DateField({ label, value, onChangeText, error }: DateFieldProps): ReactElement {
  const { t } = useTranslation('calculators');
  const { clock } = usePorts();
  const dialog = useDisclosure();
  const date = parseDayFirstDate(value);

  // The number pad has no slash, so one is added after the day and after the month.
  const handleChangeText = (text: string): void => {
    const isDeletion = value.startsWith(text);
    onChangeText(!isDeletion && ENDS_WITH_DAY_OR_MONTH.test(text) ? `${text}/` : text);
  };

  return (
    <>
      <NumberField
        label={label}
        placeholder={t('datePlaceholder')}
        value={value}
        onChangeText={handleChangeText}
        isUnfinished={value.length < DATE_TEXT_LENGTH}
        error={date ? error : t('invalid.date')}
        trailing={
          <View style={styles.calendar}>
            <IconButton
              icon={Calendar}
              label={t('chooseDate')}
              color="primary"
              onPress={dialog.open}
            />
          </View>
        }
      />
      <DateTimePicker
        dialog={dialog}
        mode="date"
        value={date ?? clock.now()}
        onSelect={selectedDate => onChangeText(formatDate(selectedDate))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { marginLeft: -spacing.lg, marginRight: -spacing.md },
});

import { set } from 'date-fns/set';
import { startOfMinute } from 'date-fns/startOfMinute';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate, formatTime } from '@/i18n/dates';
import { usePorts } from '@/ports/PortsContext';

import { DateTimePicker } from './DateTimePicker';
import { type FieldProps, PressableField } from './ui';

interface DateTimeFieldProps extends FieldProps {
  /** The part of `value` that the field edits; the other part is kept. */
  mode?: 'date' | 'time';
  value: Date | null;
  onChange: (value: Date) => void;
  placeholder?: string;
}

export function DateTimeField({
  mode = 'date',
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { clock } = usePorts();
  const dialog = useDisclosure();
  const currentValue = value ?? startOfMinute(clock.now());

  const handleSelect = (selectedValue: Date): void => {
    const [day, time] =
      mode === 'date' ? [selectedValue, currentValue] : [currentValue, selectedValue];
    onChange(startOfMinute(set(day, { hours: time.getHours(), minutes: time.getMinutes() })));
  };

  return (
    <>
      <PressableField
        icon={mode === 'date' ? Calendar : Clock}
        valueText={value && (mode === 'date' ? formatDate(value) : formatTime(value))}
        onPress={dialog.open}
        {...fieldProps}
      />
      <DateTimePicker dialog={dialog} mode={mode} value={currentValue} onSelect={handleSelect} />
    </>
  );
}

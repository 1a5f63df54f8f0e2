import { format, isValid, parse } from 'date-fns';
import { type ReactElement, useState } from 'react';

import { Button, Card, TextField } from '@/components/ui';
import type { DateTimeDialogProps } from '@/ports/dialogs';

const PATTERNS = { date: 'dd/MM/yyyy', time: 'HH:mm' };

/** Takes typed text under its field, where a phone shows the system's calendar or clock. */
export function DateTimeDialog(props: DateTimeDialogProps): ReactElement {
  const pattern = PATTERNS[props.mode];
  const [text, setText] = useState(format(props.value, pattern));
  const typedValue = parse(text, pattern, props.value);
  return (
    <Card testID="date-time-dialog">
      <TextField label={pattern} value={text} onChangeText={setText} />
      <Button
        label={props.confirmLabel}
        isDisabled={!isValid(typedValue)}
        onPress={() => props.onSelect(typedValue)}
      />
      <Button variant="text" label={props.cancelLabel} onPress={props.onCancel} />
    </Card>
  );
}

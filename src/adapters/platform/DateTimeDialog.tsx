import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Button, Modal, Platform, StyleSheet, View } from 'react-native';

import type { DateTimeDialogProps } from '@/ports/dialogs';

// The library's Android component reopens its dialog whenever a callback's identity changes, so
// this one uses the imperative API and opens once per mode.
function AndroidDateTimeDialog(props: DateTimeDialogProps): null {
  const { mode } = props;
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    const { value, confirmLabel, cancelLabel } = latestProps.current;
    DateTimePickerAndroid.open({
      mode,
      value,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => latestProps.current.onSelect(date),
      onDismiss: () => latestProps.current.onCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosDateTimeDialog(props: DateTimeDialogProps): ReactElement {
  const { colors, mode, onCancel, onSelect } = props;
  const [value, setValue] = useState(props.value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View style={[styles.card, { backgroundColor: colors.surface }]}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={value}
            locale={props.locale}
            themeVariant={props.colorScheme}
            accentColor={colors.primary}
            onValueChange={(_event, date) => setValue(date)}
          />
          <View style={styles.actions}>
            <Button title={props.cancelLabel} color={colors.primary} onPress={onCancel} />
            <Button
              title={props.confirmLabel}
              color={colors.primary}
              onPress={() => onSelect(value)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export function DateTimeDialog(props: DateTimeDialogProps): ReactElement {
  const PlatformDialog = Platform.OS === 'android' ? AndroidDateTimeDialog : IosDateTimeDialog;
  return <PlatformDialog {...props} />;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: { borderRadius: 16, padding: 12 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: 16 },
});

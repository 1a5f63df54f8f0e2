import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Disclosure } from '@/hooks/useDisclosure';
import { useIsContentCovered } from '@/hooks/useIsContentCovered';
import { usePorts } from '@/ports/PortsContext';
import { useTheme } from '@/theme';

interface DateTimePickerProps {
  dialog: Disclosure;
  mode: 'date' | 'time';
  value: Date;
  onSelect: (value: Date) => void;
}

/** The system's date or time dialog in the app's language and theme. It closes on selection. */
export function DateTimePicker({
  dialog,
  onSelect,
  ...dialogProps
}: DateTimePickerProps): ReactElement | null {
  const { t, i18n } = useTranslation();
  const { DateTimeDialog } = usePorts();
  const { colors, colorScheme } = useTheme();
  const isContentCovered = useIsContentCovered();
  if (!dialog.isOpen || isContentCovered) return null;
  return (
    <DateTimeDialog
      locale={`${i18n.language}-IN`}
      confirmLabel={t('done')}
      cancelLabel={t('cancel')}
      colorScheme={colorScheme}
      colors={colors}
      onSelect={selectedValue => {
        dialog.close();
        onSelect(selectedValue);
      }}
      onCancel={dialog.close}
      {...dialogProps}
    />
  );
}

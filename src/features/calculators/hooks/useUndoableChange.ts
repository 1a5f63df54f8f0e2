import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';

/** Returns a setter that shows a toast, by default "Cleared", whose Undo restores `value`. */
export function useUndoableChange<Value>(
  value: Value,
  setValue: (value: Value) => void,
): (newValue: Value, message?: string) => void {
  const { t } = useTranslation(['calculators', 'common']);
  const showToast = useToast();
  return (newValue, message = t('cleared')) => {
    setValue(newValue);
    showToast({ message, action: { label: t('common:undo'), onPress: () => setValue(value) } });
  };
}

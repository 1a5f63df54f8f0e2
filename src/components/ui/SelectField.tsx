import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';
import { spacing } from '@/theme';

import { Field, type FieldProps, useControlStyles } from './Field';
import { Icon, type IconComponent } from './Icon';
import type { ChoiceProps } from './options';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PressableFieldProps extends FieldProps {
  valueText: string | null | undefined;
  placeholder?: string;
  icon?: IconComponent;
  onPress: () => void;
}

/** A field that shows a value and opens a picker. */
export function PressableField({
  valueText,
  placeholder,
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: PressableFieldProps): ReactElement {
  const { t } = useTranslation();
  const controlStyles = useControlStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        accessibilityHint={fieldProps.error ?? fieldProps.hint}
        aria-valuetext={valueText ?? undefined}
        onPress={() => onPress()}
        style={[controlStyles.box, Boolean(fieldProps.error) && controlStyles.invalid]}
      >
        <Text color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
          {valueText || (placeholder ?? t('choose'))}
        </Text>
        <Icon icon={icon} color="textSecondary" size={20} />
      </Touchable>
    </Field>
  );
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceProps<Value> & FieldProps & { placeholder?: string }): ReactElement {
  const sheet = useDisclosure();
  const valueText = options.find(option => option.value === value)?.label;
  return (
    <>
      <PressableField valueText={valueText} onPress={sheet.open} {...fieldProps} />
      <OptionSheet
        isVisible={sheet.isOpen}
        title={fieldProps.label}
        onClose={sheet.close}
        {...{ options, value, onChange }}
      />
    </>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, type TextVariant, useTheme } from '@/theme';

import { Field, type FieldProps, useControlStyles } from './Field';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useSheetField } from './useSheetField';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconComponent;
  /** A unit shown after the text. */
  suffix?: string;
  trailing?: ReactNode;
  variant?: TextVariant;
  /** Gives a multiline field the height of a page of notes. */
  isTall?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isFlexible,
  icon,
  suffix,
  trailing,
  variant = 'body',
  isTall,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const controlStyles = useControlStyles();
  const { colors, typography, maxSystemFontScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isInsideSheet = useSheetField(inputProps.value);
  // A sheet rises above the keyboard only for its own input component.
  const Input = isInsideSheet ? BottomSheetTextInput : TextInput;
  const { fontFamily, fontSize } = typography[variant];
  return (
    <Field {...{ label, isLabelHidden, hint, error, isFlexible }}>
      <View
        style={[
          controlStyles.box,
          isFocused && controlStyles.focused,
          Boolean(error) && controlStyles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" size={20} />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={maxSystemFontScale}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isTall && styles.tall,
            { fontFamily, fontSize, color: colors.text },
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="detail" color="textSecondary">
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
  tall: { minHeight: 320 },
});

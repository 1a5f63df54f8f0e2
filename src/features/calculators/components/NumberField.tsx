import { type ReactElement, useState } from 'react';

import { Row, Text, TextField, type TextFieldProps, Touchable } from '@/components/ui';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

const MAX_TEXT_LENGTH = 20;
/** Text that is invalid only because it is unfinished: `1/`, `10,` or the `0.0` of `0.05`. */
const UNFINISHED_TEXT = /(^0[.0]*|[,./])$/;

export interface NumberFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Characters that the field needs and the decimal keypad lacks. Each gets a key in the field. */
  extraKeys?: string[];
  /** Holds the error back while the field has focus. */
  isUnfinished?: boolean;
}

/** An empty field shows no error: the result card says what is missing. */
export function NumberField({
  value,
  onChangeText,
  error,
  extraKeys = [],
  isUnfinished = UNFINISHED_TEXT.test(value),
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isErrorHidden = value.trim() === '' || (isFocused && isUnfinished);
  const keys = extraKeys.length > 0 && (
    <Row style={styles.keys}>
      {extraKeys.map(character => (
        <Touchable
          key={character}
          onPress={() => onChangeText(value + character)}
          style={styles.target}
        >
          <Text variant="bodyStrong" color="primary" align="center" style={styles.key}>
            {character}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
  return (
    <TextField
      variant="bodyStrong"
      keyboardType="decimal-pad"
      returnKeyType="done"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTH}
      value={value}
      onChangeText={onChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      error={isErrorHidden ? undefined : error}
      trailing={keys}
      {...fieldProps}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  keys: { gap: 0, marginLeft: -spacing.sm, marginRight: -spacing.md },
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  key: {
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
}));

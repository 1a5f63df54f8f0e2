import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { normalizeDigits } from '@/domain/numbers';
import { createStyleHook, radii, spacing } from '@/theme';
import { SIGN_IN_CODE_LENGTH } from '@contracts/api/accounts';

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
}

/** One invisible input over a box per digit, so that paste and autofill work. */
export function CodeInput({ label, value, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, digitIndex) => (
          <View
            key={digitIndex}
            style={[styles.box, digitIndex === value.length && styles.activeBox]}
          >
            <Text variant="bodyStrong">{value[digitIndex] ?? ' '}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={text =>
          onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
        }
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  box: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, color: colors.transparent, opacity: 0.02 },
}));

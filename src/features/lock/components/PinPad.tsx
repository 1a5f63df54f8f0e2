import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { createStyleHook, radii, spacing, useTheme } from '@/theme';

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../services/pinService';

const DIGIT_ROWS = ['123', '456', '789'];
const DOT_SIZE = 14;

interface PinPadProps {
  title: string;
  hint?: string;
  errorMessage?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  onSubmit: (pin: string) => void;
  /** Shown under the keys. */
  children?: ReactNode;
}

/** Its own keys keep the PIN out of the system keyboard's suggestions and history. */
export function PinPad({
  title,
  hint,
  errorMessage,
  isBusy = false,
  isDisabled = false,
  onSubmit,
  children,
}: PinPadProps): ReactElement {
  const { t } = useTranslation('lock');
  const styles = useStyles();
  const { colors } = useTheme();
  const [pin, setPin] = useState('');

  const renderDigitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      disabled={isDisabled || isBusy}
      onPress={() => setPin(current => (current + digit).slice(0, MAX_PIN_LENGTH))}
      style={[styles.key, styles.digitKey]}
    >
      <Text variant="title" style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );
  const submitPin = (): void => {
    setPin('');
    onSubmit(pin);
  };

  return (
    <Column gap="sm" style={styles.container}>
      <Column gap="sm" align="center" style={styles.prompt}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Row
          gap="md"
          accessible
          aria-label={t('digitsEntered', { count: pin.length })}
          style={styles.dots}
        >
          {Array.from({ length: Math.max(MIN_PIN_LENGTH, pin.length) }, (_, index) => (
            <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
          ))}
        </Row>
        <Text
          variant="detail"
          color={errorMessage ? 'danger' : 'textSecondary'}
          align="center"
          aria-live="polite"
          style={styles.message}
        >
          {errorMessage ?? hint}
        </Text>
      </Column>
      {DIGIT_ROWS.map(digits => (
        <Row key={digits}>{Array.from(digits, renderDigitKey)}</Row>
      ))}
      <Row align="stretch">
        <Touchable
          aria-label={t('deleteDigit')}
          disabled={pin === ''}
          onPress={() => setPin(current => current.slice(0, -1))}
          style={styles.key}
        >
          <Icon icon={Delete} size={26} />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('submit')}
          aria-busy={isBusy}
          disabled={pin.length < MIN_PIN_LENGTH}
          onPress={submitPin}
          style={[styles.key, styles.submitKey]}
        >
          {isBusy ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon icon={Check} color="onPrimary" size={26} />
          )}
        </Touchable>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, shadows, typography }) => ({
  container: { flexGrow: 1 },
  prompt: { flexGrow: 1, justifyContent: 'center' },
  dots: { paddingVertical: spacing.sm },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  // Reserves a line, so that the prompt does not jump when an error appears.
  message: { minHeight: typography.detail.lineHeight },
  key: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  digitKey: { backgroundColor: colors.surface, boxShadow: shadows.card },
  // The heading font leaves room for vowel signs below the baseline, which digits do not use.
  digit: { paddingTop: spacing.sm },
  submitKey: { backgroundColor: colors.primary },
}));

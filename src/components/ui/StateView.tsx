import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { spacing, type Tone } from '@/theme';

import { Button, type ButtonProps } from './Button';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

export interface StateViewProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Shown under the message, for example a progress bar. */
  children?: ReactNode;
}

/** Fills its parent with an empty, error, offline, permission, progress or success state. */
export function StateView({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  children,
}: StateViewProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Column gap="sm" style={styles.container}>
      <Column gap="sm" align="center" style={styles.explanation}>
        <IconTile icon={icon} tone={tone} size={hasLargeText ? 72 : 96} isRound />
        <Text
          role="heading"
          variant={hasLargeText ? 'heading' : 'title'}
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        {message ? (
          <Text variant="detail" color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
        {children}
      </Column>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  explanation: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  title: { marginTop: spacing.sm },
});

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { createStyleHook, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { IconButton, type IconButtonProps } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'isDisabled'>[];
}

/** A longer title would wrap in the large type, and take space from the content. */
const MAX_LARGE_TITLE_LENGTH = 20;

export function Header({ title, subtitle, onBack, actions = [] }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { top } = useSafeAreaInsets();
  return (
    <Row gap="xxs" style={[styles.header, { paddingTop: top + spacing.xs }]}>
      {onBack && (
        <IconButton icon={ArrowLeft} label={t('back')} color="onHeader" onPress={onBack} />
      )}
      <Column
        isFlexible
        style={[
          styles.titles,
          !onBack && styles.leftInset,
          actions.length === 0 && styles.rightInset,
        ]}
      >
        <Text
          role="heading"
          variant={hasLargeText || title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          color="onHeader"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="onHeaderSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions.map(action => (
        <IconButton key={action.label} color="onHeader" {...action} />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    backgroundColor: colors.header,
  },
  titles: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  // A line limit clips to the text's box, and the heading font's vowel signs rise above its line.
  title: { paddingTop: spacing.xs },
  leftInset: { paddingLeft: spacing.md },
  rightInset: { paddingRight: spacing.sm },
}));

import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DarkThemeScope } from '@/components/DarkThemeScope';
import { Column, IconButton, Row, Text } from '@/components/ui';
import { spacing } from '@/theme';
import { imageColors } from '@/theme/imageColors';

interface CaptureLayoutProps {
  title?: string;
  /** Controls at the end of the top bar. */
  actions?: ReactNode;
  /** Controls under the viewfinder, usually ending with a `ShutterBar`. */
  footer?: ReactNode;
  /** Goes back by default. */
  onClose?: () => void;
  children?: ReactNode;
}

/** A black screen around a `Viewfinder`. Everything inside it uses the dark theme. */
export function CaptureLayout({
  title,
  actions,
  footer,
  onClose,
  children,
}: CaptureLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <DarkThemeScope>
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <Row gap="xxs" style={styles.topBar}>
          <IconButton icon={X} label={t('close')} onPress={onClose ?? navigation.goBack} />
          <Column isFlexible>
            {title ? (
              <Text role="heading" variant="heading" numberOfLines={1}>
                {title}
              </Text>
            ) : null}
          </Column>
          {actions}
        </Row>
        {children}
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      </View>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: imageColors.black },
  topBar: { padding: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});

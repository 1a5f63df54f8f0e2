import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, ProgressBar, Row, Text } from '@/components/ui';
import { getHostName } from '@/domain/portals/navigationPolicy';
import { createStyleHook, radii, spacing } from '@/theme';

import type { PortalBrowserController } from './usePortalBrowser';

interface AddressBarProps {
  browser: PortalBrowserController;
  onOpenMenu: () => void;
}

export function AddressBar({ browser, onOpenMenu }: AddressBarProps): ReactElement {
  const { t } = useTranslation('records');
  const styles = useStyles();
  const isTrusted = browser.currentPortalId !== undefined && browser.failure !== 'certificate';
  return (
    <View style={styles.bar}>
      <Row gap="xxs">
        <IconButton
          icon={ChevronLeft}
          label={t('browser.previousPage')}
          isDisabled={!browser.canGoBack}
          onPress={browser.goBack}
        />
        <Row gap="xs" style={styles.address}>
          <Icon
            icon={isTrusted ? Lock : TriangleAlert}
            color={isTrusted ? 'primary' : 'warning'}
            size={14}
          />
          {/* The end of a host name identifies its owner, so the start is what is cut. */}
          <Text variant="caption" numberOfLines={1} ellipsizeMode="head" style={styles.host}>
            {getHostName(browser.url)}
          </Text>
        </Row>
        <IconButton
          icon={RotateCw}
          label={t('browser.reload')}
          onPress={browser.failure ? browser.restart : browser.reload}
        />
        <IconButton icon={EllipsisVertical} label={t('browser.menu')} onPress={onOpenMenu} />
      </Row>
      {browser.progress < 1 && !browser.failure && (
        <View style={styles.progress}>
          <ProgressBar fraction={Math.max(browser.progress, 0.05)} label={t('browser.loading')} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.divider },
  address: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  // The host name must fit whole, so it does not grow with the text size.
  host: { flexShrink: 1, fontSize: 13, lineHeight: 22 },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
}));

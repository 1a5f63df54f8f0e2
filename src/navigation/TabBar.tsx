import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Settings from 'lucide-react-native/icons/settings';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconComponent, Text, Touchable } from '@/components/ui';
import { createStyleHook, radii, spacing } from '@/theme';

import type { TabRoutes } from './types';

const TAB_ICONS: Record<keyof TabRoutes, IconComponent> = {
  Home: House,
  Tools: Wrench,
  Records: Landmark,
  Work: Briefcase,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, routeIndex) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={TAB_ICONS[name]} color={color} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Five labels must fit side by side on a 320 dp screen. */
const MAX_LABEL_FONT_SIZE = 15;

const useStyles = createStyleHook(({ colors, typography }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
  label: { fontSize: Math.min(typography.caption.fontSize, MAX_LABEL_FONT_SIZE), lineHeight: 22 },
}));

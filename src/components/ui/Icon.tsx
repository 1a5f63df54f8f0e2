import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, useTheme } from '@/theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph color={colors[color]} size={size} style={styles.glyph} />;
}

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });

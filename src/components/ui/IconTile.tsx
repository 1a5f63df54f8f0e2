import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, useTheme } from '@/theme';

import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  isRound = false,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const appearance = {
    width: size,
    height: size,
    borderRadius: isRound ? radii.pill : radii.control,
    backgroundColor: colors[`${tone}Tint`],
  };
  return (
    <View style={[styles.tile, appearance]}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { radii, spacing } from '@/theme';
import { imageColors } from '@/theme/imageColors';
import type { Size } from '@contracts/documentWorker/files';
import type { Point } from '@contracts/documentWorker/scanOperations';

const LENS_SIZE = 112;
const BORDER_WIDTH = 3;
const MAGNIFICATION = 3;

interface MagnifierProps {
  uri: string;
  photoSize: Size;
  /** As fractions of the photo. */
  focus: Point;
}

/** Shows what the finger covers, in the top corner on the other side. */
export function Magnifier({ uri, photoSize, focus }: MagnifierProps): ReactElement {
  const width = photoSize.width * MAGNIFICATION;
  const height = photoSize.height * MAGNIFICATION;
  const centre = LENS_SIZE / 2 - BORDER_WIDTH;
  const placement = {
    width,
    height,
    left: centre - focus.x * width,
    top: centre - focus.y * height,
  };
  return (
    <View testID="magnifier" style={[styles.lens, focus.x < 0.5 ? styles.atRight : styles.atLeft]}>
      <Image source={{ uri }} fadeDuration={0} style={[styles.photo, placement]} />
      <Icon icon={Plus} color="mapOutline" size={32} />
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    top: -spacing.xl,
    width: LENS_SIZE,
    height: LENS_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: imageColors.white,
    borderRadius: radii.pill,
    backgroundColor: imageColors.black,
    pointerEvents: 'none',
  },
  atLeft: { left: -spacing.lg },
  atRight: { right: -spacing.lg },
  photo: { position: 'absolute', zIndex: -1 },
});

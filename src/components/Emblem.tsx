import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { EMBLEM_SHAPES } from '@/theme/artwork';

/** The app icon's boundary stone, without its background. */
export function Emblem({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="22 24 64 64">
      {EMBLEM_SHAPES.map(({ path, fill = 'none', stroke }) => (
        <Path
          key={path}
          d={path}
          fill={fill}
          stroke={stroke?.color}
          strokeWidth={stroke?.width}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}

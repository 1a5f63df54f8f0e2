import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type Signature, SIGNATURE_STROKE_WIDTH } from '@/domain/signature';
import { useTheme } from '@/theme';

/** Pen strokes in the theme's text colour. Render it inside an `Svg`. */
export function InkPath({
  pathData,
  strokeWidth = SIGNATURE_STROKE_WIDTH,
}: {
  pathData: string;
  strokeWidth?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={colors.text}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface SignatureViewProps {
  signature: Signature;
  width: number;
  height: number;
}

export function SignatureView({ signature, width, height }: SignatureViewProps): ReactElement {
  const scale = Math.min(width / signature.width, height / signature.height);
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${signature.width} ${signature.height}`}>
      {/* At least one point wide, so that a thumbnail stays visible. */}
      <InkPath
        pathData={signature.pathData}
        strokeWidth={Math.max(SIGNATURE_STROKE_WIDTH, 1 / scale)}
      />
    </Svg>
  );
}

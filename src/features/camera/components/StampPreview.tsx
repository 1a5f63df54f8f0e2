import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SkiaDrawing } from '@/components/SkiaDrawing';
import type { Drawing } from '@/imaging/bitmap';
import { rotateCanvas } from '@/imaging/bitmap';
import type { Size } from '@/imaging/geometry';
import { drawStamp } from '@/imaging/stamp';
import { useImageFonts } from '@/modules/photos';
import type { LocationFix } from '@/ports/location';
import { usePorts } from '@/ports/PortsContext';

import { createStampLines, getCaptureTime, type StampSubject } from '../services/stampText';

const CLOCK_REFRESH_INTERVAL_MS = 5000;

interface StampPreviewProps {
  frameSize: Size;
  rotationDegrees: number;
  subject: StampSubject;
  fix: LocationFix | null;
}

/** Draws the stamp with the code that burns it in, on the edge that will be the photo's bottom. */
export function StampPreview({
  frameSize,
  rotationDegrees,
  subject: { village, gata },
  fix,
}: StampPreviewProps): ReactElement {
  const { t } = useTranslation('camera');
  const { clock } = usePorts();
  const fonts = useImageFonts();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), CLOCK_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  const lines = useMemo(
    () => createStampLines(t, { village, gata }, fix, getCaptureTime(fix, now)),
    [t, village, gata, fix, now],
  );
  const draw = useCallback<Drawing>(
    (canvas, size) => {
      if (fonts) drawStamp(canvas, rotateCanvas(canvas, size, rotationDegrees / 90), lines, fonts);
    },
    [fonts, lines, rotationDegrees],
  );
  const label = lines.map(line => line.text).join('\n');
  return <SkiaDrawing size={frameSize} draw={draw} label={label} />;
}

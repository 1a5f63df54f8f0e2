import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';
import { useLatest } from '@/hooks/useLatest';
import { formatDateTime } from '@/i18n/dates';
import { usePorts } from '@/ports/PortsContext';

import type { CaptureRecord } from '../services/pendingCaptures';
import { createStampLines, getCaptureTime } from '../services/stampText';
import type { CaptureTarget } from './useCaptureTarget';
import { useCountdown } from './useCountdown';
import type { StampLocation } from './useStampLocation';

interface ShutterOptions {
  isEnabled: boolean;
  timerSeconds: number;
  location: StampLocation;
  target: CaptureTarget;
  onCapture: (record: CaptureRecord) => void;
}

export interface Shutter {
  remainingSeconds: number | null;
  /** Takes a photo, starts the timer, or stops a running timer. */
  press: () => void;
}

export function useShutter(options: ShutterOptions): Shutter {
  const { t } = useTranslation('camera');
  const { clock } = usePorts();
  const confirm = useConfirm();
  const optionsRef = useLatest(options);
  const isMissingFixAccepted = useRef(false);

  /** Asks once for each period without a fix, so that indoor photos are not slowed down. */
  async function confirmLocation(): Promise<boolean> {
    const { location } = optionsRef.current;
    if (location.isDenied || location.readFix()) {
      isMissingFixAccepted.current = false;
      return true;
    }
    isMissingFixAccepted.current ||= await confirm({
      title: t('gps.noFixTitle'),
      message: t('gps.noFixMessage'),
      confirmLabel: t('gps.shootAnyway'),
      cancelLabel: t('gps.wait'),
    });
    return isMissingFixAccepted.current;
  }

  async function capture(): Promise<void> {
    if (!(await confirmLocation())) return;
    const { location, target, onCapture } = optionsRef.current;
    const fix = location.readFix();
    const takenAt = getCaptureTime(fix, clock.now());
    onCapture({
      title: t('photoTitle', { dateTime: formatDateTime(takenAt) }),
      workFileId: target.workFileId,
      visitId: target.visitId,
      takenAt,
      position: fix,
      stampLines: location.isDenied ? [] : createStampLines(t, target.subject, fix, takenAt),
    });
  }

  const countdown = useCountdown(options.isEnabled, capture);

  async function handlePress(): Promise<void> {
    if (countdown.remainingSeconds !== null) countdown.cancel();
    else if (options.timerSeconds === 0) await capture();
    else if (await confirmLocation()) countdown.start(options.timerSeconds);
  }

  return { remainingSeconds: countdown.remainingSeconds, press: () => void handlePress() };
}

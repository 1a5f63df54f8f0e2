import type { TFunction } from 'i18next';

import type { LatLng } from '@/domain/geometry/types';
import { formatDateTime } from '@/i18n/dates';
import type { StampLine } from '@/imaging/stamp';
import type { LocationFix } from '@/ports/location';

export interface StampSubject {
  village: string | null;
  gata: string;
}

export function formatCoordinates({ lat, lng }: LatLng, separator = ', '): string {
  const latitude = `${Math.abs(lat).toFixed(6)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lng).toFixed(6)}° ${lng < 0 ? 'W' : 'E'}`;
  return latitude + separator + longitude;
}

/** Rounds up, so that a stamp never claims more accuracy than the receiver reported. */
export function formatAccuracy(t: TFunction<'camera'>, accuracyM: number): string {
  return t('stamp.accuracy', { metres: Math.ceil(accuracyM) });
}

/** Prefers the receiver's time to the phone's clock, which the user can set. */
export function getCaptureTime(fix: LocationFix | null, now: Date): Date {
  return fix ? new Date(fix.timestampMs) : now;
}

export function createStampLines(
  t: TFunction<'camera'>,
  { village, gata }: StampSubject,
  fix: LocationFix | null,
  takenAt: Date,
): StampLine[] {
  const title = [village && t('stamp.village', { village }), gata && t('stamp.gata', { gata })]
    .filter(Boolean)
    .join(' · ');

  const lines: StampLine[] = title ? [{ role: 'title', text: title }] : [];
  if (fix) {
    const text = `${formatCoordinates(fix)} · ${formatAccuracy(t, fix.accuracyM)}`;
    lines.push({ role: 'detail', text });
  }
  lines.push({ role: 'detail', text: formatDateTime(takenAt) });
  if (!fix) lines.push({ role: 'warning', text: t('stamp.noCoordinates') });
  if (fix?.isMocked) lines.push({ role: 'warning', text: t('stamp.mocked') });
  return lines;
}

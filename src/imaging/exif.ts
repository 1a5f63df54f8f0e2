import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';
import piexif, { type ExifData, type Rational } from 'piexifjs';

import type { LatLng } from '@/domain/geometry/types';

export interface CaptureDetails {
  takenAt: Date;
  position: (LatLng & { accuracyM: number }) | null;
}

const START_OF_IMAGE_LENGTH = 2;
const APP1_MARKER = [0xff, 0xe1];
const UPRIGHT_ORIENTATION = 1;
/** 1/10,000 of an arcsecond is 3 mm. */
const UNITS_PER_SECOND = 10_000;

function toDegreesMinutesSeconds(degrees: number): Rational[] {
  const unitsPerMinute = 60 * UNITS_PER_SECOND;
  const unitCount = Math.round(Math.abs(degrees) * 60 * unitsPerMinute);
  const minuteCount = Math.floor(unitCount / unitsPerMinute);
  return [
    [Math.floor(minuteCount / 60), 1],
    [minuteCount % 60, 1],
    [unitCount % unitsPerMinute, UNITS_PER_SECOND],
  ];
}

function createGpsTags(position: NonNullable<CaptureDetails['position']>): ExifData['GPS'] {
  const { GPSIFD } = piexif;
  return {
    [GPSIFD.GPSVersionID]: [2, 3, 0, 0],
    [GPSIFD.GPSLatitudeRef]: position.lat < 0 ? 'S' : 'N',
    [GPSIFD.GPSLatitude]: toDegreesMinutesSeconds(position.lat),
    [GPSIFD.GPSLongitudeRef]: position.lng < 0 ? 'W' : 'E',
    [GPSIFD.GPSLongitude]: toDegreesMinutesSeconds(position.lng),
    [GPSIFD.GPSMapDatum]: 'WGS-84',
    [GPSIFD.GPSHPositioningError]: [Math.round(position.accuracyM * 100), 100],
  };
}

/**
 * Inserts an EXIF segment into a JPEG that has none. `piexif.insert` would convert the whole file
 * to a string and back, which takes seconds on Hermes.
 */
export function insertExif(jpeg: Uint8Array, exif: ExifData): Uint8Array {
  const payload = strToU8(piexif.dump(exif), true);
  const segmentLength = payload.length + 2;
  const header = Uint8Array.from([
    ...jpeg.subarray(0, START_OF_IMAGE_LENGTH),
    ...APP1_MARKER,
    segmentLength >> 8,
    segmentLength & 0xff,
    ...payload,
  ]);
  const result = new Uint8Array(header.length + jpeg.length - START_OF_IMAGE_LENGTH);
  result.set(header);
  result.set(jpeg.subarray(START_OF_IMAGE_LENGTH), header.length);
  return result;
}

export function addCaptureExif(jpeg: Uint8Array, details: CaptureDetails): Uint8Array {
  return insertExif(jpeg, {
    '0th': { [piexif.ImageIFD.Orientation]: UPRIGHT_ORIENTATION },
    Exif: { [piexif.ExifIFD.DateTimeOriginal]: format(details.takenAt, 'yyyy:MM:dd HH:mm:ss') },
    ...(details.position && { GPS: createGpsTags(details.position) }),
  });
}

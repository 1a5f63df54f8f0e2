import { normalizeDigits } from '../numbers';
import { isInIndia } from './isInIndia';
import type { LatLng } from './types';

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
/** Decimal degrees, or degrees with minutes and seconds, and an optional hemisphere letter. */
const ANGLE = String.raw`([+-]?)${NUMBER}(?:\s*°(?:\s*${NUMBER}\s*'(?:\s*${NUMBER}\s*")?)?)?\s*([NSEW]?)`;
const COORDINATE_PATTERN = new RegExp(String.raw`^\(?${ANGLE}[\s,;]+${ANGLE}\)?$`);

interface Angle {
  degrees: number;
  hemisphere: string;
}

function parseAngle(groups: (string | undefined)[]): Angle {
  const [sign, degrees, minutes = '0', seconds = '0', hemisphere = ''] = groups;
  const isValid = Number(minutes) < 60 && Number(seconds) < 60;
  const magnitude = isValid ? Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600 : NaN;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return { degrees: isNegative ? -magnitude : magnitude, hemisphere };
}

function isLongitudeFirst(first: Angle, second: Angle): boolean {
  if (first.hemisphere || second.hemisphere) {
    return /[EW]/.test(first.hemisphere) || /[NS]/.test(second.hemisphere);
  }
  // KML and GeoJSON put the longitude first.
  return isInIndia({ lat: second.degrees, lng: first.degrees });
}

/** Reads `26.85, 80.95`, `26.85° N 80.95° E` or `26°51'00"N 80°57'00"E`. Null when it cannot. */
export function parseCoordinate(text: string): LatLng | null {
  const normalizedText = normalizeDigits(text)
    .trim()
    .toUpperCase()
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"');
  const match = COORDINATE_PATTERN.exec(normalizedText);
  if (!match) return null;

  const [first, second] = [parseAngle(match.slice(1, 6)), parseAngle(match.slice(6))];
  const [lat, lng] = isLongitudeFirst(first, second) ? [second, first] : [first, second];
  if (/[EW]/.test(lat.hemisphere) || /[NS]/.test(lng.hemisphere)) return null;
  const isInRange = Math.abs(lat.degrees) <= 90 && Math.abs(lng.degrees) <= 180;
  return isInRange ? { lat: lat.degrees, lng: lng.degrees } : null;
}

import { AppError } from '@/domain/AppError';
import { BYTES_PER_MB, MAX_GEO_FILE_BYTES } from '@contracts/limits';

export function assertGeoFileSize(byteCount: number): void {
  if (byteCount <= MAX_GEO_FILE_BYTES) return;
  throw new AppError('geoFileTooLarge', `byteCount ${byteCount} exceeds ${MAX_GEO_FILE_BYTES}.`, {
    limitMb: MAX_GEO_FILE_BYTES / BYTES_PER_MB,
  });
}

export function createDamagedFileError(cause: unknown): AppError {
  return new AppError('geoFileDamaged', `The file cannot be parsed: ${String(cause)}`);
}

export function createFormatError(): AppError {
  return new AppError('geoFormatUnknown', 'The content is not KML, KMZ, GPX or GeoJSON.');
}

export function createCoordinateError(text: string): AppError {
  const value = text.slice(0, 40);
  return new AppError('geoCoordinateInvalid', `"${value}" is not a WGS84 coordinate.`, { value });
}

export function createNetworkLinkError(): AppError {
  return new AppError('geoNetworkLink', 'The content is behind a NetworkLink, which is not read.');
}

import { AppError } from '@/domain/AppError';

export function createEmptyPackError(): AppError {
  return new AppError('tilePackEmpty', 'The pack has no tiles.');
}

export function createNotRasterError(): AppError {
  return new AppError('tilePackNotRaster', 'The tiles are not PNG, JPEG or WebP images.');
}

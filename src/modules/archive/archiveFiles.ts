import { strFromU8, strToU8 } from 'fflate';
import type { ZodType } from 'zod';

import { AppError } from '@/domain/AppError';
import type { FileSystem } from '@/ports/files';

export interface ArchiveJobOptions {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('cancelled', 'The archive job was cancelled.');
}

export function writeJson(files: FileSystem, path: string, value: unknown): Promise<void> {
  return files.write(path, strToU8(JSON.stringify(value)));
}

export async function readJson(files: FileSystem, path: string): Promise<unknown> {
  const text = strFromU8(await files.read(path));
  try {
    return JSON.parse(text);
  } catch {
    throw new AppError('archiveDamaged', `"${path}" is not valid JSON.`);
  }
}

export function parseArchiveValue<Value>(
  schema: ZodType<Value>,
  value: unknown,
  path: string,
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new AppError(
      'archiveDamaged',
      `"${path}" does not match its schema: ${result.error.message}`,
    );
  }
  return result.data;
}

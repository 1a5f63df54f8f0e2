import { z } from 'zod';

import { AppError } from '@/domain/AppError';
import type { Ports } from '@/ports/types';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_MS = 30_000;
/** OWASP's figure for PBKDF2-HMAC-SHA256. A record keeps the count that it was made with. */
const ITERATION_COUNT = 600_000;
const SECRET_KEY = 'pin';

const recordSchema = z.object({
  salt: z.string(),
  iterationCount: z.number(),
  hash: z.string(),
  failureCount: z.number(),
  lockedOutAtMs: z.number().nullable(),
});

type PinRecord = z.infer<typeof recordSchema>;
type PinPorts = Pick<Ports, 'secrets' | 'keyDerivation' | 'clock'>;

export type PinResult =
  | { status: 'correct' }
  | { status: 'wrong'; remainingAttemptCount: number }
  | { status: 'lockedOut' };

function writeRecord({ secrets }: PinPorts, record: PinRecord): Promise<void> {
  return secrets.setSecret(SECRET_KEY, JSON.stringify(record));
}

/** A full disk must not keep out the owner, who has to get in to free space. */
function writeAttempts(ports: PinPorts, record: PinRecord): Promise<void> {
  return writeRecord(ports, record).catch(console.warn);
}

async function readRecord({ secrets }: PinPorts): Promise<PinRecord> {
  try {
    return recordSchema.parse(JSON.parse((await secrets.getSecret(SECRET_KEY)) ?? 'null'));
  } catch (error) {
    // The keychain is empty after a restore to another phone, and Android can lose its key.
    throw new AppError('pinUnavailable', `The secret "${SECRET_KEY}" is unreadable: ${error}`);
  }
}

export async function savePin(ports: PinPorts, pin: string): Promise<void> {
  const salt = ports.keyDerivation.createSalt();
  await writeRecord(ports, {
    salt,
    iterationCount: ITERATION_COUNT,
    hash: await ports.keyDerivation.deriveKey(pin, salt, ITERATION_COUNT),
    failureCount: 0,
    lockedOutAtMs: null,
  });
}

export function removePin({ secrets }: PinPorts): Promise<void> {
  return secrets.removeSecret(SECRET_KEY);
}

/** How long PIN entry stays refused; 0 when it is allowed. */
export async function readRemainingLockoutMs(ports: PinPorts): Promise<number> {
  const record = await readRecord(ports);
  if (record.lockedOutAtMs === null) return 0;
  const nowMs = ports.clock.now().getTime();
  if (nowMs >= record.lockedOutAtMs) return Math.max(0, record.lockedOutAtMs + LOCKOUT_MS - nowMs);
  // The clock was set back. Restarting keeps the wait from lasting until it catches up.
  await writeRecord(ports, { ...record, lockedOutAtMs: nowMs });
  return LOCKOUT_MS;
}

export async function verifyPin(ports: PinPorts, pin: string): Promise<PinResult> {
  if ((await readRemainingLockoutMs(ports)) > 0) return { status: 'lockedOut' };

  // The attempt is stored as a failure first, so that killing the app cannot make it free.
  const record = await readRecord(ports);
  const remainingAttemptCount = MAX_ATTEMPT_COUNT - record.failureCount - 1;
  await writeAttempts(
    ports,
    remainingAttemptCount > 0
      ? { ...record, failureCount: record.failureCount + 1, lockedOutAtMs: null }
      : { ...record, failureCount: 0, lockedOutAtMs: ports.clock.now().getTime() },
  );

  const hash = await ports.keyDerivation.deriveKey(pin, record.salt, record.iterationCount);
  if (hash === record.hash) {
    await writeAttempts(ports, { ...record, failureCount: 0, lockedOutAtMs: null });
    return { status: 'correct' };
  }
  return remainingAttemptCount > 0
    ? { status: 'wrong', remainingAttemptCount }
    : { status: 'lockedOut' };
}

import { format } from 'date-fns/format';
import { z } from 'zod';

import { readStoredValue, writeStoredValue } from '@/database/storedValues';
import type { PlatformPorts } from '@/ports/platform';

export const LIMITED_TOOLS = ['readText', 'compressPdf', 'exportKmz'] as const;
export type LimitedTool = (typeof LIMITED_TOOLS)[number];

export const DAILY_USE_COUNT = 5;
export const BREAK_USE_COUNT = 5;
export const MAX_BREAK_COUNT = 2;
export const BREAK_DURATION_SECONDS = 30;

const usageCounterSchema = z.object({
  /** The local day, as yyyy-MM-dd. */
  date: z.string(),
  used: z.int().nonnegative(),
  bonus: z.int().nonnegative(),
});

export type UsageCounter = z.infer<typeof usageCounterSchema>;
type UsagePorts = Pick<PlatformPorts, 'keyValueStore' | 'clock'>;

function getKey(tool: LimitedTool): string {
  return `usage.${tool}`;
}

export function getRemainingCount({ used, bonus }: UsageCounter): number {
  return Math.max(0, DAILY_USE_COUNT + bonus - used);
}

export function canTakeBreak({ bonus }: UsageCounter): boolean {
  return bonus < MAX_BREAK_COUNT * BREAK_USE_COUNT;
}

/** A counter of another day reads as a new one. */
export async function readUsage(ports: UsagePorts, tool: LimitedTool): Promise<UsageCounter> {
  const date = format(ports.clock.now(), 'yyyy-MM-dd');
  const counter = await readStoredValue(ports.keyValueStore, getKey(tool), usageCounterSchema);
  return counter?.date === date ? counter : { date, used: 0, bonus: 0 };
}

export async function recordUse(ports: UsagePorts, tool: LimitedTool): Promise<void> {
  const counter = await readUsage(ports, tool);
  await writeStoredValue(ports.keyValueStore, getKey(tool), { ...counter, used: counter.used + 1 });
}

/** Adds the uses of a finished break, unless the day's breaks have all been taken. */
export async function recordBreak(ports: UsagePorts, tool: LimitedTool): Promise<void> {
  const counter = await readUsage(ports, tool);
  if (!canTakeBreak(counter)) return;
  const bonus = counter.bonus + BREAK_USE_COUNT;
  await writeStoredValue(ports.keyValueStore, getKey(tool), { ...counter, bonus });
}

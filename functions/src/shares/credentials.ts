import { timingSafeEqual } from 'node:crypto';

import { ApiError } from '../core/ApiError';
import type { Dependencies } from '../core/dependencies';
import { MINUTE_MS } from '../core/rateLimit';
import { hashValue } from '../core/secrets';

const TICKET_LIFETIME_MS = 10 * MINUTE_MS;

export function hashPin(serverSecret: string, shareId: string, pin: string): string {
  return hashValue(serverSecret, 'share pin', `${shareId} ${pin}`);
}

function formatTicket(serverSecret: string, shareId: string, expiresAtMs: number): string {
  return `${expiresAtMs}.${hashValue(serverSecret, 'share ticket', `${shareId} ${expiresAtMs}`)}`;
}

export function issueTicket({ serverSecret, now }: Dependencies, shareId: string): string {
  return formatTicket(serverSecret, shareId, now().getTime() + TICKET_LIFETIME_MS);
}

export function verifyTicket(
  { serverSecret, now }: Dependencies,
  shareId: string,
  ticket: string,
): void {
  const expiresAtMs = Number.parseInt(ticket, 10);
  const expected = Buffer.from(formatTicket(serverSecret, shareId, expiresAtMs));
  const actual = Buffer.from(ticket);
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  if (!isAuthentic || expiresAtMs <= now().getTime())
    throw new ApiError(403, 'shareTicketInvalid', 'The ticket is missing, wrong or expired.');
}

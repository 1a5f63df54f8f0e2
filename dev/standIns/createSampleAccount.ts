import type { Account } from '@contracts/api/accounts';
import type { Entitlement } from '@contracts/api/entitlements';

/** An account to store under ACCOUNT_KEY where no server is needed. By default it has Pro. */
export function createSampleAccount(
  entitlements: Partial<Entitlement>[] = [{ tier: 'pro' }],
): Account {
  return {
    uid: 'sample-uid',
    email: 'sample@sihadda.test',
    name: '',
    colleagueCode: 'ABCD2345',
    usedTrials: entitlements.flatMap(({ isTrial, passKind }) => (isTrial && passKind) || []),
    devices: [
      {
        id: 'sample-device',
        name: 'Sample phone',
        lastSeen: '2020-01-01T00:00:00Z',
        isCurrent: true,
        hasProSlot: true,
      },
    ],
    entitlements: entitlements.map((fields, index) => ({
      id: `sample-${index}`,
      tier: 'free',
      passKind: null,
      employeeCode: null,
      startsAt: '2020-01-01T00:00:00Z',
      endsAt: '2100-01-01T00:00:00Z',
      isTrial: false,
      ...fields,
    })),
  };
}

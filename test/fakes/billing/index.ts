import type { BillingPorts } from '@/ports/billing';

export function createFakeBillingPorts(_platform: object): BillingPorts {
  return {};
}

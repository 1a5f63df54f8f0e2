import type { BillingPorts } from '@/ports/billing';

export function createBillingPorts(_platform: object): BillingPorts {
  return {};
}

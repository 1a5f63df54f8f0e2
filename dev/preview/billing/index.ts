import type { BillingPorts } from '@/ports/billing';

export function createPreviewBillingPorts(_platform: object): BillingPorts {
  return {};
}

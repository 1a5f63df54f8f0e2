export type BillingPorts = object;

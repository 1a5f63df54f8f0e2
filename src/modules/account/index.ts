export * from './AccountGate';
export * from './accountService';
export * from './useAccount';

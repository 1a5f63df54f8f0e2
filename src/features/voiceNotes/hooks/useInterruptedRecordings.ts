export function useInterruptedRecordings(): void {}

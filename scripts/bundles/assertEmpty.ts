export function assertEmpty(names: string[], message: string): void {
  if (names.length > 0) throw new Error(`${message}\n  ${names.join('\n  ')}`);
}

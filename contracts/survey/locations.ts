import type { TextLocation } from './macro';

export function isSameLocation(first: TextLocation, second: TextLocation): boolean {
  return first.label === second.label && first.table === second.table;
}

export function DailyUses(): null {
  return null;
}

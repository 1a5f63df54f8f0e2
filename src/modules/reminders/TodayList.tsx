export function TodayList(): null {
  return null;
}

export function DiaryList(): null {
  return null;
}

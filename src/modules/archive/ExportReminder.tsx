export function ExportReminder(): null {
  return null;
}

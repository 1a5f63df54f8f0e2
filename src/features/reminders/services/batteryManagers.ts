const RESTRICTIVE_MANUFACTURERS = /^(xiaomi|redmi|poco|oppo|realme|oneplus|vivo|iqoo|samsung)/i;

/** True if the maker's battery manager drops the alarms of apps that are not exempted. */
export function hasRestrictiveBatteryManager(manufacturer: string): boolean {
  return RESTRICTIVE_MANUFACTURERS.test(manufacturer);
}

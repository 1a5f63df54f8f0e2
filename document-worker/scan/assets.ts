/** Files that the build copies beside the page: module specifiers by target name. */
export const SCAN_ASSETS: Record<string, string> = {};

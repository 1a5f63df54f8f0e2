export type PermissionName = 'location' | 'camera' | 'microphone' | 'notifications';

/**
 * `requestable`: not granted, and the system may still show its prompt.
 * `denied`: only the system settings can grant it.
 * `approximate`: location is granted without precise accuracy.
 */
export type PermissionStatus = 'granted' | 'requestable' | 'denied' | 'approximate';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if it can. A refusal resolves to `denied`, never `requestable`. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

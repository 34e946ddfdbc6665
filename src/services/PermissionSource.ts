/** `approximate` applies to location alone. */
export type PermissionStatus = 'undetermined' | 'granted' | 'approximate' | 'denied';

export interface PermissionSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

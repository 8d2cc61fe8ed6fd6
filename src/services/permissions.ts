export type PermissionName = 'camera' | 'location';

/** `requestable`: the system prompt can still be shown. `blocked`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface PermissionService {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

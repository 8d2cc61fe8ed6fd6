import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../permissions';

const ANDROID_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  // Android 12 ignores a request for fine location that omits coarse location.
  location: [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ],
};

const IOS_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [PERMISSIONS.IOS.CAMERA],
  location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
};

const getSystemPermissions = (name: PermissionName): Permission[] =>
  Platform.OS === 'ios' ? IOS_PERMISSIONS[name] : ANDROID_PERMISSIONS[name];

/** One grant is sufficient: choosing approximate location grants only the coarse permission. */
function combineStatuses(
  statusByPermission: Record<string, SystemStatus>,
): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (
    statuses.includes(RESULTS.GRANTED) ||
    statuses.includes(RESULTS.LIMITED)
  ) {
    return 'granted';
  }
  return statuses.includes(RESULTS.DENIED) ? 'requestable' : 'blocked';
}

/** On Android only `requestPermission` can return `blocked`: the OS does not reveal it to a check. */
export const nativePermissions: PermissionService = {
  getStatus: async name =>
    combineStatuses(await checkMultiple(getSystemPermissions(name))),

  requestPermission: async name =>
    combineStatuses(await requestMultiple(getSystemPermissions(name))),

  openSettings: () => openSettings('application'),
};

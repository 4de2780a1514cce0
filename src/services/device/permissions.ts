import type { PermissionStatus } from './DeviceServices';

export function toPermissionStatus(response: { granted: boolean; canAskAgain: boolean }): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'denied' : 'blocked';
}

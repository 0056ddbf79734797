import type { PermissionResponse } from 'expo';

import type { DevicePermission, PermissionState } from '../deviceServices';

type PermissionCall = () => Promise<PermissionResponse>;

/**
 * Android also reports `denied` once an "Only this time" grant has expired, and can then show its
 * dialog again. That state counts as `undetermined` until the user refuses in this run of the app.
 */
export function createPermission(get: PermissionCall, request: PermissionCall): DevicePermission {
  let isRefused = false;
  return {
    getPermission: async (): Promise<PermissionState> => {
      const { status, granted, canAskAgain } = await get();
      return !granted && canAskAgain && !isRefused ? 'undetermined' : status;
    },
    requestPermission: async (): Promise<PermissionState> => {
      const { status, granted } = await request();
      isRefused = !granted;
      return status;
    },
  };
}

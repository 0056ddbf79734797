import type { PermissionResponse } from 'expo';

import type { DevicePermission, PermissionState } from '../deviceServices';

type PermissionCall = () => Promise<PermissionResponse>;

async function readState(call: PermissionCall): Promise<PermissionState> {
  const { status } = await call();
  return status;
}

export function createPermission(get: PermissionCall, request: PermissionCall): DevicePermission {
  return { getPermission: () => readState(get), requestPermission: () => readState(request) };
}

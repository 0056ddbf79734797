import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PermissionState } from '@/services/deviceServices';

import { useForeground } from './useForeground';
import { useRuntime } from './useRuntime';

export interface DevicePermissionHandle {
  /** Undefined until the device has answered. */
  state: PermissionState | undefined;
  requestPermission: () => Promise<PermissionState>;
}

/** Reads the state again when the user returns from the system settings. */
export function useDevicePermission(name: 'camera' | 'location'): DevicePermissionHandle {
  const service = useRuntime().services[name];
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { data: state, refetch } = useQuery({ queryKey, queryFn: service.getPermission });
  useForeground(() => void refetch());

  async function requestPermission(): Promise<PermissionState> {
    const answer = await service.requestPermission();
    queryClient.setQueryData(queryKey, answer);
    return answer;
  }

  return { state, requestPermission };
}

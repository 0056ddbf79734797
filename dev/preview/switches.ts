/** What a tester can change about the simulated device. The values survive a reload. */
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { PermissionState } from '@/services/deviceServices';

export interface Switches {
  isOffline: boolean;
  isStorageFull: boolean;
  camera: PermissionState;
  location: PermissionState;
  /** Overrides EXPO_PUBLIC_API_URL, so that one exported build can reach any test server. */
  apiUrl: string | null;
}

export const useSwitches = create<Switches>()(
  persist(
    (): Switches => ({
      isOffline: false,
      isStorageFull: false,
      camera: 'granted',
      location: 'granted',
      apiUrl: null,
    }),
    { name: 'switches' },
  ),
);

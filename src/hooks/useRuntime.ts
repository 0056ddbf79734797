import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { DeviceServices } from '@/services/deviceServices';
import type { Preferences } from '@/stores/preferences';
import type { Session, SessionState } from '@/stores/session';

/** What exists for as long as the app runs, signed in or not. */
export interface Runtime {
  services: DeviceServices;
  session: Session;
  preferences: Preferences;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeProvider');
  return runtime;
}

export function useSessionState(): SessionState {
  return useStore(useRuntime().session.store);
}

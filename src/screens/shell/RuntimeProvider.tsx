import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { type Runtime, RuntimeContext } from '@/hooks/useRuntime';
import type { DeviceServices } from '@/services/deviceServices';
import { Preferences } from '@/stores/preferences';
import { Session } from '@/stores/session';

export interface RuntimeProps {
  services: DeviceServices;
  apiUrl: string;
}

export function RuntimeProvider({
  services,
  apiUrl,
  children,
}: PropsWithChildren<RuntimeProps>): ReactElement {
  const [runtime] = useState<Runtime>(() => ({
    services,
    session: new Session(services, apiUrl),
    preferences: new Preferences(services.storage),
  }));
  // Screens offer their own retry, and know from the sync scheduler whether they are online.
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: { retry: false, networkMode: 'always', gcTime: 0 } },
      }),
  );
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

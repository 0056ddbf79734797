/// <reference types="expo/types" />
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { type RuntimeProps, RuntimeProvider } from '@/screens/shell/RuntimeProvider';

void preventAutoHideAsync();

const routes = require.context('./app');

export function App(props: RuntimeProps): ReactElement {
  return (
    <RuntimeProvider {...props}>
      <ExpoRoot context={routes} />
    </RuntimeProvider>
  );
}

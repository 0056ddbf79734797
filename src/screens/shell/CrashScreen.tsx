import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Screen';
import { VStack } from '@/components/Stack';

/** It renders outside the theme provider, so it is dark. Retrying starts again from Home. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(hideSplashScreen, []);
  return (
    <Page>
      <StatusBar style="light" />
      <VStack fill justify="center">
        <EmptyState
          icon={TriangleAlert}
          tone="negative"
          title="Something went wrong"
          message="Everything that you saved is still on this phone."
          action={{ label: 'Reopen Finegram', icon: RotateCcw, onPress: () => void retry() }}
        />
      </VStack>
    </Page>
  );
}

import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType, ReactElement } from 'react';

import type { Permission } from '@/domain/permissions';
import { usePermission } from '@/hooks/useReplica';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Guards a route, so that a deep link or a role change cannot show a screen to the wrong role. */
export function withPermission(permission: Permission, Component: ComponentType): ComponentType {
  return function GuardedScreen(): ReactElement {
    if (usePermission(permission)) return <Component />;
    return (
      <Screen title="No access">
        <EmptyState
          icon={Lock}
          title="Your role can't open this"
          message="Ask the owner if you need it for your work."
          action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
        />
      </Screen>
    );
  };
}

import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { usePermission } from '@/hooks/useReplica';

export function SingleBranchState(): ReactElement {
  const isOwner = usePermission('administer');
  return (
    <EmptyState
      icon={Store}
      title="You have one branch"
      message={`${isOwner ? 'Add' : 'Ask the owner to add'} another branch to send stock between them.`}
      action={
        isOwner
          ? { label: 'Add a branch', icon: Plus, onPress: () => router.push('/settings/branches') }
          : undefined
      }
    />
  );
}

import type { ReactElement } from 'react';

import { MainCard } from '@/components/Card';
import { Avatar } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { ROLE_LABELS } from '@/domain/labels';
import { useBusiness, useMember, usePermission } from '@/hooks/useReplica';

import { AccountSection } from './AccountSection';
import { BusinessSection } from './BusinessSection';
import { DeviceSection } from './DeviceSection';

export function SettingsScreen(): ReactElement {
  const business = useBusiness();
  const member = useMember();
  const isOwner = usePermission('administer');
  return (
    <Screen label={business.name} title="Settings">
      <MainCard>
        <HStack gap={14} accessible>
          <Avatar name={member.name} tone="gold" size={52} />
          <VStack fill gap={1}>
            <Text variant="figure">{member.name}</Text>
            <Text variant="caption">{`${ROLE_LABELS[member.role]} · ${member.email}`}</Text>
          </VStack>
        </HStack>
      </MainCard>
      {isOwner && <BusinessSection />}
      <DeviceSection />
      <AccountSection />
    </Screen>
  );
}

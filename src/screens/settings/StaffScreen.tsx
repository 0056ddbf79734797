import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card, RowGroup, Section } from '@/components/Card';
import { Avatar } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/theme';
import { listOptions, ROLE_LABELS } from '@/domain/labels';
import { isPending } from '@/domain/replica';
import type { Member, Role } from '@/domain/types';
import { useMember, useTable } from '@/hooks/useReplica';
import { useIsOnline } from '@/hooks/useWorkspace';

import { listStaff, ROLE_DESCRIPTIONS } from './staff';
import { InviteSheet, MemberSheet } from './StaffSheets';

const ROLE_TONES: Record<Role, Tone> = { owner: 'gold', sales: 'accent', stock: 'positive' };

const GROUPS = [
  { title: 'Your team', status: 'active' },
  { title: 'Invited', status: 'invited' },
] as const;

export function StaffScreen(): ReactElement {
  const isOnline = useIsOnline();
  const ownId = useMember().id;
  const staff = listStaff(useTable('members'));
  const [isInviting, setIsInviting] = useState(false);
  const [editedMember, setEditedMember] = useState<Member | null>(null);

  function renderMember(member: Member): ReactElement {
    const tone = ROLE_TONES[member.role];
    return (
      <Row
        key={member.id}
        title={member.id === ownId ? `${member.name} (you)` : member.name}
        subtitle={member.email}
        leading={<Avatar name={member.name} tone={tone} />}
        detail={
          <Badge tone={tone} label={ROLE_LABELS[member.role]} isPending={isPending(member)} />
        }
        onPress={() => setEditedMember(member)}
      />
    );
  }

  return (
    <Screen
      label="Settings"
      title="Staff"
      footer={
        <Button
          icon={UserPlus}
          label={isOnline ? 'Invite staff' : 'Connect to invite staff'}
          isDisabled={!isOnline}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      {GROUPS.map(({ title, status }) => {
        const members = staff.filter((member) => member.status === status);
        return (
          members.length > 0 && (
            <Section key={status} title={title}>
              <RowGroup>{members.map(renderMember)}</RowGroup>
            </Section>
          )
        );
      })}
      <Section title="What each role can do">
        <Card>
          {listOptions(ROLE_LABELS).map(({ value: role, label }) => (
            <VStack key={role} gap={1} accessible>
              <Text variant="captionBold" color={ROLE_TONES[role]}>
                {label}
              </Text>
              <Text variant="caption">{ROLE_DESCRIPTIONS[role]}</Text>
            </VStack>
          ))}
        </Card>
      </Section>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {editedMember && <MemberSheet member={editedMember} onClose={() => setEditedMember(null)} />}
    </Screen>
  );
}

import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Gem from 'lucide-react-native/icons/gem';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { RowGroup, Section } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useBusiness, useMember, useReplica } from '@/hooks/useReplica';

/** The owner's list stays until its steps are done or the first sale is made. */
export function GettingStarted(): ReactElement | null {
  const { role } = useMember();
  const business = useBusiness();
  const hasItems = useReplica((replica) => replica.items.size > 0);
  const hasSales = useReplica((replica) => replica.sales.size > 0);
  const hasStaff = useReplica((replica) => replica.members.size > 1);

  if (role !== 'owner') {
    if (hasItems) return null;
    const message =
      role === 'stock'
        ? 'Add the first one with its weight and purity.'
        : 'You can sell as soon as stock is added.';
    return <Banner tone="accent" icon={Gem} title="No pieces yet." message={message} />;
  }

  const steps = [
    {
      title: 'Add your first piece',
      subtitle: 'Weight, purity and making',
      icon: Gem,
      href: '/items/new',
      isDone: hasItems,
    },
    {
      title: 'Complete your invoice',
      subtitle: 'Address, phone and tax ID',
      icon: ReceiptText,
      href: '/settings/profile',
      isDone: Boolean(business.address ?? business.phone ?? business.taxId),
    },
    {
      title: 'Invite your staff',
      subtitle: 'Each uses their own phone',
      icon: UserPlus,
      href: '/settings/staff',
      isDone: hasStaff,
    },
  ] as const;
  const doneCount = steps.filter((step) => step.isDone).length;
  if (hasSales || doneCount === steps.length) return null;
  return (
    <Section
      title="Get started"
      accessory={<Text variant="caption">{`${doneCount} of ${steps.length} done`}</Text>}
    >
      <RowGroup>
        {steps.map(({ title, subtitle, icon, href, isDone }) => (
          <Row
            key={title}
            title={title}
            titleColor={isDone ? 'muted' : 'text'}
            subtitle={isDone ? 'Done' : subtitle}
            leading={<IconTile icon={isDone ? Check : icon} tone={isDone ? 'positive' : 'gold'} />}
            onPress={isDone ? undefined : () => router.push(href)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

import { router } from 'expo-router';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { RowGroup, Section } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { isPending } from '@/domain/replica';
import { useFormatter } from '@/hooks/useFormatter';
import { useActiveBranches, useBusiness, useTable } from '@/hooks/useReplica';

import { CurrencyRow } from './CurrencyRow';
import { listStaff } from './staff';

export function BusinessSection(): ReactElement {
  const formatter = useFormatter();
  const business = useBusiness();
  const branchCount = useActiveBranches().length;
  const memberCount = listStaff(useTable('members')).length;
  const links = [
    {
      title: 'Business profile',
      subtitle: 'What prints on your invoices',
      icon: ReceiptText,
      href: '/settings/profile',
    },
    {
      title: 'Tax and pricing',
      subtitle: `${formatter.formatPercent(business.taxRatePct)} tax, making and rounding`,
      icon: Percent,
      href: '/settings/pricing',
    },
    {
      title: 'Staff',
      subtitle: formatter.formatCount(memberCount, 'person', 'people'),
      icon: Users,
      href: '/settings/staff',
    },
    {
      title: 'Branches',
      subtitle: formatter.formatCount(branchCount, 'branch', 'branches'),
      icon: Store,
      href: '/settings/branches',
    },
    {
      title: 'Reorder levels',
      subtitle: 'When a category counts as low',
      icon: TrendingDown,
      href: '/settings/reorder-levels',
    },
  ] as const;
  return (
    <Section
      title="Your shop"
      accessory={isPending(business) && <Badge tone="warning" label="Changed" isPending />}
    >
      <RowGroup>
        {links.map(({ icon, href, ...text }) => (
          <Row
            key={href}
            {...text}
            leading={<IconTile icon={icon} />}
            onPress={() => router.push(href)}
          />
        ))}
        <CurrencyRow />
      </RowGroup>
    </Section>
  );
}

import type { ReactElement } from 'react';

import { RowGroup, Section } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { useBusiness, useMember } from '@/hooks/useReplica';

import { BranchSwitcher } from './BranchSwitcher';
import { type DestinationName, listDestinations } from './destinations';
import { TileGrid } from './TileGrid';

const GROUPS: { title: string; names: DestinationName[] }[] = [
  { title: 'Counter', names: ['newSale', 'sales', 'customers', 'rates'] },
  {
    title: 'Stock',
    names: [
      'inventory',
      'newItem',
      'lots',
      'lowStock',
      'transfers',
      'counts',
      'purchases',
      'vendors',
    ],
  },
  { title: 'Shop', names: ['insights', 'review', 'outbox', 'settings'] },
];

export function MoreScreen(): ReactElement {
  const { role } = useMember();
  const business = useBusiness();
  return (
    <Screen isRoot label={business.name} title="More">
      <RowGroup>
        <BranchSwitcher />
      </RowGroup>
      {GROUPS.map(({ title, names }) => {
        const destinations = listDestinations(names, role);
        return (
          destinations.length > 0 && (
            <Section key={title} title={title}>
              <TileGrid destinations={destinations} />
            </Section>
          )
        );
      })}
    </Screen>
  );
}

import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Power from 'lucide-react-native/icons/power';
import PowerOff from 'lucide-react-native/icons/power-off';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ActionMenu';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { isPending, sortBranches } from '@/domain/replica';
import type { Branch } from '@/domain/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useCurrentBranch, useTable } from '@/hooks/useReplica';
import { useWorkspace } from '@/hooks/useWorkspace';
import { calculateBranchStock } from '@/screens/home/homeFigures';
import { confirmAction } from '@/stores/feedback';

import { BranchNameSheet } from './BranchNameSheet';

function BranchRow({ branch }: { branch: Branch }): ReactElement {
  const formatter = useFormatter();
  const workspace = useWorkspace();
  const [currentBranch, selectBranch] = useCurrentBranch();
  const { itemCount } = calculateBranchStock(useTable('items'), branch.id);
  const [openSheet, setOpenSheet] = useState<'actions' | 'name' | null>(null);
  const { id, name, code, active } = branch;
  const isCurrent = id === currentBranch.id;

  const [reactivateBranch] = useAsyncAction(() =>
    workspace.submit('update_branch', { id, active: true }),
  );
  const [deactivateBranch] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Deactivate ${name}?`,
      message:
        'Nobody can sell or receive stock there. Its invoices stay, and you can reactivate it.',
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (isConfirmed) await workspace.submit('update_branch', { id, active: false });
  });

  return (
    <>
      <Row
        title={name}
        titleColor={active ? 'text' : 'muted'}
        subtitle={`${code} · ${active ? `${formatter.formatCount(itemCount, 'piece')} in stock` : 'Deactivated'}`}
        leading={<IconTile icon={Store} tone={active ? 'gold' : 'muted'} />}
        detail={isCurrent ? <Badge tone="accent" label="Current" /> : undefined}
        isPending={isPending(branch)}
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && (
        <ActionSheet
          title={name}
          actions={[
            active &&
              !isCurrent && {
                label: 'Work from this branch',
                icon: MapPin,
                onPress: () => selectBranch(id),
              },
            { label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('name') },
            active
              ? {
                  label: 'Deactivate',
                  description: 'It must hold no stock',
                  icon: PowerOff,
                  isDestructive: true,
                  onPress: deactivateBranch,
                }
              : { label: 'Reactivate', icon: Power, onPress: reactivateBranch },
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'name' && (
        <BranchNameSheet branch={branch} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}

export function BranchesScreen(): ReactElement {
  const branches = sortBranches(useTable('branches'));
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      label="Settings"
      title="Branches"
      footer={<Button icon={Plus} label="Add branch" onPress={() => setIsAdding(true)} />}
    >
      <RowGroup>
        {branches.map((branch) => (
          <BranchRow key={branch.id} branch={branch} />
        ))}
      </RowGroup>
      <Text variant="caption" align="center">
        Each branch has its own stock and invoice numbers. Rates, customers and staff are shared.
      </Text>
      {isAdding && <BranchNameSheet branch={null} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';

import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { OptionSheet } from '@/components/OptionSheet';
import { Row } from '@/components/Row';
import { useActiveBranches, useCurrentBranch } from '@/hooks/useReplica';

/** A row with the current branch. It opens the other branches, if there are any. */
export function BranchSwitcher(): ReactElement {
  const branches = useActiveBranches();
  const [branch, selectBranch] = useCurrentBranch();
  const [isOpen, setIsOpen] = useState(false);
  const canSwitch = branches.length > 1;
  return (
    <>
      <Row
        title={branch.name}
        subtitle="Current branch"
        leading={<IconTile icon={Store} tone="gold" />}
        detail={canSwitch ? <Icon glyph={ChevronsUpDown} color="muted" size={18} /> : undefined}
        onPress={canSwitch ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <OptionSheet
          title="Switch branch"
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
          value={branch.id}
          onSelect={selectBranch}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

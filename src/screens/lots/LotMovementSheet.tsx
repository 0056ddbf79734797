import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { AmountLine } from '@/components/Figures';
import { Sheet } from '@/components/Sheet';
import { formatCoordinates } from '@/domain/coordinates';
import { getShortReference } from '@/domain/ids';
import { getBranchName } from '@/domain/replica';
import type { LotMovement, RawLot } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermission, useTable } from '@/hooks/useReplica';

import { describeLotMovement, formatSignedQuantity } from './lotMovements';

interface LotMovementSheetProps {
  lot: RawLot;
  movement: LotMovement;
  onClose: () => void;
}

export function LotMovementSheet({ lot, movement, onClose }: LotMovementSheetProps): ReactElement {
  const formatter = useFormatter();
  const branches = useTable('branches');
  const { refId, unitCost, note } = movement;
  const isPurchase = movement.reason === 'purchase';
  const canOpenDocument = usePermission(isPurchase ? 'manageStock' : 'sell');
  const canSeeCosts = usePermission('manageStock');
  return (
    <Sheet
      title={describeLotMovement(movement, branches)}
      subtitle={lot.description}
      onClose={onClose}
    >
      <Card>
        <AmountLine
          isEmphasized
          label="Quantity"
          value={formatSignedQuantity(formatter, movement.qty, lot.unit)}
        />
        <AmountLine label="Balance" value={formatter.formatQuantity(movement.balance, lot.unit)} />
        {canSeeCosts && unitCost !== null && (
          <AmountLine label={`Cost per ${lot.unit}`} value={formatter.formatRate(unitCost)} />
        )}
        {note ? <AmountLine label="Note" value={note} /> : null}
      </Card>
      <Card>
        <AmountLine label="By" value={movement.memberName} />
        <AmountLine label="When" value={formatter.formatDateTime(movement.at)} />
        <AmountLine label="Branch" value={getBranchName(branches, lot.branchId)} />
        <AmountLine label="Location" value={formatCoordinates(movement) ?? 'Not recorded'} />
        {refId !== null && (
          <AmountLine label="Document" value={movement.refNumber ?? getShortReference(refId)} />
        )}
      </Card>
      {refId !== null && canOpenDocument && (
        <Button
          label={isPurchase ? 'Open purchase order' : 'Open invoice'}
          variant="secondary"
          icon={FileText}
          onPress={() => {
            onClose();
            router.push(isPurchase ? `/purchases/${refId}` : `/sales/${refId}`);
          }}
        />
      )}
    </Sheet>
  );
}

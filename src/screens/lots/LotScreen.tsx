import Big from 'big.js';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactElement, useMemo, useState } from 'react';

import { ActionMenu } from '@/components/ActionMenu';
import { Button, ButtonRow } from '@/components/Button';
import { Section } from '@/components/Card';
import { HistoryFooter, MissingRowScreen } from '@/components/History';
import { IconTile } from '@/components/IconTile';
import { ListScreen } from '@/components/ListScreen';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { getBranchName, isPending } from '@/domain/replica';
import type { LotMovement, RawLot } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useHistory } from '@/hooks/useHistory';
import { useActiveBranches, usePermission, useRow, useTable } from '@/hooks/useReplica';
import { WORKING_SET_DAYS } from '@/offline/pruning';

import { LotBalanceCard } from './LotBalanceCard';
import { describeLotMovement, formatSignedQuantity, listLotMovements } from './lotMovements';
import { LotMovementSheet } from './LotMovementSheet';
import { CorrectLotSheet, IssueLotSheet, MoveLotSheet, ReorderLevelSheet } from './LotSheets';

const SHEETS = {
  issue: IssueLotSheet,
  move: MoveLotSheet,
  correct: CorrectLotSheet,
  reorderLevel: ReorderLevelSheet,
};

interface LotMovementRowProps {
  movement: LotMovement;
  unit: RawLot['unit'];
  onPress: () => void;
}

function LotMovementRow({ movement, unit, onPress }: LotMovementRowProps): ReactElement {
  const formatter = useFormatter();
  const branches = useTable('branches');
  const isInflow = Big(movement.qty).gt(0);
  const directionIcon = isInflow ? ArrowDownLeft : ArrowUpRight;
  return (
    <Row
      title={describeLotMovement(movement, branches)}
      subtitle={[movement.refNumber ?? movement.note, formatter.formatDateTime(movement.at)]
        .filter(Boolean)
        .join('\n')}
      leading={
        <IconTile
          icon={movement.reason === 'correction' ? Scale : directionIcon}
          tone={isInflow ? 'positive' : 'warning'}
        />
      }
      value={formatSignedQuantity(formatter, movement.qty, unit)}
      valueColor={isInflow ? 'positive' : 'text'}
      detail={formatter.formatQuantity(movement.balance, unit)}
      isPending={isPending(movement)}
      onPress={onPress}
    />
  );
}

function LotDetail({ lot }: { lot: RawLot }): ReactElement {
  const branches = useTable('branches');
  const allMovements = useTable('lotMovements');
  const hasOtherBranch = useActiveBranches().length > 1;
  const canManage = usePermission('manageStock');
  const isOwner = usePermission('administer');
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const [selectedMovement, setSelectedMovement] = useState<LotMovement | null>(null);
  const movements = useMemo(() => listLotMovements(allMovements, lot.id), [allMovements, lot.id]);
  const history = useHistory('lotMovements', { lotId: lot.id }, movements);
  const isEmpty = Big(lot.weightOnHand).eq(0);
  const OpenSheet = sheetName && SHEETS[sheetName];

  return (
    <>
      <ListScreen
        title={lot.description}
        label={getBranchName(branches, lot.branchId)}
        actions={
          <ActionMenu
            title={lot.description}
            actions={[
              canManage &&
                hasOtherBranch &&
                !isEmpty && {
                  label: 'Move to another branch',
                  icon: Truck,
                  onPress: () => setSheetName('move'),
                },
              canManage && {
                label: 'Reorder level',
                description: 'Get a warning when it runs low',
                icon: Bell,
                onPress: () => setSheetName('reorderLevel'),
              },
              isOwner && {
                label: 'Correct quantity',
                description: 'When what you have differs from the record',
                icon: Scale,
                onPress: () => setSheetName('correct'),
              },
            ]}
          />
        }
        listHeader={
          <>
            <LotBalanceCard lot={lot} />
            <Section title="Receipts and issues" accessory={<Text variant="label">Balance</Text>} />
          </>
        }
        rows={history.rows}
        renderRow={(movement) => (
          <LotMovementRow
            movement={movement}
            unit={lot.unit}
            onPress={() => setSelectedMovement(movement)}
          />
        )}
        emptyState={
          <Text color="muted" align="center">
            {`Nothing has moved in the last ${WORKING_SET_DAYS} days.`}
          </Text>
        }
        listFooter={
          history.rows.length < lot.movementCount && (
            <HistoryFooter history={history} noun="entries" />
          )
        }
        footer={
          canManage && (
            <ButtonRow>
              <Button
                label="Issue"
                variant="secondary"
                icon={ArrowUpRight}
                isDisabled={isEmpty}
                onPress={() => setSheetName('issue')}
              />
              <Button
                label="Receive"
                icon={Plus}
                onPress={() => router.push(`/lots/receive?lotId=${lot.id}`)}
              />
            </ButtonRow>
          )
        }
      />
      {OpenSheet && <OpenSheet lot={lot} onClose={() => setSheetName(null)} />}
      {selectedMovement && (
        <LotMovementSheet
          lot={lot}
          movement={selectedMovement}
          onClose={() => setSelectedMovement(null)}
        />
      )}
    </>
  );
}

export function LotScreen(): ReactElement {
  const lot = useRow('rawLots', useLocalSearchParams<{ id: string }>().id);
  return lot ? <LotDetail lot={lot} /> : <MissingRowScreen noun="Lot" />;
}

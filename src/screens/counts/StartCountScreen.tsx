import HistoryIcon from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { MainCard, RowGroup, Section } from '@/components/Card';
import { ChoiceChips } from '@/components/Chip';
import { LeadFigure } from '@/components/Figures';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { HStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getExtraReason } from '@/domain/counts';
import { convertToGrams } from '@/domain/decimals';
import { createId } from '@/domain/ids';
import { searchItems } from '@/domain/itemSearch';
import { listCategoryLevels } from '@/domain/lowStock';
import { useDevicePermission } from '@/hooks/useDevicePermission';
import { useFormatter } from '@/hooks/useFormatter';
import { useCurrentBranch, useTable } from '@/hooks/useReplica';
import { useRuntime } from '@/hooks/useRuntime';
import { useWorkspace } from '@/hooks/useWorkspace';
import { showError } from '@/stores/feedback';

import { getCategoryLabel } from './countResults';
import { MAX_SCANNED_ITEMS, MAX_UNKNOWN_CODES, type OpenCount } from './openCount';

/** Asks as the screen opens, so that the prompt never competes with the camera's. */
function LocationRow(): ReactElement {
  const workspace = useWorkspace();
  const { services } = useRuntime();
  const { state, requestPermission } = useDevicePermission('location');
  const askForLocation = useEffectEvent(() => void requestPermission().catch(showError));
  useEffect(() => {
    if (state === 'undetermined') askForLocation();
    if (state === 'granted') void workspace.refreshCoordinates();
  }, [state, workspace]);

  return state === 'denied' ? (
    <Row
      title="Location is off"
      subtitle="You can still count. Open Settings to stamp the result with where it was taken."
      leading={<IconTile icon={MapPinOff} tone="muted" />}
      onPress={() => void services.openSystemSettings().catch(showError)}
    />
  ) : (
    <Row
      title="Location stamp"
      subtitle="The result records where the count was taken."
      leading={<IconTile icon={MapPin} />}
    />
  );
}

export function StartCountScreen({
  onStart,
}: {
  onStart: (count: OpenCount) => void;
}): ReactElement {
  const { engine } = useWorkspace();
  const formatter = useFormatter();
  const items = useTable('items');
  const [branch] = useCurrentBranch();
  const [category, setCategory] = useState<string | null>(null);
  const categories = listCategoryLevels(items, branch).map((level) => level.category);
  const expected = useMemo(
    () =>
      searchItems(items, '', (item) => !getExtraReason(item, { branchId: branch.id, category })),
    [items, branch.id, category],
  );
  const expectedCount = expected.items.length;
  const itemLimit = formatter.formatCount(MAX_SCANNED_ITEMS, 'piece');

  function startCount(): void {
    const startedAt = new Date(engine.getCurrentTime()).toISOString();
    const scope = { branchId: branch.id, category, startedAt };
    onStart({ id: createId(), scope, scannedIds: [], unknownCodes: [] });
  }

  return (
    <Screen
      title="New count"
      label={branch.name}
      footer={<Button label="Start scanning" icon={ScanBarcode} onPress={startCount} />}
    >
      <MainCard style={{ gap: 2 }}>
        <Text variant="label">You should find</Text>
        <LeadFigure
          major={formatter.formatNumber(expectedCount)}
          minor={expectedCount === 1 ? ' piece' : ' pieces'}
        />
        <Text color="muted">
          {`${formatter.formatWeight(convertToGrams(expected.grossMilligrams))} gross, reserved pieces included`}
        </Text>
      </MainCard>
      {expectedCount > MAX_SCANNED_ITEMS && (
        <Banner
          tone="warning"
          title="Too many for one count."
          message={`A count holds ${itemLimit}, so count one category at a time.`}
        />
      )}
      <Section title="What to count">
        <HStack wrap role="radiogroup" aria-label="What to count" style={{ rowGap: 0 }}>
          <ChoiceChips
            options={[null, ...categories].map((value) => ({
              value,
              label: getCategoryLabel(value),
            }))}
            value={category}
            onChange={setCategory}
          />
        </HStack>
      </Section>
      <RowGroup>
        <Row
          title="The shop can stay open"
          subtitle="A piece that is sold or moved meanwhile is left out."
          leading={<IconTile icon={Store} />}
        />
        <Row
          title="Stop and come back"
          subtitle={`This phone keeps your scans: up to ${itemLimit} and ${MAX_UNKNOWN_CODES} unknown codes.`}
          leading={<IconTile icon={HistoryIcon} />}
        />
        <LocationRow />
      </RowGroup>
    </Screen>
  );
}

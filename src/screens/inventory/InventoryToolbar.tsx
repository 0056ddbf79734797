import { router } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/Button';
import { ChipRow, FilterChip } from '@/components/Chip';
import { ScannerPanel } from '@/components/ScannerPanel';
import { SearchField } from '@/components/SearchField';
import { MAX_LENGTH } from '@/domain/fieldSchemas';
import { findItemByCode } from '@/domain/items';
import { formatMetalLabel, ITEM_STATUS_LABELS, listOptions, METAL_LABELS } from '@/domain/labels';
import { getRateKey } from '@/domain/rates';
import { sortBranches } from '@/domain/replica';
import { useTable } from '@/hooks/useReplica';
import { listUsedAlloys, listUsedCategories } from '@/screens/items/itemFacets';
import { listBranchOptions } from '@/screens/shared/BranchField';
import { showToast } from '@/stores/feedback';

import type { InventoryCriteria, InventoryFilters } from './inventoryFilters';

interface FilterChipsProps {
  filters: InventoryFilters;
  onChange: (changes: Partial<InventoryFilters>) => void;
}

function FilterChips({ filters, onChange }: FilterChipsProps): ReactElement {
  const items = useTable('items');
  const branches = sortBranches(useTable('branches'));
  // A link may name a category that has sold out, and its chip must still show it.
  const categories = new Set(listUsedCategories(items).concat(filters.category ?? []));
  const alloys = listUsedAlloys(items).filter(({ metal }) => metal === (filters.metal ?? metal));
  return (
    <ChipRow>
      {branches.length > 1 && (
        <FilterChip
          label="Branch"
          allLabel="All branches"
          options={listBranchOptions(branches)}
          value={filters.branchId}
          onChange={(branchId) => onChange({ branchId })}
        />
      )}
      <FilterChip
        label="Status"
        allLabel="All unsold"
        options={listOptions(ITEM_STATUS_LABELS)}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      <FilterChip
        label="Category"
        allLabel="All categories"
        options={[...categories].map((name) => ({ value: name, label: name }))}
        value={filters.category}
        onChange={(category) => onChange({ category })}
      />
      <FilterChip
        label="Metal"
        allLabel="All metals"
        options={listOptions(METAL_LABELS)}
        value={filters.metal}
        onChange={(metal) => onChange({ metal, alloyKey: null })}
      />
      <FilterChip
        label="Purity"
        allLabel="Any purity"
        options={alloys.map((alloy) => ({
          value: getRateKey(alloy),
          label: formatMetalLabel(alloy.metal, alloy.purity),
        }))}
        value={filters.alloyKey}
        onChange={(alloyKey) => onChange({ alloyKey })}
      />
    </ChipRow>
  );
}

interface InventoryToolbarProps {
  criteria: InventoryCriteria;
  onChange: (criteria: InventoryCriteria) => void;
}

export function InventoryToolbar({ criteria, onChange }: InventoryToolbarProps): ReactElement {
  const { query, filters } = criteria;
  const items = useTable('items');
  const [isScanning, setIsScanning] = useState(false);

  /** A code opens its item whatever the filters are. */
  function openItemByCode(code: string): boolean {
    const item = findItemByCode(items, code);
    Keyboard.dismiss();
    if (item) router.push(`/items/${item.id}`);
    return item !== undefined;
  }

  function handleScan(code: string): boolean {
    setIsScanning(false);
    if (openItemByCode(code)) return true;
    // As a search, the code can still find an item that was sold long ago.
    onChange({ query: code.slice(0, MAX_LENGTH.code), filters });
    showToast('No piece on this phone has that code.', 'warning');
    return false;
  }

  return (
    <>
      <SearchField
        label="Name, SKU or barcode"
        value={query}
        onChange={(text) => onChange({ query: text, filters })}
        onSubmit={() => {
          // Cleared so that a hardware scanner's next code does not append to this one.
          if (openItemByCode(query)) onChange({ query: '', filters });
        }}
        accessory={
          <IconButton
            icon={ScanBarcode}
            label={isScanning ? 'Stop scanning' : 'Scan'}
            variant={isScanning ? 'primary' : 'plain'}
            color="accent"
            onPress={() => {
              Keyboard.dismiss();
              setIsScanning(!isScanning);
            }}
          />
        }
      />
      {isScanning && <ScannerPanel onScan={handleScan} />}
      <FilterChips
        filters={filters}
        onChange={(changes) => onChange({ query, filters: { ...filters, ...changes } })}
      />
    </>
  );
}

import type Big from 'big.js';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';

import { IconButton } from '@/components/Button';
import { ChipRow, ChoiceChips } from '@/components/Chip';
import { EmptyState, NoMatchState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { SearchField } from '@/components/SearchField';
import { sumDecimals } from '@/domain/decimals';
import { useFormatter } from '@/hooks/useFormatter';

import type { Contact, ContactKind } from './contactKinds';
import { ContactRow } from './ContactRow';
import { useContactSearch } from './useContactSearch';

/** Leaves out the contacts with no balance, and puts the largest balance first. */
function rankByBalance(contacts: Contact[], balances: ReadonlyMap<string, Big>): Contact[] {
  return contacts
    .flatMap((contact) => {
      const balance = balances.get(contact.id);
      return balance ? [{ contact, balance }] : [];
    })
    .sort((left, right) => right.balance.cmp(left.balance))
    .map(({ contact }) => contact);
}

export function ContactListScreen({ kind }: { kind: ContactKind }): ReactElement {
  const formatter = useFormatter();
  const [query, setQuery] = useState('');
  const [isBalanceFilterOn, setIsBalanceFilterOn] = useState(false);
  const { matches, balances, totalCount } = useContactSearch(kind, query);
  const rows = useMemo(
    () => (isBalanceFilterOn ? rankByBalance(matches, balances) : matches),
    [isBalanceFilterOn, matches, balances],
  );
  const totalBalance = useMemo(() => sumDecimals([...balances.values()]), [balances]);

  const addLabel = `Add ${kind.noun}`;
  const openForm = (): void => router.push(`/${kind.collection}/new`);

  function clearFilters(): void {
    setQuery('');
    setIsBalanceFilterOn(false);
  }

  function renderEmptyState(): ReactElement {
    if (totalCount === 0) {
      return (
        <EmptyState
          icon={kind.icon}
          title={`No ${kind.collection} yet`}
          message={kind.firstUseMessage}
          action={{ label: `Add a ${kind.noun}`, icon: Plus, onPress: openForm }}
        />
      );
    }
    if (query.trim() !== '') return <NoMatchState onClear={clearFilters} />;
    return (
      <EmptyState
        icon={CircleCheck}
        tone="positive"
        title="All settled"
        message={kind.noBalanceMessage}
        action={{
          label: `Show all ${kind.collection}`,
          variant: 'secondary',
          onPress: clearFilters,
        }}
      />
    );
  }

  const filterOptions = [
    { value: false, label: `All · ${formatter.formatNumber(totalCount)}` },
    { value: true, label: `${kind.balanceLabel} · ${formatter.formatNumber(balances.size)}` },
  ];
  return (
    <ListScreen
      isRoot
      title={kind.pluralTitle}
      label={`${totalBalance.gt(0) ? formatter.formatMoney(totalBalance, 0) : 'Nothing'} ${kind.balanceSuffix}`}
      actions={<IconButton icon={Plus} label={addLabel} variant="primary" onPress={openForm} />}
      toolbar={
        totalCount > 0 && (
          <>
            <SearchField label="Name or phone" value={query} onChange={setQuery} />
            <ChipRow>
              <ChoiceChips
                options={filterOptions}
                value={isBalanceFilterOn}
                onChange={setIsBalanceFilterOn}
              />
            </ChipRow>
          </>
        )
      }
      scrollResetKey={`${isBalanceFilterOn} ${query}`}
      rows={rows}
      renderRow={(contact) => (
        <ContactRow
          kind={kind}
          contact={contact}
          balance={balances.get(contact.id)}
          onPress={() => router.push(`/${kind.collection}/${contact.id}`)}
        />
      )}
      emptyState={renderEmptyState()}
    />
  );
}

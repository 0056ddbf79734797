import Banknote from 'lucide-react-native/icons/banknote';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { FormSheet } from '@/components/form/Form';
import { SelectField } from '@/components/form/SelectField';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import type { Replica } from '@/domain/replica';
import { useAppForm } from '@/hooks/useAppForm';
import { useBusiness, useReplica } from '@/hooks/useReplica';
import { useRuntime } from '@/hooks/useRuntime';
import { useIsOnline, useWorkspace } from '@/hooks/useWorkspace';

import { CURRENCY_SCHEMA } from './businessFields';
import { formatCurrencyLabel, listCurrencyOptions } from './currencies';

function isCurrencyLocked({ sales, purchaseOrders }: Replica): boolean {
  return sales.size > 0 || purchaseOrders.getAll().some((order) => order.payments.length > 0);
}

/** Needs a connection: the server knows the currency's decimals, and sales older than the replica. */
function CurrencySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { locale } = useRuntime().services;
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const business = useBusiness();
  const form = useAppForm({
    schema: z.object({ currency: CURRENCY_SCHEMA }),
    defaultValues: { currency: business.currency },
    onSubmit: async ({ currency }) => {
      if (currency === business.currency) return;
      await workspace.submitOnline('update_business', { currency, roundingStep: null });
    },
    onSaved: onClose,
  });
  return (
    <FormSheet
      title="Currency"
      subtitle="You can change it until your first sale."
      form={form}
      submitLabel={isOnline ? 'Save' : 'Connect to save'}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="currency"
        label="Price and bill in"
        options={listCurrencyOptions(locale.currencyCode, business.currency)}
        hint="Rates, making charges and costs keep their numbers and are not converted. Rounding is switched off."
      />
    </FormSheet>
  );
}

export function CurrencyRow(): ReactElement {
  const { currency } = useBusiness();
  const isLocked = useReplica(isCurrencyLocked);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title="Currency"
        subtitle={isLocked ? `${currency} · can't change now` : formatCurrencyLabel(currency)}
        leading={<IconTile icon={Banknote} />}
        detail={isLocked ? <Icon glyph={Lock} color="muted" size={16} /> : undefined}
        onPress={isLocked ? undefined : () => setIsOpen(true)}
      />
      {isOpen && <CurrencySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

import Big from 'big.js';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { AmountLine } from '@/components/Figures';
import { VStack } from '@/components/Stack';
import { RuleError } from '@/domain/errors';
import { useFormatter } from '@/hooks/useFormatter';

import type { Checkout } from './cartPricing';
import { ProblemBanner } from './ProblemBanner';
import { TotalLine } from './TotalLine';
import type { CartHandle } from './useCart';

function TaxLines({ checkout: { terms, totals } }: { checkout: Checkout }): ReactElement {
  const formatter = useFormatter();
  return (
    <VStack gap={2}>
      <AmountLine label="Subtotal" value={formatter.formatMoney(totals.subtotal)} />
      <AmountLine
        label={`Tax ${formatter.formatPercent(terms.taxRatePct)}`}
        value={formatter.formatMoney(totals.tax)}
      />
      {!Big(totals.roundOff).eq(0) && (
        <AmountLine label="Round-off" value={formatter.formatMoney(totals.roundOff)} />
      )}
    </VStack>
  );
}

interface CartFooterProps {
  handle: CartHandle;
  /** Omit it for a cart that already belongs to an order. */
  onSaveOrder?: () => void;
  isSavingOrder: boolean;
  onPost: () => void;
}

export function CartFooter(props: CartFooterProps): ReactElement {
  const { handle, onSaveOrder, isSavingOrder, onPost } = props;
  const formatter = useFormatter();
  const { checkout } = handle.pricedCart;
  const isPriced = checkout !== null && !(checkout instanceof RuleError);

  if (isPriced && checkout.previousTotal !== null) {
    return (
      <>
        <Banner
          tone="warning"
          icon={RefreshCw}
          title="Prices have changed."
          message={`The total was ${formatter.formatMoney(checkout.previousTotal)}.`}
        />
        <TotalLine label="New total" amount={checkout.totals.total} />
        <Button
          label="Accept new total"
          icon={Check}
          onPress={() => handle.updateCart({ quote: checkout.terms })}
        />
      </>
    );
  }
  return (
    <>
      {isPriced && <TaxLines checkout={checkout} />}
      {checkout instanceof RuleError ? (
        <ProblemBanner problem={checkout} />
      ) : (
        <TotalLine
          label="Total"
          amount={checkout?.totals.total ?? 0}
          color={checkout ? 'text' : 'muted'}
        />
      )}
      <ButtonRow>
        {onSaveOrder && (
          <Button
            label="Save order"
            variant="secondary"
            isDisabled={!isPriced}
            isLoading={isSavingOrder}
            onPress={onSaveOrder}
          />
        )}
        <Button label="Post invoice" isDisabled={!isPriced} onPress={onPost} />
      </ButtonRow>
    </>
  );
}

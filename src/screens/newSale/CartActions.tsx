import Big from 'big.js';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { HStack } from '@/components/Stack';
import { useFormatter } from '@/hooks/useFormatter';
import type { Cart } from '@/stores/cart';

interface CartActionsProps {
  cart: Cart;
  onAddExchange: () => void;
  onEditDiscount: () => void;
  onSaveDraft: () => void;
}

/** The chips below the cart's lines. */
export function CartActions(props: CartActionsProps): ReactElement {
  const { cart, onAddExchange, onEditDiscount, onSaveDraft } = props;
  const formatter = useFormatter();
  const discount = Big(cart.discount);
  return (
    <HStack wrap style={{ rowGap: 0 }}>
      {!cart.exchange && <Chip label="Old gold" icon={Repeat2} onPress={onAddExchange} />}
      {cart.lines.length > 0 && (
        <Chip
          label={discount.gt(0) ? `Discount ${formatter.formatMoney(discount.neg())}` : 'Discount'}
          icon={Tag}
          isSelected={discount.gt(0)}
          onPress={onEditDiscount}
        />
      )}
      <Chip label="Save as draft" onPress={onSaveDraft} />
    </HStack>
  );
}

import { createId } from '@/domain/ids';
import { deriveLotId, getScrapLotIdentity } from '@/domain/lots';
import { buildSaleLineInput } from '@/domain/pricing';
import { getDailyRates } from '@/domain/rates';
import type { Item, Schemas } from '@/domain/types';
import {
  BRANCH_ID,
  createTestCustomer,
  createTestItem,
  createTestMutation,
  createTestReplica,
  MEMBER_ID,
  SECOND_BRANCH_ID,
  TODAY,
  TWO_BRANCHES,
} from '@/testing/builders';
import { applyWrite, findRefusal } from '@/testing/reducers';

import { applyPendingMutations } from '.';

const ITEM = createTestItem();
const CUSTOMER = createTestCustomer();
const SALE_ID = createId();
const SCRAP_LOT_ID = deriveLotId(getScrapLotIdentity(BRANCH_ID, 916));
const EXCHANGE = { weight: '8.000', purity: 916, deductionPct: '2', fineGoldRatePerGram: '6550' };

function createReplica(itemOverrides: Partial<Item> = {}) {
  return createTestReplica({
    branches: TWO_BRANCHES,
    items: [{ ...ITEM, ...itemOverrides }],
    customers: [CUSTOMER],
  });
}

function createPayment(amount: string) {
  return { id: createId(), method: 'cash' as const, amount };
}

/** 63,602.50 in total. */
function createInvoice(overrides: Partial<Schemas['PostInvoice']> = {}) {
  return {
    id: SALE_ID,
    branchId: BRANCH_ID,
    customerId: CUSTOMER.id,
    lines: [buildSaleLineInput(ITEM, getDailyRates(createReplica().metalRates, TODAY))],
    exchange: null,
    discount: '0',
    taxRatePct: '3',
    taxBase: 'after_exchange' as const,
    roundingStep: null,
    payments: [],
    ...overrides,
  };
}

function postInvoice(overrides: Partial<Schemas['PostInvoice']> = {}) {
  return applyWrite(createReplica(), 'post_invoice', createInvoice(overrides));
}

function saveOrder(id: string) {
  return applyWrite(createReplica(), 'save_order', {
    ...createInvoice({ id }),
    customerId: CUSTOMER.id,
  });
}

function createVoid(refund: Schemas['PaymentInput'] | null = null) {
  return { saleId: SALE_ID, reason: 'Test reason', refund };
}

afterEach(() => jest.restoreAllMocks());

describe('posting an invoice', () => {
  test('sells the item, and leaves the number to the server', () => {
    const { items, sales } = postInvoice({ payments: [createPayment('10000')] });

    expect(items.get(ITEM.id)).toMatchObject({ status: 'sold', holderId: SALE_ID });
    expect(sales.get(SALE_ID)).toMatchObject({
      number: null,
      status: 'part_paid',
      total: '63602.50',
      paid: '10000.00',
    });
  });

  test.each<[Partial<Item>, string]>([
    [{ status: 'sold', holderNumber: 'BR1-000123' }, 'was sold on invoice BR1-000123'],
    [
      { status: 'reserved', holderId: createId(), holderNumber: 'BR1-O-000045' },
      'is reserved on order BR1-O-000045',
    ],
    [{ status: 'in_transit', toBranchId: SECOND_BRANCH_ID }, 'is in transit to Second branch'],
    [{ status: 'damaged' }, 'is marked damaged'],
    [{ branchId: SECOND_BRANCH_ID }, 'is in stock at Second branch'],
  ])(
    'case %#: names an unavailable item, its state and its holder',
    (overrides, expectedPhrase) => {
      const refusal = findRefusal(createReplica(overrides), 'post_invoice', createInvoice());

      expect(refusal?.message).toBe(`Lotus ring (RG-00412) ${expectedPhrase}.`);
    },
  );

  test.each<[string, Partial<Schemas['PostInvoice']>]>([
    ['walk_in_unpaid', { customerId: null, payments: [createPayment('63602.49')] }],
    ['overpayment', { payments: [createPayment('63602.50'), createPayment('0.01')] }],
    ['negative_subtotal', { discount: '61750.01' }],
    ['not_found', { customerId: createId() }],
    ['invalid_input', { lines: [] }],
    ['item_unavailable', { lines: [...createInvoice().lines, ...createInvoice().lines] }],
  ])('is refused as %s', (code, overrides) => {
    expect(findRefusal(createReplica(), 'post_invoice', createInvoice(overrides))?.code).toBe(code);
  });

  test('with a total of 0 makes it paid', () => {
    expect(postInvoice({ discount: '61750' }).sales.get(SALE_ID)?.status).toBe('paid');
  });

  test('for an order takes its reserved item and closes it', () => {
    const orderId = createId();

    const { items, sales } = applyWrite(
      saveOrder(orderId),
      'post_invoice',
      createInvoice({ orderId }),
    );

    expect(items.get(ITEM.id)?.status).toBe('sold');
    expect(sales.get(orderId)).toMatchObject({ status: 'posted', invoiceId: SALE_ID });
  });
});

describe('replaying pending writes', () => {
  test('an invoice stands, without a movement, after another client sold its item', () => {
    const confirmed = createReplica({ status: 'sold', holderId: createId() });

    const replica = applyPendingMutations(confirmed, MEMBER_ID, [
      createTestMutation('post_invoice', createInvoice()),
    ]);

    expect(replica.sales.get(SALE_ID)?.total).toBe('63602.50');
    expect(replica.items).toBe(confirmed.items);
  });

  test('a refused write shows none of its effect, and blocks no later write', () => {
    const mutations = [
      createTestMutation('mark_items_damaged', { itemIds: [ITEM.id, createId()] }),
      createTestMutation('post_invoice', createInvoice()),
    ];

    const replica = applyPendingMutations(createReplica(), MEMBER_ID, mutations);

    expect(replica.items.get(ITEM.id)?.status).toBe('sold');
  });

  test('a write that makes its reducer fail is logged, and blocks no later write', () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const mutations = [createInvoice({ discount: 'invalid' }), createInvoice()].map((invoice) =>
      createTestMutation('post_invoice', invoice),
    );

    const replica = applyPendingMutations(createReplica(), MEMBER_ID, mutations);

    expect(replica.sales.size).toBe(1);
    expect(logError).toHaveBeenCalledTimes(1);
  });
});

describe('recording a payment', () => {
  test('of the rounded total leaves the invoice paid', () => {
    const payment = { ...createPayment('63603'), saleId: SALE_ID };

    const { sales } = applyWrite(postInvoice({ roundingStep: '1' }), 'record_payment', payment);

    expect(sales.get(SALE_ID)).toMatchObject({ status: 'paid', paid: '63603.00' });
  });

  test('above the balance is refused', () => {
    const payment = { ...createPayment('63602.51'), saleId: SALE_ID };

    expect(findRefusal(postInvoice(), 'record_payment', payment)?.code).toBe('overpayment');
  });
});

describe('voiding an invoice', () => {
  test('returns the item, and records the refund as a negative payment', () => {
    const posted = postInvoice({ payments: [createPayment('500')] });

    const { items, sales } = applyWrite(posted, 'void_invoice', createVoid(createPayment('500')));

    expect(items.get(ITEM.id)).toMatchObject({ status: 'in_stock', holderId: null });
    expect(sales.get(SALE_ID)).toMatchObject({
      status: 'void',
      paid: '0.00',
      payments: [{ amount: '500' }, { amount: '-500' }],
    });
  });

  test('takes old gold back out, down to 0 at most', () => {
    const issued = applyWrite(postInvoice({ exchange: EXCHANGE }), 'issue_lot', {
      lotId: SCRAP_LOT_ID,
      qty: '5',
      note: 'Test refiner',
    });

    const { rawLots } = applyWrite(issued, 'void_invoice', createVoid());

    expect(rawLots.get(SCRAP_LOT_ID)?.weightOnHand).toBe('0.000');
  });

  test('a second time is refused', () => {
    const voided = applyWrite(postInvoice(), 'void_invoice', createVoid());

    expect(findRefusal(voided, 'void_invoice', createVoid())?.code).toBe('invoice_void');
  });

  test('with a refund above the total is refused', () => {
    const refusal = findRefusal(
      postInvoice(),
      'void_invoice',
      createVoid(createPayment('63602.51')),
    );

    expect(refusal?.code).toBe('refund_exceeds_total');
  });
});

test('cancelling an order releases its item', () => {
  const { items, sales } = applyWrite(saveOrder(SALE_ID), 'cancel_order', { saleId: SALE_ID });

  expect(items.get(ITEM.id)?.status).toBe('in_stock');
  expect(sales.get(SALE_ID)?.status).toBe('void');
});

test('a customer with a sale cannot be deleted', () => {
  expect(findRefusal(postInvoice(), 'delete_customer', { id: CUSTOMER.id })?.code).toBe(
    'customer_has_sales',
  );
});

test('the currency cannot change after the first sale', () => {
  expect(findRefusal(postInvoice(), 'update_business', { currency: 'EUR' })?.code).toBe(
    'currency_locked',
  );
});

import {
  BRANCH_ID,
  createTestPayment,
  createTestPurchaseOrder,
  createTestReplica,
  createTestSale,
  createTestSaleLine,
  SECOND_BRANCH_ID,
  TODAY,
} from '@/testing/builders';

import {
  calculateSalesPeriod,
  calculateTakings,
  rankCategories,
  summarizeVendorDues,
} from './insightsMoney';
import type { Sale } from './types';

function calculateWeek(sales: Sale[], branchId: string | null = null) {
  return calculateSalesPeriod(createTestReplica({ sales }).sales, TODAY, 7, branchId);
}

function calculateTodayTakings(sales: Sale[], branchId: string | null = null) {
  const { total, methods } = calculateTakings(createTestReplica({ sales }).sales, TODAY, branchId);
  return {
    total: total.toFixed(),
    ...Object.fromEntries(methods.map((entry) => [entry.method, entry.total.toFixed()])),
  };
}

describe('sales by day', () => {
  test('has one entry per day, zero days included', () => {
    const sales = [
      createTestSale(),
      createTestSale({ businessDate: '2027-01-05', subtotal: '100' }),
    ];

    const { days, total } = calculateWeek(sales);

    expect(days.map((day) => day.value.toNumber())).toEqual([100, 0, 0, 0, 0, 0, 61750]);
    expect(total.toFixed()).toBe('61850');
  });

  test('leaves out void invoices and orders', () => {
    const sales = [
      createTestSale(),
      createTestSale({ status: 'void' }),
      createTestSale({ kind: 'order', status: 'order' }),
    ];

    expect(calculateWeek(sales).total.toFixed()).toBe('61750');
  });

  test('subtracts the discount but not the exchange', () => {
    const exchange = {
      weight: '5.000',
      purity: 916,
      deductionPct: '0',
      fineGoldRatePerGram: '6550',
      value: '29999.00',
    };
    const sale = createTestSale({ exchange, discount: '750.00', subtotal: '31001.00' });

    expect(calculateWeek([sale]).total.toFixed()).toBe('61000');
  });

  test('covers only the selected branch', () => {
    const sales = [
      createTestSale(),
      createTestSale({ branchId: SECOND_BRANCH_ID, subtotal: '100' }),
    ];

    expect(calculateWeek(sales, SECOND_BRANCH_ID).total.toFixed()).toBe('100');
  });

  test.each([
    ['2027-01-04', '50000', 24],
    ['2026-12-29', '100000', -38],
    ['2026-12-28', '50000', null],
  ])('a sale on %s of %s gives a change of %s percent', (businessDate, subtotal, expectedPct) => {
    const sales = [createTestSale(), createTestSale({ businessDate, subtotal })];

    expect(calculateWeek(sales).changePct).toBe(expectedPct);
  });
});

describe('top categories', () => {
  test('ranks the lines of standing invoices by value', () => {
    const chainLine = createTestSaleLine({ category: 'Chains', lineTotal: '40000.55' });
    const { invoices } = calculateWeek([
      createTestSale({ lines: [createTestSaleLine(), chainLine] }),
      createTestSale({ lines: [chainLine] }),
      createTestSale({ status: 'void' }),
    ]);

    const ranking = rankCategories(invoices);

    expect(ranking.map((row) => [row.category, row.itemCount, row.value.toFixed(2)])).toEqual([
      ['Chains', 2, '80001.10'],
      ['Rings', 1, '61750.00'],
    ]);
  });
});

describe('takings', () => {
  test("counts a payment on its own date, not on its invoice's", () => {
    const payments = [
      createTestPayment({ businessDate: '2027-01-10' }),
      createTestPayment({ method: 'card', amount: '250.50' }),
    ];

    const takings = calculateTodayTakings([
      createTestSale({ businessDate: '2027-01-10', payments }),
    ]);

    expect(takings).toEqual({
      total: '250.5',
      cash: '0',
      card: '250.5',
      transfer: '0',
      other: '0',
    });
  });

  test('counts the payment and the refund of a void invoice under their own methods', () => {
    const payments = [
      createTestPayment({ method: 'card' }),
      createTestPayment({ amount: '-1000' }),
    ];

    const takings = calculateTodayTakings([createTestSale({ status: 'void', payments })]);

    expect(takings).toMatchObject({ total: '0', cash: '-1000', card: '1000' });
  });

  test('covers only the selected branch', () => {
    const sales = [BRANCH_ID, SECOND_BRANCH_ID].map((branchId) =>
      createTestSale({ branchId, payments: [createTestPayment()] }),
    );

    expect(calculateTodayTakings(sales, SECOND_BRANCH_ID).total).toBe('1000');
  });
});

describe('vendor dues', () => {
  const order = createTestPurchaseOrder({ receivedValue: '128000.00', paid: '28000.00' });
  const { purchaseOrders } = createTestReplica({
    purchaseOrders: [
      order,
      createTestPurchaseOrder({
        vendorId: order.vendorId,
        branchId: SECOND_BRANCH_ID,
        receivedValue: '500.00',
      }),
      createTestPurchaseOrder({ receivedValue: '900.00', paid: '900.00' }),
      createTestPurchaseOrder(),
    ],
  });

  test('is the value received minus payments, and counts each vendor once', () => {
    const { total, vendorCount } = summarizeVendorDues(purchaseOrders, null);

    expect([total.toFixed(), vendorCount]).toEqual(['100500', 1]);
  });

  test('covers only the selected branch', () => {
    expect(summarizeVendorDues(purchaseOrders, SECOND_BRANCH_ID).total.toFixed()).toBe('500');
  });
});

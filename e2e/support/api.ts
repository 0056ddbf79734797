/** Arranges and inspects server state through the real API. */
import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { MutationType, PayloadByType, Role, Schemas } from '@/domain/types';
import { RING } from '@/testing/builders';

import { API_URL } from './addresses';

export interface Credentials {
  token: string;
  email: string;
  memberId: string | null;
}

async function callApi(path: string, token?: string, body?: unknown) {
  const response = await fetch(API_URL + path, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
  return response.json();
}

export function createEmail() {
  return `test-${randomUUID().slice(0, 8)}@example.com`;
}

export async function readSignInCode(email: string): Promise<string> {
  return (await callApi(`/dev/sign-in-code?email=${encodeURIComponent(email)}`)).code;
}

export async function signIn(email: string): Promise<Credentials> {
  await callApi('/auth/start', undefined, { email });
  const { token, memberId } = await callApi('/auth/verify', undefined, {
    email,
    code: await readSignInCode(email),
  });
  return { token, email, memberId };
}

/** A business of the test's own, in INR with 3% tax, acted on as its owner. */
export class TestBusiness {
  branchId = '';

  constructor(readonly owner: Credentials) {}

  static async create(setup: Partial<Schemas['BusinessSetup']> = {}) {
    const credentials = await signIn(createEmail());
    const { memberId } = await callApi('/businesses', credentials.token, {
      name: 'Test business',
      currency: 'INR',
      taxRatePct: '3',
      makingMode: 'per_gram',
      timeZone: 'Asia/Kolkata',
      branchName: 'Main branch',
      ...setup,
    });
    const business = new TestBusiness({ ...credentials, memberId });
    business.branchId = (await business.pullRows()).branches[0].id;
    return business;
  }

  async pullRows(): Promise<Schemas['Changes']> {
    return (await callApi('/sync', this.owner.token)).changes;
  }

  async pushMutation<Type extends MutationType>(
    type: Type,
    payload: PayloadByType[Type],
    expectedStatus = 'ok',
  ) {
    const mutation = { id: randomUUID(), type, occurredAt: new Date().toISOString(), payload };
    const { results } = await callApi('/sync', this.owner.token, { mutations: [mutation] });
    expect(results[0], results[0].message).toMatchObject({ status: expectedStatus });
  }

  /** 22K gold at 6,000 and 24K gold at 6,550. */
  async setRates(ratePerGram = '6000') {
    await this.pushMutation('create_metal_rates', {
      rates: [
        { id: randomUUID(), metal: 'gold', purity: 916, ratePerGram },
        { id: randomUUID(), metal: 'gold', purity: 999, ratePerGram: '6550' },
      ],
    });
  }

  /** By default 61,750.00 before tax and 63,602.50 after. */
  async createItem(overrides: Partial<Schemas['CreateItem']> = {}) {
    const item: Schemas['CreateItem'] = {
      id: randomUUID(),
      branchId: this.branchId,
      ...RING,
      stones: [],
      photoIds: [],
      ...overrides,
    };
    await this.pushMutation('create_item', item);
    return item;
  }

  async createCustomer(name = 'Test customer') {
    const id = randomUUID();
    await this.pushMutation('create_customer', { id, name });
    return id;
  }

  /** Posts an unpaid invoice for `item` at the default rate, and returns its id. */
  async postInvoice(
    item: Schemas['CreateItem'],
    overrides: Partial<Schemas['PostInvoice']> = {},
    expectedStatus = 'ok',
  ) {
    const description = Object.fromEntries(Object.keys(RING).map((name) => [name, item[name]]));
    const id = randomUUID();
    await this.pushMutation(
      'post_invoice',
      {
        id,
        branchId: this.branchId,
        customerId: overrides.customerId ?? (await this.createCustomer()),
        lines: [{ ...description, itemId: item.id, rate: '6000', stoneValue: '0' }],
        exchange: null,
        discount: '0',
        taxRatePct: '3',
        taxBase: 'after_exchange',
        roundingStep: null,
        payments: [],
        ...overrides,
      },
      expectedStatus,
    );
    return id;
  }

  async addMember(role: Role) {
    const email = createEmail();
    await this.pushMutation('invite_member', { id: randomUUID(), email, role });
    return signIn(email);
  }
}

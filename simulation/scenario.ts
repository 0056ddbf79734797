/** Three clients of one business, and the seeded mix of writes and faults that they go through. */
import { GENERATED_TYPES, type GeneratedType } from '@/testing/generators';
import { Random } from '@/testing/random';

import { addOwner, createBusiness, pushMutation, signIn } from './accounts';
import type { ServerProcess } from './serverProcess';
import { SimulatedClient } from './simulatedClient';
import { countEvent } from './statistics';

const STEP_COUNT = 80;
const NETWORK_FAULT_PCT = 25;
/** More than one batch of 50, even when rules refuse some of them. */
const OFFLINE_WRITE_COUNT = 90;
const HOUR_MS = 3_600_000;

function repeatValue<Value>(value: Value, count: number): Value[] {
  return Array.from({ length: count }, () => value);
}

export const SETUP_TYPES: GeneratedType[] = [
  'create_branch',
  'create_metal_rates',
  'create_customer',
  'create_vendor',
  'create_purchase_order',
  'approve_purchase_order',
  ...repeatValue('create_item' as const, 8),
  ...repeatValue('receive_lot' as const, 2),
];

const FREQUENT_TYPES: GeneratedType[] = [
  ...repeatValue('post_invoice' as const, 3),
  ...repeatValue('record_payment' as const, 2),
  ...repeatValue('create_item' as const, 2),
  'void_invoice',
  'dispatch_items',
  'receive_transfer',
  'receive_goods',
  'receive_lot',
  'issue_lot',
  'transfer_lot',
];

/** Deactivating a branch would make a rule refuse a pending `receive_lot`, which must always show. */
const RARE_TYPES = GENERATED_TYPES.filter((type) => type !== 'update_branch');

type Step = (client: SimulatedClient) => unknown;

export class Scenario {
  /** The first two are one owner's. The third is another member's, whose role changes. */
  readonly clients: SimulatedClient[] = [];
  readonly random: Random;

  constructor(
    private readonly server: ServerProcess,
    private readonly seed: number,
  ) {
    this.random = new Random(seed);
  }

  async setUpBusiness() {
    const { server } = this;
    const owner = await createBusiness(server);
    for (const account of [
      owner,
      await signIn(server, owner.email),
      await addOwner(server, owner),
    ]) {
      const client = new SimulatedClient(server, this.random, account);
      this.clients.push(client);
      await client.restart();
    }
    await this.clients[0].runSync();
    for (const type of SETUP_TYPES) await this.clients[0].submitWrite(type);
    for (const client of this.clients) await client.runSync();
  }

  async submitWrites(client: SimulatedClient, writeCount: number) {
    for (let index = 0; index < writeCount; index += 1) {
      const types = this.random.drawBoolean(70) ? FREQUENT_TYPES : RARE_TYPES;
      await client.submitWrite(this.random.pickValue(types));
    }
  }

  /** The write starts some microtasks after a response, so it races the commit and the save. */
  private async writeDuringSync(client: SimulatedClient) {
    const writes: Promise<void>[] = [];
    const writeAfterDelay = async (tickCount: number) => {
      for (let tick = 0; tick < tickCount; tick += 1) await Promise.resolve();
      await this.submitWrites(client, 1);
    };
    client.network.beforeResponse = () =>
      writes.push(writeAfterDelay(this.random.drawInteger(0, 60)));
    await client.attemptSync();
    client.network.beforeResponse = () => undefined;
    await Promise.all(writes);
  }

  private async crashDuringSync(client: SimulatedClient) {
    client.changesUntilCrash = this.random.drawInteger(0, 20);
    await this.submitWrites(client, 2);
    await client.restartIfCrashed();
    await client.attemptSync();
  }

  private async changeRole() {
    const [owner, , member] = this.clients;
    const role = this.random.pickValue(['owner', 'sales', 'stock']);
    await pushMutation(this.server, owner.account, 'update_member', {
      id: member.account.memberId,
      role,
    });
  }

  private listSteps(): [name: string, weight: number, run: Step][] {
    const { random } = this;
    return [
      ['write', 34, (client) => this.submitWrites(client, random.drawInteger(1, 2))],
      ['sync', 22, (client) => client.attemptSync()],
      ['write during a sync', 8, (client) => this.writeDuringSync(client)],
      ['simultaneous syncs', 4, () => Promise.all(this.clients.map((each) => each.attemptSync()))],
      ['sync with a crash point', 10, (client) => this.crashDuringSync(client)],
      ['late delivery', 4, (client) => client.network.deliverDelayedRequests()],
      ['restart', 4, (client) => client.restart()],
      ['connection change', 4, (client) => (client.network.isOffline = random.drawBoolean())],
      ['disk space change', 4, (client) => (client.isDiskFull = random.drawBoolean(40))],
      ['clock skew', 2, (client) => (client.clockSkewMs = random.drawInteger(-30, 30) * HOUR_MS)],
      ['role change', 2, () => this.changeRole()],
      ['sign-out', 1, (client) => client.signOutAndIn()],
      ['damaged replica', 1, (client) => client.damageReplica()],
    ];
  }

  /** These are slow, so a seed has one at most, and any five consecutive seeds have them all. */
  private async runSlowFault(client: SimulatedClient) {
    if (this.seed % 5 === 1) {
      client.clearFaults();
      await client.runSync();
      await client.submitWrite('receive_lot');
      await this.submitWrites(client, 5);
      client.network.killDelayMs = this.random.drawInteger(0, 150);
      await client.attemptSync();
    } else if (this.seed % 5 === 2) {
      countEvent('long offline spell');
      client.clearFaults();
      await client.runSync();
      await this.submitWrites(client, OFFLINE_WRITE_COUNT);
    } else if (this.seed % 5 === 3) {
      countEvent('rotated epoch');
      await this.server.runCommand('finegram', 'rotate-sync-epoch');
    }
  }

  async runSteps() {
    const steps = this.listSteps().flatMap((step) => repeatValue(step, step[1]));
    for (let index = 0; index < STEP_COUNT; index += 1) {
      if (index === STEP_COUNT / 2) await this.runSlowFault(this.clients[0]);
      for (const { network } of this.clients) network.faultPct = NETWORK_FAULT_PCT;
      const [name, , runStep] = this.random.pickValue(steps);
      countEvent(`step: ${name}`);
      await runStep(this.random.pickValue(this.clients));
      for (const client of this.clients) await client.restartIfCrashed();
    }
    for (const client of this.clients) {
      client.clearFaults();
      await client.network.deliverDelayedRequests();
    }
  }
}

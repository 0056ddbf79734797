/**
 * SIMULATION_SEED_COUNT=200 runs seeds 1 to 200, and SIMULATION_SEED=17 runs one. A seed fixes the
 * choices. The server's ids and timing still vary, so a failure may take several runs to repeat.
 */
import { findLedgerDifferences } from '@/testing/ledgerChecks';

import { downloadReplica, pushMutation } from './accounts';
import {
  findDeliveryViolations,
  findHandoverViolations,
  findHolderViolations,
  findNumberingViolations,
  listRowsByCollection,
} from './invariants';
import { Scenario } from './scenario';
import { ServerProcess } from './serverProcess';
import { countEvent, formatEventCounts } from './statistics';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const SEEDS = process.env.SIMULATION_SEED
  ? [Number(process.env.SIMULATION_SEED)]
  : Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

const server = new ServerProcess();

jest.setTimeout(300_000);
beforeAll(() => server.start());
afterAll(async () => {
  await server.stopAndDropDatabase();
  process.stdout.write(formatEventCounts());
});

// The damaged-replica fault makes the app warn.
beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => undefined));

async function runScenario(seed: number) {
  const scenario = new Scenario(server, seed);
  await scenario.setUpBusiness();
  await scenario.runSteps();
  return scenario;
}

test.each(SEEDS)(
  'seed %i: every write takes effect once and all clients converge',
  async (seed) => {
    const { clients } = await runScenario(seed);

    // The first pass sends every write, and the second pulls the other clients' writes.
    for (const client of [...clients, ...clients]) await client.runSync();

    const serverReplica = await downloadReplica(server, clients[0].account);
    expect({
      publishedStates: clients.flatMap((client) => [...client.violations]),
      delivery: clients.flatMap((client) => findDeliveryViolations(client, serverReplica)),
      holders: findHolderViolations(serverReplica),
      numbering: findNumberingViolations(serverReplica),
      ledger: findLedgerDifferences(serverReplica),
    }).toEqual({ publishedStates: [], delivery: [], holders: [], numbering: [], ledger: [] });
    for (const client of clients) {
      const expectedRows = listRowsByCollection(await downloadReplica(server, client.account));
      expect(listRowsByCollection(client.state.replica!)).toEqual(expectedRows);
      await client.restart();
      expect(listRowsByCollection(client.state.replica!)).toEqual(expectedRows);
      expect(client.state.pendingEntries).toEqual([]);
      client.network.resultsById.forEach(([{ status }]) => countEvent(`result: ${status}`));
    }
  },
);

test("a removed member's waiting writes all reach the owner, in several batches", async () => {
  const scenario = new Scenario(server, SEEDS[0]);
  await scenario.setUpBusiness();
  const [owner, , member] = scenario.clients;
  await scenario.submitWrites(member, 120);
  await pushMutation(server, owner.account, 'remove_member', { id: member.account.memberId });
  member.network.faultPct = 40;

  await expect(async () => {
    for (let attempt = 0; attempt < 200; attempt += 1) await member.attemptSync();
  }).rejects.toMatchObject({ code: 'member_removed' });

  expect(member.state.pendingEntries.length).toBeGreaterThan(50);
  expect(findHandoverViolations(member, await downloadReplica(server, owner.account))).toEqual([]);
});

test('check-stock finds no difference in any simulated business', async () => {
  const output = await server.runCommand('finegram', 'check-stock');

  expect(output).toBe('All stock levels match the ledger.');
});

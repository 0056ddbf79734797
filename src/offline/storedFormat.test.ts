/** The fixture is what a phone stored in format version 1. Migrate it; never regenerate it. */
import { createApiClient } from '@/services/apiClient';
import { MEMBER_ID } from '@/testing/builders';
import { MemoryStorage } from '@/testing/memoryStorage';
import { loseResponse } from '@/testing/testEngine';

import { LocalValues } from './localValues';
import storedValues from './storedFormat1.fixture.json';
import { SyncEngine } from './syncEngine';

async function openFixture() {
  const storage = new MemoryStorage();
  await storage.writeValues(Object.entries(storedValues));
  const api = createApiClient('https://api.test', { fetch: loseResponse });
  const engine = new SyncEngine({ memberId: MEMBER_ID, api, storage, getDeviceTime: () => 0 });
  await engine.loadStoredData();
  return { storage, engine, ...engine.store.getState() };
}

test('its rows are found by id', async () => {
  const { replica } = await openFixture();

  expect(replica!.items.get('0c000000-0000-4000-8000-00000000abcd')?.sku).toBe('RG-00412');
});

test('its pending write is applied, and its acknowledged write is not applied again', async () => {
  const { replica, pendingEntries } = await openFixture();

  expect(pendingEntries).toMatchObject([
    { mutation: { type: 'issue_lot', payload: { qty: '1' } } },
  ]);
  expect(replica!.rawLots.getAll()).toMatchObject([{ weightOnHand: '89.000' }]);
});

test('its rejected write is listed', async () => {
  const { rejectedEntries } = await openFixture();

  expect(rejectedEntries).toMatchObject([{ rejection: { message: 'Test reason' } }]);
});

test('its clock offset is used', async () => {
  const { engine } = await openFixture();

  expect(engine.getCurrentTime()).toBe(5000);
});

test('its local values are read', async () => {
  const localValues = new LocalValues((await openFixture()).storage, MEMBER_ID);

  await localValues.loadValues();

  expect(localValues.getValue({ name: 'test', defaultValue: '' })).toBe('Test value');
});

import vectors from '../../test-vectors/item-transitions.json';

import { isTransitionAllowed, type ItemAction, type ItemState, TRANSITIONS } from './transitions';

function listAllowedStates(action: string, actingDocumentId: string) {
  return (vectors.states as ItemState[])
    .filter((status) =>
      isTransitionAllowed(action as ItemAction, { status, holderId: 'holder' }, actingDocumentId),
    )
    .sort();
}

test('the table equals the shared vectors', () => {
  const expectedEntries = vectors.actions.map(({ action, type, reason, target, qtyBySource }) => [
    action,
    { type, reason, target, qtyBySource },
  ]);

  expect(TRANSITIONS).toEqual(Object.fromEntries(expectedEntries));
});

describe.each(vectors.actions)('$action', ({ action, qtyBySource, holderOnly }) => {
  const sources = Object.keys(qtyBySource).sort();

  test('is allowed from its sources and no other state', () => {
    expect(listAllowedStates(action, 'holder')).toEqual(sources);
  });

  test('is refused for an item that another document holds', () => {
    const expectedStates = sources.filter((source) => !(holderOnly as string[]).includes(source));

    expect(listAllowedStates(action, 'other')).toEqual(expectedStates);
  });
});

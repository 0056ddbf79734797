import vectors from '../../test-vectors/lot-ids.json';

import { deriveLotId, type LotIdentity } from './lots';

test.each(vectors)("the id of $description equals the server's", ({ expectedId, ...identity }) => {
  expect(deriveLotId(identity as LotIdentity)).toBe(expectedId);
});

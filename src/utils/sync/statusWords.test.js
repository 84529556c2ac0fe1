import { describeSync } from './statusWords.js';

test('"Synced" is said only when nothing is unsent or parked', () => {
  const cases = ['synced', 'waiting', 'syncing', 'offline', 'signedOut', 'failed'].flatMap(
    (state) => [0, 1].flatMap((unsent) => [0, 1].map((parked) => [state, unsent, parked])),
  );
  const said = cases.filter(
    ([state, unsentCount, parked]) =>
      describeSync({ state, unsentCount }, parked).summary === 'Synced',
  );
  expect(said).toEqual([['synced', 0, 0]]);
});

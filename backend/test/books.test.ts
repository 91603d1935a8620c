import { runSweeps } from '@yedina/dev/scenarios/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { faultsInTheBooks, paymentsNeverHeardOf, piecesAccountedFor } from './support/books';
import { acts, openMarket, startingStock } from './support/random-market';
import { startTestServer } from './support/server';

const server = await startTestServer();

const weights = { order: 5, advance: 14, returnToOldPage: 3 };
const anAct = fc.record({
  name: fc.oneof(
    ...Object.keys(acts).map((name) => ({
      arbitrary: fc.constant(name),
      weight: weights[name] ?? 1,
    })),
  ),
  roll: fc.nat(),
});
/** What happens at one moment: one act, the same act twice over, or several different ones. */
const aMoment = fc.oneof(
  fc.tuple(anAct),
  anAct.map((act) => [act, act]),
  fc.array(anAct, { minLength: 2, maxLength: 3 }),
);
const aHistory = fc.noBias(fc.array(aMoment, { minLength: 30, maxLength: 30 }));

test('after every moment of any history, the books balance and stock is conserved', async () => {
  await fc.assert(
    fc.asyncProperty(aHistory, async (moments) => {
      const market = await openMarket(server);
      for (const moment of moments) {
        await Promise.all(moment.map(({ name, roll }) => acts[name](market, roll)));
        expect(await faultsInTheBooks(server)).toEqual([]);
        expect(await piecesAccountedFor(server, market.product)).toBe(startingStock);
      }
      await runSweeps(server);
      expect(await paymentsNeverHeardOf(server)).toEqual([]);
    }),
    { seed: 2027, numRuns: 20, endOnFailure: true },
  );
});

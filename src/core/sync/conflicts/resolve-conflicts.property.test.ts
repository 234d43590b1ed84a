import { createRandom } from '../../setup/sample/create-random';
import {
  createMessageLog,
  insertConflictRows,
  listViolations,
  repairAllRows,
} from '../../../../test/support/conflict-builders';
import { createRandomEditor } from '../../../../test/support/random-conflict-edits';
import { rebaseUnsentChanges } from './resolve-conflicts';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);
const STEP_COUNT = 40;

/** The points at which a sync can end. */
const SYNC_STEPS = {
  completeSync: (log, budget) => log.syncClients(budget),
  stopAfterReceiving: (log, budget) => log.receiveLog(budget),
  stopAfterRebasing(log, budget) {
    log.receiveLog(budget);
    rebaseUnsentChanges(budget);
  },
};

async function runSimulation(seed, syncSteps) {
  const log = createMessageLog();
  const clients = [log.createClient(), log.createClient(), log.createClient()];
  const random = createRandom(seed);
  const editor = createRandomEditor(random, insertConflictRows(clients[0]));
  log.syncClients(...clients);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await editor.makeEdit(random.pickItem(clients));
    if (random.nextInteger(0, 1) === 0) {
      random.pickItem(syncSteps)(log, random.pickItem(clients));
    }
  }
  return { log, clients, editor };
}

const readTransactionRows = ({ database }) => database.selectRows('SELECT * FROM transactions ORDER BY id');

describe.each(SEEDS)('random edits of the same rows on three clients, with seed %i', (seed) => {
  it('keep every invariant, wherever a sync is interrupted', async () => {
    const { log, clients, editor } = await runSimulation(seed, Object.values(SYNC_STEPS));

    log.syncClients(...clients);

    const { actual, expected } = editor.readInvariants(clients[0]);
    expect(actual).toEqual(expected);
    expect(clients.map(readTransactionRows)).toEqual(Array(3).fill(readTransactionRows(clients[0])));
  });

  it('can be repaired when no client merges', async () => {
    const { log, clients } = await runSimulation(seed, [
      ({ syncWithoutMerging }, budget) => syncWithoutMerging(budget),
    ]);
    clients.forEach(log.syncWithoutMerging);

    // A repair can reveal another fault, such as a balance in a closed account.
    await repairAllRows(clients[2]);
    await repairAllRows(clients[2]);

    expect(listViolations(clients[2])).toEqual([]);
  });
});

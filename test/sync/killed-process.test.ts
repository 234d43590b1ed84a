import { buildSync } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { createNodeServices } from '../../dev/node/create-node-services';
import { listAccounts } from '../../src/core/domain/accounts/list-accounts';
import { listOutboxMessages } from '../../src/core/storage/changes/outbox';
import { openBudgetDirectory } from '../../src/core/storage/budget-file/open-budget-directory';
import { insertAccount } from '../support/builders';
import { createTestBudget, receiveMessages } from '../support/test-budget';
import { createTestDirectory } from '../support/test-paths';

const KILL_COUNT = 10;
const BUNDLE_PATH = path.resolve('.cache/write-transfers.cjs');

/** Returns the ids that the process acknowledged. */
async function killWhileWriting(directory, delayMs) {
  const child = spawn(process.execPath, [BUNDLE_PATH, directory], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  await Promise.race([once(child.stdout, 'data'), closed]);
  await delay(delayMs);
  child.kill('SIGKILL');
  await closed;
  return output.trim().split('\n');
}

const listTransactionRows = ({ database }) => database.selectRows('SELECT * FROM transactions ORDER BY id');

describe(`a process that is killed ${KILL_COUNT} times while it writes transfers`, () => {
  const acknowledgedIds = [];
  let budget;

  beforeAll(async () => {
    buildSync({
      entryPoints: [require.resolve('./write-transfers')],
      outfile: BUNDLE_PATH,
      bundle: true,
      platform: 'node',
      external: ['better-sqlite3'],
    });
    const directory = createTestDirectory();
    const initialBudget = createTestBudget();
    insertAccount(initialBudget);
    insertAccount(initialBudget, { name: 'Savings' });
    initialBudget.database.runStatement('VACUUM INTO ?', [path.join(directory, 'db.sqlite')]);
    for (let delayMs = 0; delayMs < KILL_COUNT; delayMs += 1) {
      acknowledgedIds.push(...(await killWhileWriting(directory, delayMs)));
    }
    budget = await openBudgetDirectory(createNodeServices(directory), '.');
  });

  it('leaves an intact file', () => {
    expect(budget.database.selectRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  });

  it('loses no acknowledged transfer', () => {
    expect(listTransactionRows(budget).map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  it('leaves no one-sided transfer', () => {
    const oneSidedRows = budget.database.selectRows(`
      SELECT t.id FROM transactions t LEFT JOIN transactions other ON other.id = t.transferred_id
      WHERE other.transferred_id IS NOT t.id OR other.amount IS NOT -t.amount`);

    expect(oneSidedRows).toEqual([]);
  });

  it('keeps the stored balances equal to the rows', () => {
    const movedAmount = (listTransactionRows(budget).length / 2) * 5000;

    expect(listAccounts(budget.database).map(({ balance }) => balance)).toEqual([-movedAmount, movedAmount]);
  });

  it('queues messages that give another device the same rows', () => {
    const otherBudget = createTestBudget();

    receiveMessages(otherBudget, listOutboxMessages(budget.database, Number.MAX_SAFE_INTEGER));

    expect(listTransactionRows(otherBudget)).toEqual(listTransactionRows(budget));
  });
});

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { SERVER_PASSWORD } from '../../dev/server/start-sync-server';
import { insertAccount, insertTransaction } from '../support/builders';
import { openInClient, setUpTestServer, uploadBudget } from '../support/test-server';

const server = setUpTestServer();

function runScript(scriptName, budgetName, { keyPassword, extraArgs = [] }) {
  const args = ['run', '-s', scriptName, '--', '--server-url', server.url, '--budget-name', budgetName, ...extraArgs];
  return promisify(execFile)('npm', args, { env: { ...process.env, SERVER_PASSWORD, KEY_PASSWORD: keyPassword } });
}

const dumpBudget = (budgetName, keyPassword) => runScript('dump-budget', budgetName, { keyPassword });
const dumpDashboards = (budgetName, today) =>
  runScript('dump-dashboards', budgetName, { extraArgs: ['--today', today] });

describe('npm run dump-budget', () => {
  it('prints an encrypted budget as JSON', async () => {
    const remoteBudget = await uploadBudget(server, { name: 'Dumped', keyPassword: 'secret' });
    const { budget, syncNow } = await openInClient(server, remoteBudget, { keyPassword: 'secret' });
    const accountId = insertAccount(budget);
    const id = insertTransaction(budget, { date: '2026-12-31', amount: -1850 });
    await syncNow();

    const { stdout } = await dumpBudget('Dumped', 'secret');

    expect(JSON.parse(stdout)).toEqual({
      accounts: [{ id: accountId, balance: -1850 }],
      months: expect.arrayContaining([{ month: '2026-12', toBudget: 0, categories: [] }]),
      transactions: [
        {
          id,
          accountId,
          date: '2026-12-31',
          amount: -1850,
          payeeId: null,
          categoryId: null,
          parentId: null,
          transferId: null,
          notes: null,
          cleared: false,
        },
      ],
    });
  });

  it("prints the app's error text and exits with 1", async () => {
    await uploadBudget(server, { name: 'Locked', keyPassword: 'secret' });

    await expect(dumpBudget('Locked', 'wrong')).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: 'Key incorrect\n',
    });
  });
});

describe('npm run dump-dashboards', () => {
  it('prints the figures of the cards on the given day', async () => {
    const { budget, syncNow } = await openInClient(server, await uploadBudget(server, { name: 'Cards' }));
    insertTransaction(budget, { date: '2025-03-01', amount: 1850 });
    await syncNow();

    const { stdout } = await dumpDashboards('Cards', '2025-04-10');

    expect(JSON.parse(stdout).widgets[0]).toMatchObject({
      name: 'Total Income (YTD)',
      range: { start: '2025-01', end: '2025-04' },
      figures: { value: 1850 },
    });
  });

  it('rejects a date that does not exist', async () => {
    await expect(dumpDashboards('Cards', '2027-02-30')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('--today must be a date'),
    });
  });
});

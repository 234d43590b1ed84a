import { setCurrency } from '../../src/core/domain/preferences/format-preferences';
import { runCommand } from '../support/test-budget';
import { openInOfficialEngine, openInClient, setUpTestServer, uploadBudget } from '../support/test-server';

const server = setUpTestServer();

it('syncs the dong and its formats to the official engine', async () => {
  const remoteBudget = await uploadBudget(server);
  const { budget, syncNow } = await openInClient(server, remoteBudget);

  runCommand(budget, (change) => setCurrency(change, 'VND'));
  await syncNow();

  const engine = await openInOfficialEngine(server, remoteBudget);
  expect(await engine.api.getPreferences()).toMatchObject({
    'flags.currency': 'true',
    defaultCurrencyCode: 'VND',
    numberFormat: 'dot-comma',
    hideFraction: 'true',
  });
});

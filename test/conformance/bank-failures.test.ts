import { renameBudget } from '../../src/core/runtime/local-budgets/budget-name';
import { SETTLEMENT, setUpBankProviders } from '../support/mock-bank-providers';
import { insertProviderAccount, openBankClient, openLinkedClient } from '../support/open-bank-client';

const { server, bank, removeSecret } = setUpBankProviders();

describe('a failed download', () => {
  it('is stored when the budget is renamed during the request', async () => {
    bank.failureStatus = 500;
    const client = await openLinkedClient(server);
    const { httpClient } = client.runtime.services;
    client.runtime.services.httpClient = {
      sendRequest(request) {
        renameBudget(client.runtime, client.session, `Renamed at ${new URL(request.url).pathname}`);
        return httpClient.sendRequest(request);
      },
    };

    await client.syncBanks();

    expect(client.readStates()).toMatchObject([{ status: 'server-down' }]);
  });

  it.each([
    ['simpleFin', 403, 'reauth-required'],
    ['simpleFin', 500, 'server-down'],
    ['goCardless', 429, 'rate-limit-exceeded'],
    ['goCardless', 500, 'failed'],
    ['enableBanking', 401, 'reauth-required'],
    ['enableBanking', 404, 'account-missing'],
    ['enableBanking', 429, 'rate-limit-exceeded'],
    ['pluggyai', 403, 'reauth-required'],
    ['pluggyai', 404, 'account-missing'],
    ['pluggyai', 503, 'server-down'],
    ['akahu', 401, 'reauth-required'],
    ['akahu', 404, 'account-missing'],
    ['akahu', 429, 'rate-limit-exceeded'],
    ['akahu', 504, 'timed-out'],
  ])('of %s with HTTP status %i is stored as %s', async (provider, failureStatus, expectedStatus) => {
    bank.failureStatus = failureStatus;
    const client = await openLinkedClient(server, provider);

    await client.syncBanks();

    expect(client.readStates()).toMatchObject([{ status: expectedStatus }]);
  });

  it.each([
    ['simpleFin', ['simplefin_token', 'simplefin_accessKey']],
    ['goCardless', ['gocardless_secretKey']],
    ['enableBanking', ['enablebanking_secretKey']],
    ['pluggyai', ['pluggyai_clientSecret']],
    ['akahu', ['akahu_userToken']],
  ])('of %s without %j is stored as not-configured', async (provider, secretNames) => {
    await Promise.all(secretNames.map(removeSecret));
    const client = await openLinkedClient(server, provider);

    await client.syncBanks();

    expect(client.readStates()).toMatchObject([{ status: 'not-configured' }]);
  });

  it('of SimpleFIN is stored as attention-required when the bridge names the bank', async () => {
    bank.simpleFinErrors = ['Connection to Example Bank may need attention'];
    const client = await openLinkedClient(server);

    await client.syncBanks();

    expect(client.readStates()).toMatchObject([{ status: 'attention-required' }]);
  });

  it('keeps a provider’s message that has no status', async () => {
    Object.assign(bank, { failureStatus: 400, failureMessage: 'Trial has ended' });
    const client = await openLinkedClient(server, 'pluggyai');

    await client.syncBanks();

    expect(client.readStates()[0].failure).toEqual({ status: 'failed', providerMessage: 'Trial has ended' });
  });

  it('leaves the other account of a SimpleFIN request', async () => {
    bank.payments = [SETTLEMENT];
    const client = await openLinkedClient(server);
    insertProviderAccount(client, 'simpleFin', 'ACT-2');

    expect(await client.syncBanks()).toMatchObject({ queuedCount: 1, failedCount: 1 });
  });

  it('with status 403 leaves the download of another provider', async () => {
    bank.payments = [SETTLEMENT];
    const { remoteBudget, enterToken } = await openBankClient(server);
    await enterToken(bank.setupToken);
    const client = await openLinkedClient(server, 'simpleFin', { remoteBudget, apiKeyPermissions: [] });
    insertProviderAccount(client, 'goCardless');

    expect(await client.syncBanks()).toMatchObject({ queuedCount: 1, failedCount: 1 });
  });
});

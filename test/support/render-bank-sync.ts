import { FakeBankSyncClient } from '../../dev/fakes/fake-bank-sync-client';
import { FakeWalletSource } from '../../dev/fakes/fake-wallet-source';
import { createSignedInStores } from './import-builders';
import { renderApp } from './render-app';

export async function renderBankSync({ budget }, { bank = {}, wallet = {} } = {}) {
  return renderApp(budget, '/bank-sync', {
    ...(await createSignedInStores()),
    bankSyncClient: Object.assign(new FakeBankSyncClient(), bank),
    walletSource: Object.assign(new FakeWalletSource(), wallet),
  });
}

import type { BankSyncClient, BankSyncServer } from './bank-sync-client';
import { describeBankFailure } from './describe-bank-failure';

/** A setup token is the base64 of a claim URL, so it starts with the encoding of "http". */
const SETUP_TOKEN_PATTERN = /^aHR0c[\w+/-]{11,2000}={0,2}$/;

/**
 * Stores and claims the setup token in `pastedText`. Returns null, or the reason for a rejection in the user's words.
 * A token that was not claimed is removed again, because it would hide the server's shared connection.
 */
export async function setUpSimpleFin(
  client: BankSyncClient,
  server: BankSyncServer,
  pastedText: string,
): Promise<string | null> {
  const setupToken = pastedText.replace(/\s/g, '');
  if (!SETUP_TOKEN_PATTERN.test(setupToken)) {
    return 'That isn’t a setup token. Copy the whole token from SimpleFIN Bridge.';
  }
  // A claim requires deleting the budget's access key, and the server never reveals a secret to restore it from.
  if ((await client.getSimpleFinConnection(server)) === 'own') {
    return 'This budget is already connected to SimpleFIN. Disconnect it before you enter a new token.';
  }
  try {
    await client.saveSimpleFinToken(server, setupToken);
    const result = await client.listSimpleFinAccounts(server);
    // The account list can fail after the claim has used the token up.
    if (result.status === 'ok' || (await client.isSimpleFinTokenClaimed(server))) {
      return null;
    }
    return result.status === 'reauth-required'
      ? 'SimpleFIN refused this token. Each token works only once, so create a new one.'
      : describeBankFailure(result, 'simpleFin');
  } finally {
    if (!(await client.isSimpleFinTokenClaimed(server))) {
      await client.saveSimpleFinToken(server, null);
    }
  }
}

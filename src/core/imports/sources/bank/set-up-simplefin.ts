import type { BankSyncClient, BankSyncServer } from './bank-sync-client';
import { describeBankStatus } from './describe-bank-status';

/** A setup token is the base64 of a claim URL, so it starts with the encoding of "http". */
const SETUP_TOKEN_PATTERN = /^aHR0c[\w+/-]{11,2000}={0,2}$/;

/** Stores and claims the token. Returns null, or the reason for a refusal in the user's words. */
export async function setUpSimpleFin(
  client: BankSyncClient,
  server: BankSyncServer,
  pastedText: string,
): Promise<string | null> {
  const setupToken = pastedText.replace(/\s/g, '');
  // Saving a token ends the current connection, so text that cannot work is never sent.
  if (!SETUP_TOKEN_PATTERN.test(setupToken)) {
    return 'That isn’t a setup token. Copy the whole token from SimpleFIN Bridge.';
  }
  await client.saveSimpleFinToken(server, setupToken);
  const { status } = await client.listSimpleFinAccounts(server);
  if (status === 'reauth-required') {
    return 'SimpleFIN refused this token. Each token works only once, so create a new one.';
  }
  return status === 'ok' ? null : describeBankStatus(status);
}

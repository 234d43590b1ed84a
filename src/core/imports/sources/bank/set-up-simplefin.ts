import { createRejection, createSuccess, type Result } from '../../../foundation/errors/result';
import type { BankFailure, BankSyncClient, BankSyncServer } from './bank-sync-client';

/** A setup token is the base64 of a claim URL, so it starts with the encoding of "http". */
const SETUP_TOKEN_PATTERN = /^aHR0c[\w+/-]{11,2000}={0,2}$/;

export type SetupRejection = 'malformedToken' | 'alreadyConnected' | 'tokenRejected' | BankFailure;

/**
 * Stores and claims the setup token in `pastedText`.
 * A token that was not claimed is removed again, because it would hide the server's shared connection.
 */
export async function setUpSimpleFin(
  client: BankSyncClient,
  server: BankSyncServer,
  pastedText: string,
): Promise<Result<void, SetupRejection>> {
  const setupToken = pastedText.replace(/\s/g, '');
  if (!SETUP_TOKEN_PATTERN.test(setupToken)) {
    return createRejection('malformedToken');
  }
  // A claim requires deleting the budget's access key, and the server never reveals a secret to restore it from.
  if ((await client.getSimpleFinConnection(server)) === 'own') {
    return createRejection('alreadyConnected');
  }
  try {
    await client.saveSimpleFinToken(server, setupToken);
    const result = await client.listSimpleFinAccounts(server);
    // The account list can fail after the claim has used the token up.
    if (result.status === 'ok' || (await client.isSimpleFinTokenClaimed(server))) {
      return createSuccess();
    }
    return createRejection(result.status === 'reauth-required' ? 'tokenRejected' : result);
  } finally {
    if (!(await client.isSimpleFinTokenClaimed(server))) {
      await client.saveSimpleFinToken(server, null);
    }
  }
}

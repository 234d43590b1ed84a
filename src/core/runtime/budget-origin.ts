import { serverIdentitySchema, type ServerIdentity } from '../server/server-identity';

export const budgetOriginSchema = serverIdentitySchema.or('"local"');

/** The server that has the budget's file, or `local` for a budget that exists only on this phone. */
export type BudgetOrigin = typeof budgetOriginSchema.infer;

/** Equals no server, so the budget syncs only after the user has confirmed its server. */
export const UNKNOWN_SERVER: ServerIdentity = { serverId: '', serverUrl: '' };

export function isLocalOnly({ origin }: { origin: BudgetOrigin }): boolean {
  return origin === 'local';
}

export function isFromServer({ origin }: { origin: BudgetOrigin }, serverId: string | undefined): boolean {
  return origin !== 'local' && origin.serverId === serverId;
}

/** Returns null for a local-only budget and for `UNKNOWN_SERVER`. */
export function findServerUrl({ origin }: { origin: BudgetOrigin }): string | null {
  return origin === 'local' || origin.serverId === UNKNOWN_SERVER.serverId ? null : origin.serverUrl;
}

import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { AppError } from '../../foundation/errors/app-error';

export interface Payee {
  id: string;
  /** A transfer payee has no name of its own and takes its account's. */
  name: string;
  transferAccountId: string | null;
}

const LIVE_PAYEES_SQL = `
  SELECT p.id, COALESCE(a.name, p.name, '') AS name, p.transfer_acct AS transferAccountId
  FROM payees p LEFT JOIN accounts a ON a.id = p.transfer_acct
  WHERE p.tombstone = 0 AND (p.transfer_acct IS NULL OR a.tombstone = 0)`;

/** Returns the ordinary payees by name, then the transfer payees. */
export function listPayees(database: Database): Payee[] {
  return database.selectRows<Payee>(`${LIVE_PAYEES_SQL} ORDER BY p.transfer_acct IS NOT NULL, 2 COLLATE NOCASE, p.id`);
}

export function getPayeesById(database: Database): Record<string, Payee> {
  // One JSON value is much cheaper to transfer than a row for each payee.
  const row = database.selectRow<{ json: string }>(
    `SELECT json_group_object(id, json_object('id', id, 'name', name, 'transferAccountId', transferAccountId)) AS json
     FROM (${LIVE_PAYEES_SQL}) WHERE +id IS NOT NULL`,
  );
  return JSON.parse(row?.json ?? '{}');
}

export function listOrdinaryPayees(database: Database): Payee[] {
  return listPayees(database).filter((payee) => payee.transferAccountId === null);
}

export function listTransferPayees(database: Database): Payee[] {
  return database.selectRows<Payee>(`${LIVE_PAYEES_SQL} AND p.transfer_acct IS NOT NULL`);
}

export function listPayeesById(database: Database, payeeIds: readonly (string | null)[]): Payee[] {
  return database.selectRows<Payee>(`${LIVE_PAYEES_SQL} AND p.id IN (${VALUE_LIST_SQL})`, [JSON.stringify(payeeIds)]);
}

export function findPayee(database: Database, payeeId: string | null): Payee | null {
  return database.selectRow<Payee>(`${LIVE_PAYEES_SQL} AND p.id = ?`, [payeeId]);
}

/** Returns the payee that represents a transfer to or from `accountId`. */
export function findTransferPayee(database: Database, accountId: string): Payee | null {
  return database.selectRow<Payee>(`${LIVE_PAYEES_SQL} AND p.transfer_acct = ?`, [accountId]);
}

export function getTransferPayee(database: Database, accountId: string): Payee {
  const payee = findTransferPayee(database, accountId);
  if (payee === null) {
    throw new AppError('accountDeleted', `accountId ${accountId} has no live transfer payee`);
  }
  return payee;
}

/** Returns the ordinary payee named `name`, ignoring letter case in every script. */
export function findPayeeByName(payees: readonly Payee[], name: string): Payee | null {
  const lowerCaseName = name.trim().toLowerCase();
  return payees.find((payee) => payee.transferAccountId === null && payee.name.toLowerCase() === lowerCaseName) ?? null;
}

export type FindPayeeByName = (name: string) => Payee | null;

/**
 * Returns `findPayeeByName` for a batch of names. It reads each payee once, also one that the batch creates, and does
 * not notice that a payee was renamed or deleted.
 */
export function createPayeeFinder(database: Database): FindPayeeByName {
  const payeesByName = new Map<string, Payee>();
  let lastRowId = 0;

  function readNewPayees(): void {
    const rows = database.selectRows<{ rowId: number; id: string; name: string }>(
      `SELECT rowid AS rowId, id, IFNULL(name, '') AS name FROM payees
       WHERE rowid > ? AND +tombstone = 0 AND +transfer_acct IS NULL ORDER BY 3 COLLATE NOCASE, 2`,
      [lastRowId],
    );
    for (const { rowId, id, name } of rows) {
      const lowerCaseName = name.toLowerCase();
      payeesByName.set(lowerCaseName, payeesByName.get(lowerCaseName) ?? { id, name, transferAccountId: null });
      lastRowId = Math.max(lastRowId, rowId);
    }
  }

  return (name) => {
    const lowerCaseName = name.trim().toLowerCase();
    if (!payeesByName.has(lowerCaseName)) {
      readNewPayees();
    }
    return payeesByName.get(lowerCaseName) ?? null;
  };
}

import type { CalendarDate } from '../../src/core/foundation/dates/calendar-date';
import type { OfficialEngine } from '../server/start-official-engine';

type NamedTable = 'accounts' | 'categories' | 'payees';

export interface SeedContext {
  engine: OfficialEngine;
  today: CalendarDate;
  getId(table: NamedTable, name: string): Promise<string>;
  getTransferPayeeId(accountName: string): Promise<string>;
}

export function createSeedContext(engine: OfficialEngine, today: CalendarDate): SeedContext {
  async function selectId(sql: string, name: string): Promise<string> {
    const [row] = await engine.selectRows<{ id: string }>(sql, [name]);
    if (row === undefined) {
      throw new Error(`The seeded budget has no row named ${name}`);
    }
    return row.id;
  }
  return {
    engine,
    today,
    getId: (table, name) => selectId(`SELECT id FROM ${table} WHERE name = ? AND tombstone = 0`, name),
    getTransferPayeeId: (accountName) =>
      selectId('SELECT p.id FROM payees p JOIN accounts a ON a.id = p.transfer_acct WHERE a.name = ?', accountName),
  };
}

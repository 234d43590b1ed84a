import {
  getFirstUnclearedDate,
  type SampleTransaction,
} from '../../src/core/setup/sample/generate-household-transactions';
import type { SeedContext } from './seed-context';

export async function addSeedTransactions(
  { engine, today, getId, getTransferPayeeId }: SeedContext,
  transactions: SampleTransaction[],
): Promise<void> {
  for (const [accountName, accountTransactions] of Map.groupBy(transactions, ({ account }) => account)) {
    const rows = accountTransactions.map(async ({ date, amount, notes, payee, transferTo, category, lines }) => ({
      date,
      amount,
      notes,
      cleared: date < getFirstUnclearedDate(today),
      payee_name: payee,
      payee: transferTo && (await getTransferPayeeId(transferTo)),
      category: category && (await getId('categories', category)),
      subtransactions:
        lines &&
        (await Promise.all(
          lines.map(async (line) => ({ amount: line.amount, category: await getId('categories', line.category) })),
        )),
    }));
    await engine.api.addTransactions(await getId('accounts', accountName), await Promise.all(rows), {
      runTransfers: true,
    });
  }
}

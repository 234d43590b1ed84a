import { runAllSteps } from '../../src/core/foundation/async/stepped-task';
import type { CalendarDate } from '../../src/core/foundation/dates/calendar-date';
import type { ColumnMapping } from '../../src/core/imports/sources/statement/mapping/column-mapping';
import { detectMappings } from '../../src/core/imports/sources/statement/mapping/detect-mappings';
import { findMappingQuestion } from '../../src/core/imports/sources/statement/mapping/find-mapping-question';
import { findMostCommon } from '../../src/core/imports/sources/statement/mapping/select-best';
import { parseStatementFile } from '../../src/core/imports/sources/statement/parse-statement-file';
import { readStatement, type Statement } from '../../src/core/imports/sources/statement/read-statement';

/** Returns the statement in `bytes` for each combination of answers to the app's questions about dates and amounts. */
export function listInterpretations(bytes: Uint8Array, today: CalendarDate): Statement[] {
  const table = runAllSteps(parseStatementFile(bytes));

  function listStatements(mappings: ColumnMapping[]): Statement[] {
    const question = runAllSteps(findMappingQuestion(table, mappings));
    return question === null
      ? mappings.slice(0, 1).map((mapping) => runAllSteps(readStatement(table, mapping)))
      : question.answers.flatMap((answer) => listStatements(answer.mappings));
  }

  return listStatements(runAllSteps(detectMappings(table, today))).map(skipOtherCurrencies);
}

/** Without a budget, the most common currency of each account stands for the budget's. */
function skipOtherCurrencies({ transactions, skippedRows }: Statement): Statement {
  const currenciesByAccount = new Map(
    Object.entries(Object.groupBy(transactions, ({ account }) => account)).map(([account, group = []]) => [
      account,
      findMostCommon(group.flatMap(({ currency }) => currency ?? [])),
    ]),
  );
  const { main = [], other = [] } = Object.groupBy(transactions, ({ account, currency }) =>
    currency === null || currency === currenciesByAccount.get(account) ? 'main' : 'other',
  );
  return {
    transactions: main,
    skippedRows: [...skippedRows, ...other.map(({ row }) => ({ row, reason: 'otherCurrency' as const }))],
  };
}

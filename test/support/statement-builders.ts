import { listInterpretations } from '../../dev/dump/list-interpretations';
import { runAllSteps } from '../../src/core/foundation/async/stepped-task';
import { importStatement } from '../../src/core/imports/sources/statement/import-statement';
import { parseStatementFile } from '../../src/core/imports/sources/statement/parse-statement-file';
import { planStatementImport } from '../../src/core/imports/sources/statement/plan-statement-import';
import { toBytes } from './statement-files';
import { TEST_TODAY } from './test-budget';

/** `content` is text or bytes. */
export const readInterpretations = (content) => listInterpretations(toBytes(content), TEST_TODAY);

/** Returns `field` of each transaction, for each interpretation. */
export function readField(content, field) {
  return readInterpretations(content).map(({ transactions }) => transactions.map((transaction) => transaction[field]));
}

/** Returns what reading `content` throws, or null. */
export function catchReadError(content) {
  try {
    readInterpretations(content);
    return null;
  } catch (error) {
    return error;
  }
}

/** Returns the step that follows when `content` is chosen from the account of `client`. */
export function planFile({ budget, accountId }, content, answers = {}) {
  const table = runAllSteps(parseStatementFile(toBytes(content)));
  return runAllSteps(planStatementImport(budget, table, { openedAccountId: accountId, ...answers }));
}

export function importFile(client, content, answers = {}) {
  return importStatement(client.budget, planFile(client, content, answers).plan);
}

/** Returns the number of records for each result that occurs in the preview of `content`. */
export function previewFile(client, content, answers = {}) {
  const [{ recordsByResult }] = planFile(client, content, answers).plan.accountPlans;
  const counts = Object.entries(recordsByResult).map(([result, records]) => [result, records.length]);
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

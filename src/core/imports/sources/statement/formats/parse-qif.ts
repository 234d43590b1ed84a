import type { SteppedTask } from '../../../../foundation/async/stepped-task';
import { StatementError } from '../statement-error';
import { appendRecord, type RecordTable } from './record-table';

const STEP_LINE_COUNT = 2000;

/** The other sections list categories, memorized payees, securities, prices or trades. */
const TRANSACTION_SECTION_PATTERN = /^!type:(?!\s*(cat|class|tag|memorized|security|prices|invst|invitem|template))/i;

/** Reads the transactions of a QIF file. A split is read as its total. */
export function* parseQif(text: string): SteppedTask<RecordTable> {
  const table: RecordTable = { rows: [], closingBalances: new Map() };
  /** The values of the open record, by the first character of their line. */
  const fields = new Map<string, string>();
  let section = '';
  let account = '';
  let lineNumber = 0;
  let firstLineNumber = 0;

  function finishRecord(): void {
    if (/^!account/i.test(section)) {
      account = fields.get('N') ?? account;
    } else if (fields.size > 0 && TRANSACTION_SECTION_PATTERN.test(section)) {
      const record = {
        date: fields.get('D')?.replace(/' ?(\d)$/, "'0$1"),
        amount: fields.get('T') ?? fields.get('U'),
        payee: fields.get('P'),
        notes: fields.get('M'),
        category: fields.get('L')?.split(':').at(-1),
        account,
      };
      appendRecord(table.rows, record, firstLineNumber);
    }
    fields.clear();
  }

  for (const match of text.matchAll(/[^\r\n]*(?:\r\n?|\n|$)/g)) {
    const line = match[0].trim();
    const code = line.charAt(0);
    lineNumber += 1;
    if (code === '^' || code === '!') {
      finishRecord();
      section = /^!(type|account)/i.test(line) ? line : section;
    } else if (code === 'T' && fields.has(code) && /^T[-+\d.,]+$/.test(line)) {
      // A second amount means that a record separator is missing.
      throw new StatementError('incomplete');
    } else if (code !== '' && !fields.has(code)) {
      firstLineNumber = fields.size === 0 ? lineNumber : firstLineNumber;
      fields.set(code, line.slice(1).trim());
    }
    if (lineNumber % STEP_LINE_COUNT === 0) {
      yield;
    }
  }
  finishRecord();
  return table;
}

import type { SteppedTask } from '../../../../foundation/async/stepped-task';
import { parseAmountCell, toUnambiguousDecimal } from '../cells/parse-amount-cell';
import { StatementError } from '../statement-error';
import { readXml } from './read-xml';
import { appendRecord, type RecordTable } from './record-table';

const STATEMENT_NAMES = ['stmtrs', 'ccstmtrs', 'invstmtrs'];
const TRANSACTION_LIST_NAMES = ['banktranlist', 'invtranlist'];
const OUTFLOW_TYPES = ['DEBIT', 'POS', 'CHECK', 'DIRECTDEBIT'];

/** Reads the bank, card and cash transactions of an OFX or QFX file, in SGML or XML. */
export function* parseOfx(text: string): SteppedTask<RecordTable> {
  const table: RecordTable = { rows: [], closingBalances: new Map() };
  let statement = { account: '', currency: '' };
  /** The text of the open STMTTRN element's descendants, by name. */
  let fields: Map<string, string> | null = null;

  function finishTransaction(): void {
    if (fields !== null) {
      appendRecord(table.rows, {
        date: (fields.get('dtposted') ?? fields.get('dtuser'))?.replace(/^(\d{8}).*/, '$1'),
        amount: normalizeAmount(fields.get('trnamt') ?? ''),
        payee: fields.get('name'),
        notes: fields.get('memo'),
        account: statement.account,
        currency: fields.get('cursym') ?? statement.currency,
        importedId: fields.get('fitid'),
        direction: OUTFLOW_TYPES.includes(fields.get('trntype')?.toUpperCase() ?? '') ? 'debit' : '',
      });
    }
    fields = null;
  }

  function readValue(name: string, value: string, path: readonly string[]): void {
    // Under ORIGCURRENCY, the amount is already converted to the statement's currency.
    if (value === '' || (name === 'cursym' && path.includes('origcurrency'))) {
      return;
    }
    if (fields !== null) {
      fields.set(name, value);
    } else if (name === 'acctid') {
      statement.account = value;
    } else if (name === 'curdef') {
      statement.currency = value;
    } else if (name === 'balamt' && path.includes('ledgerbal')) {
      const balance = parseAmountCell(normalizeAmount(value), '.');
      if (balance !== null) {
        table.closingBalances.set(statement.account, balance.amount);
      }
    }
  }

  const unclosedNames = yield* readXml(text, {
    onOpen(name) {
      if (name === 'stmttrn') {
        finishTransaction();
        fields = new Map();
      } else if (STATEMENT_NAMES.includes(name)) {
        statement = { account: '', currency: '' };
      }
    },
    onText: (name, value, path) => readValue(name, value.trim(), path),
    onClose(name) {
      if (name === 'stmttrn') {
        finishTransaction();
      }
    },
  });
  if (unclosedNames.some((name) => TRANSACTION_LIST_NAMES.includes(name))) {
    throw new StatementError('incomplete');
  }
  return table;
}

/** Gives `text` a decimal point. OFX also allows a comma, but "1,234" stays ambiguous because some banks group digits. */
function normalizeAmount(text: string): string {
  return /,(\d\d?|\d{4,})$/.test(text)
    ? text.replace(/[.,]/g, (separator) => (separator === ',' ? '.' : ','))
    : toUnambiguousDecimal(text);
}

import type { SteppedTask } from '../../../../foundation/async/stepped-task';
import { sumAmounts } from '../../../../foundation/money/amount';
import { parseDecimalAmount } from '../../../parse-decimal-amount';
import { toUnambiguousDecimal } from '../cells/parse-amount-cell';
import { StatementError } from '../statement-error';
import { readXml } from './read-xml';
import { appendRecord, type RecordFields, type RecordTable } from './record-table';

/** An element with the text of its descendants by relative path, such as "valdt/dt". */
interface Scope {
  name: string;
  depth: number;
  values: Map<string, string>;
  /** The TxDtls elements of an entry. */
  details: Scope[];
}

const SCOPE_NAMES = ['stmt', 'rpt', 'ntfctn', 'bal', 'ntry', 'txdtls'];
/** Pending, dated in the future, and for information only. */
const UNBOOKED_STATUSES = ['PDNG', 'FUTR', 'INFO'];

/** Reads the entries of a camt.052, camt.053 or camt.054 file. */
export function* parseCamt(text: string): SteppedTask<RecordTable> {
  const table: RecordTable = { rows: [], closingBalances: new Map() };
  const closingDates = new Map<string, string>();
  const scopes: Scope[] = [];
  const getAccount = (): string => findValue(scopes[0], 'acct/id/iban', 'acct/id/othr/id') ?? '';

  function addValue(path: readonly string[], value: string): void {
    const scope = scopes.at(-1);
    if (scope !== undefined && value !== '') {
      const key = path.slice(scope.depth).join('/');
      const earlierValue = scope.values.get(key);
      scope.values.set(key, earlierValue === undefined ? value : `${earlierValue} ${value}`);
    }
  }

  function readBalance(balance: Scope): void {
    const amount = parseDecimalAmount(getSignedAmount(balance));
    const date = findValue(balance, 'dt/dt', 'dt/dttm') ?? '';
    const isLatest = date >= (closingDates.get(getAccount()) ?? '');
    if (findValue(balance, 'tp/cdorprtry/cd') === 'CLBD' && amount !== null && isLatest) {
      table.closingBalances.set(getAccount(), amount);
      closingDates.set(getAccount(), date);
    }
  }

  function readEntry(entry: Scope): void {
    const indicator = findValue(entry, 'cdtdbtind') ?? '';
    if (!/^(CRDT|DBIT)$/i.test(indicator)) {
      throw new StatementError('unreadableDirection', { rowNumber: table.rows.length + 1, text: indicator });
    }
    const sharedFields = {
      // Actual prefers the value date too, so both apps give an entry the same date.
      date: findValue(entry, 'valdt/dt', 'valdt/dttm', 'bookgdt/dt', 'bookgdt/dttm')?.slice(0, 10),
      account: getAccount(),
      currency: findValue(entry, 'amt/ccy'),
      status: UNBOOKED_STATUSES.includes(findValue(entry, 'sts', 'sts/cd') ?? '') ? 'pending' : '',
    };
    listPayments(entry).forEach((fields) => appendRecord(table.rows, { ...sharedFields, ...fields }));
  }

  const unclosedNames = yield* readXml(text, {
    onOpen(name, attributes, path) {
      if (SCOPE_NAMES.includes(name)) {
        scopes.push({ name, depth: path.length, values: new Map(), details: [] });
      } else if (attributes.Ccy !== undefined) {
        addValue([...path, 'ccy'], attributes.Ccy);
      }
    },
    onText: (_name, value, path) => addValue(path, value.trim()),
    onClose(name) {
      const scope = SCOPE_NAMES.includes(name) ? scopes.pop() : undefined;
      if (scope?.name === 'txdtls') {
        scopes.at(-1)?.details.push(scope);
      } else if (scope?.name === 'bal') {
        readBalance(scope);
      } else if (scope?.name === 'ntry') {
        readEntry(scope);
      }
    },
  });
  if (unclosedNames.length > 0) {
    throw new StatementError('incomplete');
  }
  return table;
}

/** Returns one payment for each detail of a batch whose amounts add up to that of `entry`, and otherwise one for it. */
function listPayments(entry: Scope): RecordFields[] {
  const { details } = entry;
  const amount = getSignedAmount(entry);
  const batchPayments = details.map((detail) => describePayment(detail, getSignedAmount(detail, entry)));
  const batchTotal = sumAmounts(batchPayments, (payment) => parseDecimalAmount(payment.amount ?? '') ?? NaN);
  if (details.length > 1 && batchTotal === parseDecimalAmount(amount)) {
    return batchPayments;
  }
  const entryText = findValue(entry, 'addtlntryinf');
  const { payee = entryText, notes = entryText } = describePayment(
    details.length === 1 ? details[0] : undefined,
    amount,
  );
  return [{ amount, payee, notes, importedId: findValue(entry, 'acctsvcrref') }];
}

function describePayment(detail: Scope | undefined, amount: string): RecordFields {
  const party = amount.startsWith('-') ? 'rltdpties/cdtr' : 'rltdpties/dbtr';
  return {
    amount,
    payee: findValue(detail, `${party}/nm`, `${party}/pty/nm`),
    notes: findValue(detail, 'rmtinf/ustrd'),
  };
}

/** A detail without a debit or credit indicator has that of its `entry`. */
function getSignedAmount(scope: Scope, entry?: Scope): string {
  const amount = toUnambiguousDecimal(findValue(scope, 'amt', 'amtdtls/txamt/amt', 'amtdtls/instdamt/amt') ?? '');
  const indicator = findValue(scope, 'cdtdbtind') ?? findValue(entry, 'cdtdbtind');
  return indicator?.toUpperCase() === 'DBIT' && !amount.startsWith('-') ? `-${amount}` : amount;
}

/** Returns the text at the first of `paths` that `scope` has. */
function findValue(scope: Scope | undefined, ...paths: string[]): string | undefined {
  return paths.map((path) => scope?.values.get(path)).find(Boolean);
}

import type { Direction } from '../../../import-entry';
import { createKeywordPattern, foldCharacters, hasKeyword } from '../../message/parser/keyword-pattern';

const MAX_TEXT_LENGTH = 200;

/** Returns a pattern for a cell that is one of the keywords of `table`, apart from punctuation. */
function createCellPattern(table: string): RegExp {
  return new RegExp(`^[*|=\\s]{0,4}(?:${createKeywordPattern(table).source})[*|=.:\\s]*$`);
}

const OUTFLOW_CELL_PATTERN =
  createCellPattern(`-, d, dr, db, dbit, debit, debito, debet, out, outflow, outgoing, expense,
  withdrawal, purchase, fee, s, soll, belastung, ausgang, ausgabe, af, cargo, gasto, saida, addebito, uscita, расход,
  списание, 支出, 支, 借, 出金, 출금`);
const INFLOW_CELL_PATTERN =
  createCellPattern(`[+], c, cr, crdt, credit, credito, k, kredit, in, inflow, incoming, income,
  deposit, refund, h, haben, gutschrift, eingang, einnahme, bij, abono, ingreso, entrada, accredito, entrata, приход,
  доход, пополнение, 收入, 收, 贷, 入金, 입금`);

const OUTFLOW_TEXT_PATTERN =
  createKeywordPattern(`purchase, sale, withdrawal, atm, pos, fee, kartenzahlung, achat, retrait,
  compra, acquisto, prelievo, 消费`);
const INFLOW_TEXT_PATTERN = createKeywordPattern(`salary, payroll, paycheck, wages, deposit, refund, return, thank you,
  payment received, gehalt, lohn, gutschrift, ihre zahlung, salaire, remboursement, nomina, salario, stipendio, salaris,
  pagamento recebido, estorno, 工资, 給与`);

const PENDING_PATTERN =
  createCellPattern(`pending, pdng, umsatz vorgemerkt, autorizzato, в обработке, processing, authorized, authorised, reserved, vorgemerkt,
  ausstehend, en attente, pendiente, pendente, in sospeso, in behandeling`);
const CANCELLED_PATTERN =
  createCellPattern(`declined, denied, failed, rejected, reverted, cancelled, canceled, void, voided,
  abgelehnt, fehlgeschlagen, refuse, annule, rechazad*, cancelad*, recusad*, rifiutat*, annullat*, geweigerd,
  geannuleerd, 交易关闭, 交易失败`);

const BALANCE_PATTERN = createCellPattern(`balance, opening balance, closing balance, beginning balance, ending balance,
  previous balance, balance forward, balance brought forward, balance carried forward, brought forward, carried forward,
  balance b/f, balance c/f, saldo, anfangssaldo, endsaldo, schlusssaldo, kontostand, alter kontostand, neuer kontostand,
  solde, solde initial, solde final, ancien solde, nouveau solde, saldo anterior, saldo inicial, saldo final,
  saldo do dia, saldo iniziale, saldo finale, beginsaldo, eindsaldo`);
const TOTAL_PATTERN = createCellPattern(
  'total, totals, subtotal, sum, summe, gesamt, totale, totaal, итого, 合计, 合計',
);

/** Returns the direction that the whole of `cell` names, as in a Debit/Credit column. */
export function findCellDirection(cell: string): Direction | null {
  return findDirection(foldCell(cell), OUTFLOW_CELL_PATTERN, INFLOW_CELL_PATTERN);
}

/** Returns the direction that a word of the description `text` makes likely. */
export function findTextDirection(text: string): Direction | null {
  return findDirection(foldCell(text), OUTFLOW_TEXT_PATTERN, INFLOW_TEXT_PATTERN);
}

export function getCellStatus(cell: string): 'settled' | 'pending' | 'cancelled' {
  const text = cell && foldCell(cell);
  if (CANCELLED_PATTERN.test(text)) {
    return 'cancelled';
  }
  return PENDING_PATTERN.test(text) ? 'pending' : 'settled';
}

/** Returns what a row with the description `cell` summarizes, or null when it describes a payment. */
export function findSummaryKind(cell: string): 'balance' | 'total' | null {
  const text = foldCell(cell);
  if (BALANCE_PATTERN.test(text)) {
    return 'balance';
  }
  return TOTAL_PATTERN.test(text) ? 'total' : null;
}

function findDirection(text: string, outflowPattern: RegExp, inflowPattern: RegExp): Direction | null {
  const isOutflow = hasKeyword(text, outflowPattern);
  if (isOutflow === hasKeyword(text, inflowPattern)) {
    return null;
  }
  return isOutflow ? 'outflow' : 'inflow';
}

function foldCell(cell: string): string {
  return foldCharacters(cell.slice(0, MAX_TEXT_LENGTH).normalize('NFKC'));
}

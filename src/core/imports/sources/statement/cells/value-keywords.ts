import type { Direction } from '../../../import-entry';
import { createKeywordPattern, foldCharacters, hasKeyword } from '../../message/parser/keyword-pattern';

const MAX_TEXT_LENGTH = 200;

/** Returns a pattern for a cell that is one of the keywords of `table`, apart from `suffixSource` and punctuation. */
function createCellPattern(table: string, suffixSource = ''): RegExp {
  return new RegExp(`^[*|=\\s]{0,4}(?:${createKeywordPattern(table).source})${suffixSource}[*|=.:\\s]*$`);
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

const BALANCE_LABELS = `
  balance, opening balance, closing balance, beginning balance, starting balance, ending balance,
  previous balance, balance forward, balance brought forward, balance carried forward, brought forward,
  carried forward, balance b/f, balance c/f, *saldo, anfangsbestand, endbestand, kontostand, alter kontostand,
  neuer kontostand, alter saldo, neuer saldo, saldovortrag, solde, solde initial, solde final, solde precedent,
  solde crediteur, solde debiteur, solde d'ouverture, solde de cloture, ancien solde, nouveau solde,
  saldo anterior, saldo inicial, saldo final, saldo actual, saldo atual, saldo do dia, saldo iniziale,
  saldo finale, saldo precedente, saldo contabile, oud saldo, vorig saldo, nieuw saldo, ingaende saldo,
  utgaende saldo, inngaende saldo, indgaende saldo, udgaende saldo, ingaende balans, utgaende balans,
  saldo primo, saldo ultimo, upphafsstaða, lokastaða, saldo poczatkowe, saldo koncowe, saldo otwarcia,
  saldo zamkniecia, zustatek, pocatecni zustatek, konecny zustatek, egyenleg, nyito egyenleg, zaro egyenleg,
  nyitoegyenleg, zaroegyenleg, остаток, входящий остаток, исходящий остаток, остаток на начало периода,
  остаток на конец периода, bakiye, acilis bakiyesi, kapanis bakiyesi, devreden bakiye, devir bakiyesi, so du,
  so du dau ky, so du cuoi ky, 余额, 期初余额, 期末余额, 上期余额, 餘額, 期初餘額, 期末餘額, 承前結餘, 残高, 繰越, 前月繰越, 繰越残高, 期首残高, 期末残高, 잔액,
  기초잔액, 기말잔액, 이월잔액, 전월이월`;
const TOTAL_LABELS = `
  totals, subtotal, grand total, total debits, total credits, total deposits, total withdrawals, summe, gesamt,
  gesamtsumme, zwischensumme, sous-total, total des operations, totale, totaal, totalt, i alt, yhteensa,
  samtals, razem, celkem, osszesen, итого, всего, toplam, genel toplam, tong cong, 合计, 总计, 小计, 合計, 總計, 小計, 합계,
  총계, 소계`;
/** The date in "Balance as of 01/31/2027" and "Kontostand vom 31.01.2027". */
const LABEL_DATE = String.raw`(?:(?: (?:as of|as at|at|on|am|vom|per|au|al|em|op|na|k|на))?:? \d+[-/.]\d+[-/.]\d+)?`;
const SUMMARY_PATTERN = createCellPattern(`${BALANCE_LABELS}, ${TOTAL_LABELS}`, LABEL_DATE);
/** These labels are also names of merchants. */
const POSSIBLE_TOTAL_PATTERN = createCellPattern('total, sum, suma, summa');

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

/** Returns whether the description `cell` labels a balance or a total, or null when it describes a payment. */
export function findSummaryKind(cell: string): 'summary' | 'possibleTotal' | null {
  const text = foldCell(cell);
  if (SUMMARY_PATTERN.test(text)) {
    return 'summary';
  }
  return POSSIBLE_TOTAL_PATTERN.test(text) ? 'possibleTotal' : null;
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

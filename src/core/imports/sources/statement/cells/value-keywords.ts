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
  списание, дебет, списання, витрата, retiro, egreso, despesa, depense, dare, lastschrift, uttag, obciazenie, wydatek,
  vydaj, odchozi, terheles, borc, gider, ghi no, χρεωση, חובה, مدين, 支出, 支, 借, 借方, 出金, 출금, 지출`);
const INFLOW_CELL_PATTERN =
  createCellPattern(`[+], c, cr, crdt, credit, credito, k, kredit, in, inflow, incoming, income,
  deposit, refund, h, haben, gutschrift, eingang, einnahme, bij, abono, ingreso, entrada, accredito, entrata, приход,
  доход, пополнение, кредит, зачисление, зарахування, надходження, deposito, receita, recette, avere, insattning,
  uznanie, wplyw, prijem, prichozi, jovairas, alacak, gelir, ghi co, πιστωση, זכות, دائن, 收入, 收, 贷, 贷方, 存入, 入金, 입금,
  수입`);
/** Wallets mark a movement between the user's own funds as neither an outflow nor an inflow. */
const NEUTRAL_CELL_PATTERN = createCellPattern('/, 不计收支, 不計收支, 其他');

const OUTFLOW_TEXT_PATTERN =
  createKeywordPattern(`purchase, sale, withdrawal, atm, pos, fee, kartenzahlung, achat, retrait,
  compra, acquisto, prelievo, 消费`);
const INFLOW_TEXT_PATTERN = createKeywordPattern(`salary, payroll, paycheck, wages, deposit, refund, return,
  thank you, payment received, gehalt, lohn, gutschrift, ihre zahlung, salaire, remboursement, nomina, salario,
  stipendio, salaris, pagamento recebido, estorno, 工资, 給与`);

const PENDING_PATTERN =
  createCellPattern(`pending, pdng, umsatz vorgemerkt, autorizzato, в обработке, processing, authorized,
  authorised, reserved, vorgemerkt, ausstehend, oczekujac*, blokada, blokace, reserverat, reservert, beklemede,
  处理中, en attente, pendiente, pendente, in sospeso, in behandeling`);
const CANCELLED_PATTERN =
  createCellPattern(`declined, denied, failed, rejected, reverted, cancelled, canceled, void, voided,
  abgelehnt, fehlgeschlagen, refuse, annule, rechazad*, cancelad*, recusad*, rifiutat*, annullat*, geweigerd,
  geannuleerd, odrzucon*, anulowan*, zamitnut*, elutasitva, reddedildi, отклонен*, отменен*, відхилен*, скасован*,
  that bai, 交易关闭, 交易失败`);

/** Returns the direction that the whole of `cell` names, as in a Debit/Credit column. */
export function findCellDirection(cell: string): Direction | null {
  return findDirection(foldCell(cell), OUTFLOW_CELL_PATTERN, INFLOW_CELL_PATTERN);
}

export function isNeutralDirection(cell: string): boolean {
  return cell !== '' && NEUTRAL_CELL_PATTERN.test(foldCell(cell));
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

function findDirection(text: string, outflowPattern: RegExp, inflowPattern: RegExp): Direction | null {
  const isOutflow = hasKeyword(text, outflowPattern);
  if (isOutflow === hasKeyword(text, inflowPattern)) {
    return null;
  }
  return isOutflow ? 'outflow' : 'inflow';
}

export function foldCell(cell: string): string {
  return foldCharacters(cell.slice(0, MAX_TEXT_LENGTH).normalize('NFKC'));
}

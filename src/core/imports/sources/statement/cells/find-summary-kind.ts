import { createKeywordPattern, hasKeyword } from '../../message/parser/keyword-pattern';
import { foldCell } from './value-keywords';

export type SummaryKind = 'summary' | 'possibleTotal';

const BALANCE_TERMS = `balance, brought forward, carried forward, *saldo, saldovortrag, *kontostand, anfangsbestand,
  endbestand, solde, sold initial, sold final, ingaende balans, utgaende balans, upphafsstaða, lokastaða, zustatek,
  zostatok, *egyenleg, likutis, atlikums, stanje, остаток, залишок, сальдо, салдо, υπολοιπο, bakiye, bakiyesi, so du,
  יתרה, יתרת, الرصيد, رصيد, ยอดยกมา, ยอดยกไป, 余额, 餘額, 结余, 結餘, 残高, 繰越, 잔액, 잔고, 이월`;

const TOTAL_TERMS = `totals, subtotal, grand total, total debit*, total credit*, total deposits, total withdrawals,
  turnover, summe, gesamt, gesamtsumme, zwischensumme, umsatztotal, sous-total, total des operations,
  total des mouvements, totales, totais, totale, totali, totaal, totalt, i alt, yhteensa, samtals, razem, obroty,
  suma obrotow, celkem, osszesen, apyvarta, apgrozijums, kaive, итого, всего, оборот, обороты, всього, toplam,
  tong cong, tong phat sinh, 合计, 总计, 小计, 合計, 總計, 小計, 합계, 총계, 소계`;

/** Words that say which balance or total is meant. "New" is omitted, because New Balance is a merchant. */
const QUALIFIERS = `opening, closing, beginning, starting, ending, previous, current, available, ledger, statement,
  daily, total, forward, b/f, c/f, start, end, day, period, as, of, at, on, in,
  alter, neuer, soll, haben, am, vom, per,
  initial, final, precedent, crediteur, debiteur, d'ouverture, cloture, ancien, nouveau, de, au,
  anterior, inicial, actual, atual, disponible, disponivel, contable, bloqueado, dia, del, do, al, em,
  iniziale, finale, precedente, contabile, disponibile, liquido, movimenti, entrate, uscite,
  oud, vorig, nieuw, op, ingaende, inngaende, indgaende, utgaende, udgaende, primo, ultimo,
  poczatkowe, koncowe, otwarcia, zamkniecia, pocatecni, pociatocny, konecny, pocetno, na, k, nyito, zaro,
  pradziai, pabaigai, sakuma, beigu,
  входящ*, исходящ*, начальн*, конечн*, начало, конец, периода, период, дня, на, за,
  вхідний, вихідний, початок, кінець, періоду,
  acilis, kapanis, devreden, devir, onceki, genel, dau, cuoi, ky, ngay,
  προηγουμενο, νεο, פתיחה, סגירה, الافتتاحي, الختامي,
  期初, 期末, 上期, 本期, 承前, 收入, 支出, 期首, 前月, 次月, 翌月, 前日, 기초, 기말, 전월, 전일,
  eur, euro, chf, gbp, usd`;

const TERM_PATTERN = createKeywordPattern(`${BALANCE_TERMS}, ${TOTAL_TERMS}`);
const WORD = createKeywordPattern(`${BALANCE_TERMS}, ${TOTAL_TERMS}, ${QUALIFIERS}`).source;
const DATE = String.raw`\d{1,4}[-/.]\d\d?[-/.]\d{1,4}`;
const PUNCTUATION = String.raw`[-*|=.,:()€$£\s]`;

/** Matches each part of a label such as "Closing balance as of 01/31/2027", and stops at the first other text. */
const LABEL_PART_PATTERN = new RegExp(`${WORD}|${DATE}|${PUNCTUATION}`, 'gy');

/** These labels are also names of merchants. */
const POSSIBLE_TOTAL_PATTERN = new RegExp(`^${PUNCTUATION}*(?:total|sum|suma|summa)${PUNCTUATION}*$`);

const LETTER_SPACED_PATTERN = /^(\S )+\S$/;

/** Returns whether the description `cell` labels a balance or a total, or null when it describes a payment. */
export function findSummaryKind(cell: string): SummaryKind | null {
  const text = foldCell(LETTER_SPACED_PATTERN.test(cell) ? cell.replaceAll(' ', '') : cell);
  if (text.replace(LABEL_PART_PATTERN, '') === '' && hasKeyword(text, TERM_PATTERN)) {
    return 'summary';
  }
  return POSSIBLE_TOTAL_PATTERN.test(text) ? 'possibleTotal' : null;
}

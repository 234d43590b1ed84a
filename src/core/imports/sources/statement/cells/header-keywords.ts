import { createKeywordPattern, foldCharacters, hasKeyword } from '../../message/parser/keyword-pattern';

/** What a word in a column's header suggests. In a keyword, `*` stands for further letters. */
const HEADER_PATTERNS = {
  date: createKeywordPattern(`*date, date*, dt, day, time, timestamp, posted, booked, created, *datum, datum*,
    *dato, *dag, *tag, buchung, valuta*, wertstellung, data, fecha, *paiva, pvm, idopont*, tarih*, tanggal, ngay,
    kuupaev, дата, ημερομηνια, 日, 时间, 時間, 일자, 일시, 날짜, תאריך, تاريخ, วันที่`),
  purchaseDate: createKeywordPattern('trans, transa*, tranz*, txn, purchase, started, operat*, operac*, operaz*'),
  secondaryDate: createKeywordPattern(`value*, due, statement, period, interest, maturity, valuta*, wertstellung,
    valeur, valor, waluty, rente*, erteknap`),
  amount: createKeywordPattern(`*amount, amount*, amt, value, sum, total, net, gross, *betrag, umsatz, montant,
    importe, monto, valor, montante, importo, *bedrag, belopp, belob, belop, *maara, kwota, castka, ciastka, objem,
    suma, summa, summe, osszeg*, iznos, znesek, tutar*, jumlah, so tien, сумма, сума, ποσο, 金额, 金額, 금액, סכום, مبلغ,
    จำนวนเงิน`),
  /** The amount that the account was charged, where a file has several. */
  settled: createKeywordPattern(`net, netto, billing, billed, settle*, account, счета, платежа, 记账, 入账, 入帳`),
  /** An amount or a currency that is not the account's. */
  foreign: createKeywordPattern(`foreign, origin*, orig, local, fx, fremd*, ursprung*, etrang*, extranjer*, estera,
    oorspr*, 外币, 外幣, 現地`),
  outflow: createKeywordPattern(`debit*, dr, withdraw*, out, outflow*, outgoing*, spent, expense*, soll,
    belastung*, ausgang, ausgab*, lastschrift*, debet*, af, cargo*, retiro*, debe, egreso*, saida*, addebit*,
    uscit*, dare, uttag, ut, havet, obciazen*, wydat*, vydaj*, terheles*, borc, ghi no, расход*, списан*, витрат*,
    udbetal*, isplat*, duguje, despesa*, gasto*, дебет, χρεωση, 支出, 借方, 出金, 引出, 支払, 출금, חובה, مدين, ถอน`),
  inflow: createKeywordPattern(`credit, credits, credito*, cr, deposit*, paid in, money in, amount in$, ^in,
    inflow*, incoming*, received, receipts, income, lodgement*, haben, gutschrift*, eingang, einnahm*, kredit, bij,
    abono*, haber, ingreso*, entrada*, accredit*, entrat*, avere, insattning*, inn, indsat, uznani*, wplyw*,
    prijem, jovairas*, alacak, ghi co, приход*, зачислен*, зарахуван*, надходжен*, indbetal*, innskudd, uplat*,
    potrazuje, receita*, поступлен*, кредит, πιστωση, 收入, 存入, 贷方, 入金, 預入, 預り, 預け, 입금, זכות, دائن, ฝาก`),
  direction:
    createKeywordPattern(`type, indicator, flag, sign, direction, d/c, c/d, dc, cd, s/h, typ, tipo, sens, 收/支,
    收支, 借贷`),
  fee: createKeywordPattern(`fee, fees, commission*, gebuhr*, frais, comision*, taxa, tarifa, kosten, avgift, oplata,
    poplatek, комиссия, комісія, 手续费, 手数料, 수수료`),
  balance: createKeywordPattern(`*balance, bal, running, *saldo, saldo*, kontostand, solde, sold, zustatek,
    zostatok, egyenleg, likutis, atlikums, stanje, bakiye, so du, остаток, баланс, залишок, υπολοιπο, 余额, 餘額, 結餘,
    残高, 잔액, יתרה, رصيد, คงเหลือ`),
  identifier: createKeywordPattern(`*number, no, nr, num, #, id, ref, refer*, *code, card, check, cheque, chq, serial,
    iban, bic, blz, mcc, zip, *nummer, numer*, n°, *referenz, docto, documento, symbol, cislo, *szam, номер, 号, 號, 번호`),
  /** A number that is neither the amount nor an identifier. */
  measure: createKeywordPattern(`rate, quantity, qty, price, shares, points, tax, vat, limit, cashback, bonus*, *kurs,
    koers, taux, cambio, курс, кэшбэк, бонус*, 汇率, レート`),
  currency:
    createKeywordPattern(`*currency, ccy, curr, *wahrung, *waehrung, devise, monnaie, monn, moneda, divisa, moeda,
    valuta, munt*, waluta, mena, devizanem*, para birimi, валюта, νομισμα, מטבע, عملة, 币种, 幣別, 通貨, 통화`),
  payee: createKeywordPattern(`payee, merchant, counter*, beneficiar*, recipient, vendor, party, partner*,
    *empfanger, begunstigter, beguenstigter, zahlungsbeteiligter, handler, beneficiaire, commercant, tiers,
    comercio, estabelecimento, esercente, tegenpartij, tegenrekeninghouder, handelaar, mottagare, mottaker,
    modtager, saaja*, odbiorc*, kontrahent*, protistran*, protiuct*, получатель, контрагент, 对方, 对手, 商户, 场所, 店名,
    利用先, 가맹점`),
  payer:
    createKeywordPattern(`payer, sender, zahlungspflichtige*, auftraggeber*, avsandare, avsender, afsender, maksaja,
    nadawc*, плательщик`),
  name: createKeywordPattern('name, naam, nom, nombre, nome, navn, namn, nimi, nazwa, nazev, nev'),
  description: createKeywordPattern(`descri*, desc, detail*, narrati*, particulars, title, text, beschreibung,
    libelle*, concepto, historico, lancamento, causale, omschrijving*, tekst, beskriv*, rubrik, opis, popis, tytul,
    aciklama, keterangan, noi dung, mo ta, описание, опис, περιγραφη, 摘要, 内容, 说明, 적요, 내용, תיאור`),
  notes: createKeywordPattern(`memo, note, notes, comment*, remark*, message, subject, purpose, verwendungszweck,
    communication, mededeling*, toelichting, melding, viesti, zprava, poznamka, kozlemeny, назначение, призначення,
    备注, 附言, 備考, メモ, 메모`),
  /** Text that describes a payment or its parties without naming them. */
  attribute: createKeywordPattern(`*category, categor*, *kategorie, type, *typ, account, *konto, *rekening, compte,
    cuenta, address, adres*, city, state, country, *holder, member, bank*, 账号, 分类`),
  status: createKeywordPattern('status, state, statut, etat, estado, stato, статус, 状态'),
};

export type HeaderKeyword = keyof typeof HEADER_PATTERNS;

/** A header that is only one of these names the user's own account. With other words, it may be the payee's. */
const ACCOUNT_PATTERN =
  createKeywordPattern(`account, account name, account number, account #, account no, bank account, source account,
    product, konto, auftragskonto, iban auftragskonto, rekening, rekeningnummer, iban/bban, compte, produit,
    cuenta, conta, conto`);

const MAX_HEADER_LENGTH = 80;

export function listHeaderKeywords(header: string): Set<HeaderKeyword> {
  const words = toWords(header);
  const keywords = Object.keys(HEADER_PATTERNS) as HeaderKeyword[];
  return new Set(keywords.filter((keyword) => words !== '' && hasKeyword(words, HEADER_PATTERNS[keyword])));
}

export function hasHeaderKeyword(header: string, ...keywords: HeaderKeyword[]): boolean {
  return hasKeyword(toWords(header), ...keywords.map((keyword) => HEADER_PATTERNS[keyword]));
}

export function isAccountHeader(header: string): boolean {
  const words = toWords(header);
  return words.match(ACCOUNT_PATTERN)?.[0] === words;
}

/** Returns `header` in the form that keywords match, such as "paid out" for "PaidOut" and "PAID_OUT". */
function toWords(header: string): string {
  const text = header.slice(0, MAX_HEADER_LENGTH).normalize('NFKC');
  return foldCharacters(text.replace(/(?<=[a-z])(?=[A-Z])|[_\s]+/g, ' ').replace(/^#(?=.)/, ''));
}

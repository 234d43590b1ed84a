import { createKeywordPattern } from './keyword-pattern';

// Each table lists phrases between commas, roughly one language a line. A trailing * matches any ending.

/** Phrases that contain a keyword of another table without having its meaning. */
export const NEUTRAL_PHRASES = [
  /\b(?:credit|debit|cr\.?|dr\.?)(?= ?(?:card|crd|mastercard))|(?<=visa |mastercard )(?:credit|debit)\b/g,
  createKeywordPattern(`
    credit union, credit limit, cr. limit, auth code, approval code, authorization code, authorisation code, due to,
    please, sent by, for failed, for a failed, of failed, refundable,
    de credito, de debito, no credito, di credito, di debito, de credit, de debit, codigo de autoriza*,
    kod avtor*, kod oper*, код автор*, код опер*`),
];

/** Advice that follows the report. Nothing after it describes the payment. */
export const FOOTERS = createKeywordPattern(`
  if not, if you, if this, if it, if unauthori*, not you, wasn't you, never share, do not share, don't share,
  to dispute, for dispute*, to report, to block, for help, for queries, questions, reply, txt stop, text stop,
  you earned, you've earned, you've spent, view details, download, t&c, for refunds,
  si no, dudas, caso nao, se nao, nao reconhece, si vous, falls sie, se non, neu khong, jika, bukan anda,
  if your, if fraud*, bei fragen, em caso de, يرجى ملاحظة`);

export const ONE_TIME_CODES = createKeywordPattern(`
  otp, one time pass*, one-time pass*, one time pin, one-time pin, one time code, one-time code, passcode, password,
  verification, security code, your code, code is, use code, enter code, the code, this code, to confirm, to verify,
  to authori*, to approve, to complete, tac,
  ihre tan, die tan, mtan, smstan, sicherheitscode, bestatigungscode, freigeben, votre code, le code, code de, codigo,
  clave, senha, codice, verificatiecode, kod, kode, haslo, sifre*, ma xac*, код, пароль,
  رمز, 验证码, 驗證碼, 動態密碼, 認証コード, ワンタイム, 인증번호,
  parol*, kodi, haslosms,
  odnorazov*, confirms`);

/** The payment was refused, or is held for a fraud check. */
export const DECLINES = createKeywordPattern(`
  declin*, denied, rejected, failed, unsuccessful, not successful, not approved, not authori*, not processed,
  not completed, could not, couldn't, unable to, insufficient, blocked, stopped, is frozen, is locked,
  didn't go through, did not go through, not been, not debited, not credited, not charged, not paid, not sent, unpaid,
  bounced, dishono*, timed out, did you, was this you,
  abgelehnt, fehlgeschlagen, nicht ausgefuhrt, refus*, echou*, rejet*, rechaz*, denegad*, no aprobad*, no autorizad*,
  recusad*, negad*, nao aprovad*, nao autorizad*, nao foi, rifiutat*, negata, negato, non autorizzat*, geweigerd, mislukt,
  zamitnut*, odrzuc*, odmow*, nekad*, nekat, avvist, afvist, reddedil*, yetersiz, ditolak, gagal, khong thanh cong,
  tu choi, that bai, отказ*, отклон*, недостаточно, відхил*, رفض, مرفوض, 失败, 失敗, できません, 거절, ไม่สำเร็จ,
  otkaz*, otklon*, neuspe*, nedostato*, vidmov*, неуспеш*, не выполнен*, не прош*,
  respins*, odbijen*, не исполн*`);

/** A cancelled payment moves no money, unless the message also reports its reversal. */
export const CANCELLATIONS = createKeywordPattern(
  'cancelled, canceled, annul*, compra cancelada, foi cancelad*, anulad*, geannuleerd, anulowan*, iptal, dibatalkan',
);

/** Offers and running totals. They make a message a notice, unless they follow the sentence of its amount. */
export const OFFERS_AND_TOTALS = createKeywordPattern(`
  earn, get a, convert, pre-approved, eligible, apply now, offer, up to, upto, when you, chance to, voucher, % off,
  your next, next payment, so far, this week, last week, this month, last month, uu dai`);

/** Reminders, requests and settings. */
export const NOTICES = createKeywordPattern(`
  is due, are due, due on, due by, due date, due in, payment due, overdue, reminder, upcoming, scheduled for,
  will be debited, will be paid, will be charged, will be deducted, will be taken, will be sent, will be withdrawn,
  will be made, will be reversed, will renew, we'll, we will, tomorrow, requested,
  requests, requesting, statement is, statement for, is below, fell below, dropped below, low balance,
  was changed, has been changed, increased,
  been scheduled, is scheduled, must be, will be credited, will be deposited, will be refunded,
  under review, approve your, confirm your,
  fallig, wird am, sera preleve*, sera debit*, echeance, vence*, vencimiento, vencimento, agendad*, fechou, scadenza,
  den han, jatuh tempo, son odeme, будет списан*, مستحق, 予定, 예정, 应还,
  will be processed, waiting for, confirma tu, napomin*, спишем, внесите, к оплате,
  bestatigen, se cobrara*, min platezh, минимальный платеж, мин. платеж, обязательный платеж, предстоящ*, спишется, завтра,
  оплатите, выписка, vypiska, подтверд*`);

/** They outrank the other direction keywords, because a reversal names the purchase that it reverses. */
export const REVERSALS = createKeywordPattern(`
  refund*, reversed, reversal, credited back, voided, returned to, a return of, was released, been released, erstatt*, ruckerstatt*, storn*, rembours*, reembols*,
  devolucion, estorn*, rimbors*, terugbetal*, zwrot, iade*, hoan tien, возврат*, отмена, повернення, استرداد, 退款, 返金, 取消, 취소,
  revers, reverse, vozvrat*, otmen*, povern*, vidmina, отмен*, вернул*, відміна, veradardz, დაბრუნება, تم رد,
  возвращ*, vozvrash*, скасов*, zruseni, anulata, razblok*, разблок*`);

export const INFLOWS = createKeywordPattern(`
  credited, credit, cr, deposit*, received, incoming, landed, arrived in your, sent you, paid you, paid in, paid into,
  been paid by, you've been paid, you were paid, got paid, you got, added to, money in, salary,
  gutschrift, gutgeschrieben, geldeingang, zahlungseingang, eingegangen, erhalten, recu, credite*, en votre faveur,
  abono, ingreso, recibi*, te ha enviado, te envio, te transfiri*, receb*, accredit*, ricevuto, in entrata,
  bijgeschreven, bijschrijving, ontvangen, prichozi, pripsan*, wplyw, uznanie, przychodzac*,
  insattning, har fatt, mottatt, modtaget, gelen, yatiril*, masuk, diterima, menerima, ghi co, nhan, tang,
  зачислен*, пополнение, поступлен*, зарахування, إيداع, واردة, 收入, 存入, 入账, 入金, 입금, เงินเข้า,
  cash in, cash-in, cashin, top-up, topped up, loaded, transfer in, inward, dep., um credito, creditare, alimentare, incasare,
  uplat*, priliv, jovairas, medaxil, mutq, charicxva, umepokea, popoln*, zachisl*, postupl*, postupil*, nachisl*, vnesen*,
  vznos, prihod, poluchen, uvelichen*, zarplat*, popovn*, zarah*, nadhod*, пополн*, зачисл*, поступил*, начисл*, внесен*, взнос,
  приход, получен, пришел, увеличен*, зарплат*, поповн*, надходж*, ჩარიცხვა, راتب, รับเงิน,
  receive, crediting, top up, income, a cr, credito por, wplata, prijali, uplac*, para geldi, stacum, vhod*, vkhod*, вход*,
  получили, отримано, اضافة, لحسابك, إلى حسابك, واریز, התקבל,
  вам перевели, вам отправлен, uvelichil*, увеличил*, prinyat, narahov*, нарахов*`);

export const OUTFLOWS = createKeywordPattern(`
  debited, debit, dr, spent, paid, purchase*, charged, withdraw*, withdrew, sent, deducted, money out,
  cleared from, assessed,
  abbuchung, abgebucht, belast*, lastschrift, bezahlt, abhebung, achat, paye, retrait, prelevement, debite*,
  compra*, cargo, retiro, pagaste, pagado, enviad*, enviaste, enviou, saque, addebit*, acquisto, prelievo, speso,
  afgeschreven, afschrijving, betaald, vyber, zakup*, wyplata, obciazenie, kop, kortkop, kjop, betalt, harcama*, pembelian,
  ghi no, giam, покупка, списан*, снятие, شراء, خصم, سحب, 消费, 消費, 支出, 出金, 출금, ใช้จ่าย,
  billed, cash out, w/d, outgoing, outward, transferiste, nakup, wydatek, vasarlas, isplata, kupovina, retragere, keluar,
  su dung, umetuma, mexaric, pokupk*, spisan*, snyat*, snjat*, vydach*, vidach*, rashod, umenshen*, znyat*, kupivl*,
  выдача, расход, уменьшен*, купівля, зняття, გადახდა, صادرة,
  purchasing, transfer out, a dr, gezahlt, cargado, adeudo, retirada, un debito, utilizzo, platit, korttiosto,
  odliv, zaduz*, potrosnja, koriscenje, cekim, gadaxda, ganagdeba, gnum, elq*, kwenda, nalichnye, spysan*, отправлен*, перевели,
  заплатили, купили, выдано, Αγορά, من حسابك, برداشت, خرید, חויב, חייב, เงินออก, ถอน, 사용`);

/** These mean an outflow unless the message has an inflow keyword, as in "card payment received". */
export const PAYMENTS = createKeywordPattern(`
  card payment, bill payment, charge, fee, used, using, pos, autopay,
  zahlung, kartenzahlung, paiement, pago, consumo, pagamento, betaling, platba, platnosc, plata, odeme*, odenis,
  pembayaran, thanh toan, oplat*, platezh*, оплат*, платеж, 支付, 利用, 支払, 승인, 결제, 일시불, ชำระ,
  placanje, placeno, malipo, plateg, platez, автоплатеж, плата`);

/** These report a payment without its direction. */
export const TRANSACTIONS = createKeywordPattern(`
  payment, txn, trx, approved, authori*, pre-auth, umsatz, odobreno, transa*, tranz*, opera*, islem*, giao dich,
  транзакци*, операци*, عملية, עסק, 交易`);

export const TRANSFERS = createKeywordPattern(
  'transfer*, pix, تحويل, uberweisung, virement, bonifico, przelew, perevod, perekaz, перевод, переказ, حوالة',
);

/** Every table whose keywords report that money moved. */
export const MOVEMENTS = [INFLOWS, OUTFLOWS, PAYMENTS, TRANSACTIONS, TRANSFERS, REVERSALS];

export const AMOUNT_LABELS = createKeywordPattern(`
  amount, amt, sum, betrag, montant, importe, monto, valor, kwota, suma, summa, summu, iznos, so tien, gd, сумм*, сума, مبلغ`);

/** An amount after one of these is not the payment's. */
export const OTHER_AMOUNT_LABELS = createKeywordPattern(`
  balance, bal, avl, avail*, avbl, limit, lmt, outstanding, remaining, cost, saved, threshold,
  more than, greater than, larger than, higher than, at least, over, exceed*, above,
  saldo, saldo po operacji, kontostand, verfugbar*, solde, disponi*, limite, zustatek, dostepne, bakiye*, baki, so du, sd, sdc,
  баланс, доступно, остаток, залишок, رصيد, 余额, 餘額, 残高, 잔액, 누적, คงเหลือ,
  avlb*, aval, balans*, dostup*, ostat*, ost, zalishok, zalyshok, доступн*, лимит, ост, rasp, raspolo*, stanje, egyenleg, atlikums,
  mnacord, nashti, ნაშთი, sold, disp,
  krlim, qoldiq, likutis, beskikbare, осталось, مانده, موجودی, יתרה, เหลือ`);

/** A second amount after one of these is not the payment's conversion. */
export const FEE_LABELS = createKeywordPattern(`
  fee*, commission*, markup, tax, vat, cashback, gebuhr*, entgelt, frais, comision, tarifa, iof, phi, комисси*, 手数料, 手续费,
  komis*, коміс*, кешб*, кэшб*`);

export const CARD_WORDS = createKeywordPattern(`
  card, visa, mastercard, amex, maestro, mir, karte, kreditkarte, debitkarte, carte, cb, tarjeta, cartao, carta, pas, kaart,
  kart*, kort*, cardul,
  kartu kredit, kartu debit, карт*, بطاق, 卡, カード, 카드, บัตร,
  cc, crd, debitcard, creditcard, barat*, ბარათ, כרטיס, کارت`);

export const ACCOUNT_WORDS = createKeywordPattern(`
  account, acct, acc, a/c, ac, checking, chequing, savings, iban, konto, konta, girokonto, compte, cuenta, cta, conta, conto,
  rekening, rek, ucet, uctu, rachun*, hesa*, akaun, tk, tai khoan, счет*, рахун*, حساب, 账户, 帳戶, 口座, 계좌, บัญชี,
  schet*, rahun*, rakhun*, racun*, cont, บช`);

/** They introduce the last digits of a number. */
export const SUFFIX_WORDS = createKeywordPattern(`
  ending, ends, last 4, endziffer*, endung, endet, terminad*, terminant, finissant, final, eindigend, 尾号, 尾號, 末尾, 末四碼, المنتهية`);

export const TRAILING_SUFFIX_WORDS = createKeywordPattern('ile biten, nolu, vegu');

/** They introduce the other party in either direction. */
export const MERCHANT_LABELS = createKeywordPattern(`
  merchant:, merchant name:, payee:, where:, location:, desc:, description:, info:, narration:, credit:, pos.,
  handler:, comercio:, estabelecimento:, misto:, miejsce:, 利用先:, 利用店:, 店舗:, 加盟店:, 商户:, 가맹점:,
  comerciant:, trgovac:, mesto:, место:, التاجر:`);

/** They introduce the party that receives the money. Of several tables, the first that yields a name wins. */
export const RECIPIENT_PREPOSITIONS = [
  'at, @, bei, chez, presso, bij, hos, v obchode, tai, ที่, لدى, 在',
  'to, towards, you paid, transaction with, vers, para, aan, naar, kepada, إلى',
].map(createKeywordPattern);

export const PAYEE_PREPOSITIONS = [
  ...RECIPIENT_PREPOSITIONS,
  createKeywordPattern('an, voor, ke, en, em, w, di, в'),
  createKeywordPattern('with, on, for, from, by, a, na, no, su, la, pa, من, في'),
];

export const SENDER_PREPOSITIONS = createKeywordPattern('from, von, van, od, fran, fra, dari, от, من');

export const PAYER_PREPOSITIONS = [
  SENDER_PREPOSITIONS,
  createKeywordPattern('by, de, da, tu, at, em, en, bei, chez, for'),
];

/** They end a name even in a message that is written in capitals. */
export const NAME_TERMINATORS = createKeywordPattern(`
  your, you, was, has, is, via, using, with, ref, refno, reference, upi, date, avl, avail*, avbl, bal, new balance is,
  current bal*, saldo, баланс, доступно, остаток, بالبطاق, بتاريخ, 消费, 消費,
  trxid, txnid, rrn, mcc, balans, dostupno, ostatok, data, so tien`);

/** A title or field with one of these names the sender or the kind of message, and not a merchant. */
export const GENERIC_WORDS = createKeywordPattern(
  'atm, bank*, banco, banque, banca, alert*, notification, notice, wallet, pay, message*, fee, thank*, call, auth, auto, sms',
);

/** Words for currencies that `findCurrencyCodes` does not know. The most common currency of a word is first. */
export const CURRENCY_CODES_BY_WORD = new Map([
  ['dollars', ['USD', 'AUD', 'CAD', 'NZD', 'SGD']],
  ['dhs', ['AED', 'MAD']],
  ['n', ['NGN']],
  ['p', ['PHP', 'BWP', 'RUB']],
  ['r', ['ZAR', 'RUB']],
  ['rur', ['RUB']],
  ['byr', ['BYR']],
  ['тенге', ['KZT']],
  ['lari', ['GEL']],
  ['ლარი', ['GEL']],
  ['baht', ['THB']],
  ['บ', ['THB']],
  ['tshs', ['TZS']],
  ['т', ['KZT']],
  ['тг', ['KZT']],
  ['сум', ['UZS']],
  ['sr', ['SAR']],
  ['tsh', ['TZS']],
  ['bt', ['THB']],
  ['won', ['KRW']],
  ['جم', ['EGP']],
  ['р', ['RUB', 'BYN']],
  ['درهم', ['AED', 'MAD']],
  ['ريال', ['SAR', 'QAR', 'OMR']],
  ['دينار', ['KWD', 'BHD', 'JOD']],
  ['جنيه', ['EGP']],
  ['บาท', ['THB']],
]);

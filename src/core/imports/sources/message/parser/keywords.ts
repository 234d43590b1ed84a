import { createKeywordPattern } from './keyword-pattern';

// Each table lists phrases between commas, sorted within each script. A trailing * matches any ending.

/** Phrases that contain a keyword of another table without having its meaning. */
export const NEUTRAL_PHRASES = [
  /\b(?:credit|debit|cr\.?|dr\.?)(?= ?(?:card|crd|mastercard|limit|lmt|line|union))|(?<=visa |mastercard )(?:credit|debit)\b/g,
  createKeywordPattern(`
    approval code, auth code, authorisation code, authorization code, codigo de autoriza*, de credit, de credito,
    de debit, de debito, di credito, di debito, due to, for a failed, for failed, kod avtor*, kod oper*, no credito,
    of failed, please, received a message, received a notif*, refundable, sent by, to confirm receipt,
    to confirm that,
    код автор*, код опер*`),
];

/** Help text that follows the report. Nothing after it describes the payment. */
export const FOOTERS = createKeywordPattern(`
  bei fragen, bukan anda, caso nao, do not share, don't share, download, dudas, em caso de, falls sie,
  for dispute*, for help, for queries, for refunds, if fraud*, if it, if not, if this, if unauthori*, if you,
  if your, jika, nao reconhece, neu khong, never share, not you, questions, reply, se nao, se non, si no, si vous,
  t&c, text stop, to block, to dispute, to report, txt stop, view details, wasn't you, you earned, you've earned,
  you've spent,
  يرجى ملاحظة`);

export const ONE_TIME_CODES = createKeywordPattern(`
  bestatigungscode, clave, code de, code is, codice, codigo, confirms, die tan, enter code, freigeben, haslo,
  haslosms, ihre tan, kod, kode, kodi, le code, ma xac*, mtan, odnorazov*, one time code, one time pass*,
  one time pin, one-time code, one-time pass*, one-time pin, otp, parol*, passcode, password, security code, senha,
  sicherheitscode, sifre*, smstan, tac, the code, this code, to approve, to authori*, to complete, to confirm,
  to verify, use code, verificatiecode, verification, votre code, your code,
  код, пароль,
  ワンタイム, 動態密碼, 認証コード, 驗證碼, 验证码, 인증번호,
  رمز`);

/** The payment was declined, or awaits a fraud check. */
export const DECLINES = createKeywordPattern(`
  abgelehnt, afvist, avvist, blocked, bounced, could not, couldn't, declin*, denegad*, denied, did not go through,
  did you, didn't go through, dishono*, ditolak, echou*, failed, fehlgeschlagen, gagal, geweigerd, insufficient,
  is frozen, is locked, khong thanh cong, mislukt, nao aprovad*, nao autorizad*, nao foi, nedostato*, negad*,
  negata, negato, nekad*, nekat, neuspe*, nicht ausgefuhrt, no aprobad*, no autorizad*, non autorizzat*,
  not approved, not authori*, not been, not charged, not completed, not credited, not debited, not paid,
  not processed, not sent, not successful, odbijen*, odmow*, odrzuc*, otkaz*, otklon*, rechaz*, recusad*,
  reddedil*, refus*, rejected, rejet*, respins*, rifiutat*, stopped, that bai, timed out, tu choi, unable to,
  unpaid, unsuccessful, vidmov*, was this you, yetersiz, zamitnut*,
  відхил*, не выполнен*, не исполн*, не прош*, недостаточно, неуспеш*, отказ*, отклон*,
  ไม่สำเร็จ, できません, 失敗, 失败, 거절,
  رفض, مرفوض`);

/** A cancelled payment moves no money, unless the message also reports its reversal. */
export const CANCELLATIONS = createKeywordPattern(
  'cancelled, canceled, annul*, compra cancelada, foi cancelad*, anulad*, geannuleerd, anulowan*, iptal, dibatalkan',
);

/** Offers and running totals. They make a message a notice, unless they follow the sentence of its amount. */
export const OFFERS_AND_TOTALS = createKeywordPattern(`
  % off, apply now, chance to, convert, coupon, earn, eligible, get a, last month, last week, next payment, offer,
  pre-approved, so far, this month, this week, up to, upto, uu dai, voucher, when you, your next`);

/** Reminders, requests and settings. */
export const NOTICES = createKeywordPattern(`
  agendad*, approve your, are due, been scheduled, bestatigen, confirm your, confirma tu, den han, dropped below,
  due by, due date, due in, due on, echeance, fallig, fechou, fell below, has been changed, increased, is below,
  is due, is scheduled, jatuh tempo, low balance, min platezh, must be, napomin*, overdue, payment due, reminder,
  requested, requesting, requests, scadenza, scheduled for, se cobrara*, sera debit*, sera preleve*, son odeme,
  statement for, statement is, tomorrow, under review, upcoming, vence*, vencimento, vencimiento, vypiska,
  waiting for, was changed, we will, we'll, will be charged, will be credited, will be debited, will be deducted,
  will be deposited, will be made, will be paid, will be processed, will be refunded, will be reversed,
  will be sent, will be taken, will be withdrawn, will renew, wird am,
  будет списан*, внесите, выписка, завтра, к оплате, мин. платеж, минимальный платеж, обязательный платеж,
  оплатите, подтверд*, предстоящ*, спишем, спишется,
  予定, 应还, 예정,
  مستحق`);

/** They outrank the other direction keywords, because a reversal names the purchase that it reverses. */
export const REVERSALS = createKeywordPattern(`
  a return of, anulata, been released, credited back, devolucion, erstatt*, estorn*, hoan tien, iade*, otmen*,
  povern*, razblok*, reembols*, refund*, rembours*, returned to, revers, reversal, reverse, reversed, reverted,
  rimbors*, ruckerstatt*, storn*, terugbetal*, veradardz, vidmina, voided, vozvrash*, vozvrat*, was released,
  zruseni, zwrot,
  вернул*, возврат*, возвращ*, відміна, отмен*, повернення, разблок*, скасов*,
  დაბრუნება, 取消, 返金, 退款, 취소,
  استرجاع, استرداد, تم رد`);

export const INFLOWS = createKeywordPattern(`
  a cr, abonad*, abono, accredit*, acreditad*, added to, alimentare, arrived in your, been paid by, bijgeschreven,
  bijschrijving, cash in, cash-in, cashin, charicxva, consignacion, cr, credit, creditad*, creditare, creditata,
  credite*, crediting, credito por, dep., deposit*, depozit, depunere, diterima, eingegangen, en votre faveur,
  erhalten, geldeingang, gelen, ghi co, got paid, gutgeschrieben, gutschrift, har fatt, hat dir, in entrata,
  incasare, income, incoming, ingreso, insattning, inward, jovairas, landed, loaded, masuk, medaxil, menerima,
  modtaget, money in, mottatt, mutq, nachisl*, nadhod*, narahov*, nhan, ontvangen, paid in, paid into, paid you,
  para geldi, para sua conta, poluchen, popoln*, popovn*, postupil*, postupl*, prichozi, prihod, prijali, priliv,
  prinyat, pripsan*, przychodzac*, receb*, receive, received, recibi*, recu, ricevuto, salary, sent you, stacum,
  tang, te envio, te enviou, te ha enviado, te transfiri*, top up, top-up, topped up, transfer in, um credito,
  umepokea, uplac*, uplat*, uvelichen*, uvelichil*, uznanie, vhod*, vkhod*, vnesen*, vous a envoye, vznos, wplata,
  wplyw, yatiril*, you got, you were paid, you were sent, you've been paid, you've been sent, zachisl*,
  zahlungseingang, zarah*, zarplat*,
  вам отправлен, вам перевели, взнос, внесен*, вход*, зарахування, зарплат*, зачисл*, надходж*, нарахов*, начисл*,
  отправил вам, отримано, получен, получили, поповн*, пополн*, поступил*, поступлен*, приход, пришел, увеличен*,
  увеличил*,
  รับเงิน, เงินเข้า, ჩარიცხვა, 入账, 入金, 存入, 收入, 입금,
  התקבל, إلى حسابك, إيداع, اضافة, راتب, لحسابك, واردة, واریز`);

export const OUTFLOWS = createKeywordPattern(`
  a dr, abbuchung, abgebucht, abhebung, achat, acquisto, addebit*, adeudo, afgeschreven, afschrijving, assessed,
  ausgegeben, avez envoye, belast*, betaald, betalt, bezahlt, billed, bought, cargado, cargo, cash out, cekim,
  charged, cleared from, compra*, debit, debitad*, debitata, debite*, debito de, deducted, deduction, depense, dr,
  drawn, elq*, enviad*, enviaste, gadaxda, ganagdeba, gastado, gesendet, gezahlt, ghi no, giam, gnum, harcama*,
  isplata, keluar, kjop, kop, koriscenje, kortkop, korttiosto, kupivl*, kupovina, kwenda, lastschrift, mexaric,
  money out, nakup, nalichnie, nalichnye, obciazenie, odliv, outgoing, outward, pagado, pagaste, pagato, pagou,
  paid, paye, pembelian, pirkums, platit, pokupk*, potrosnja, prelevement, prelievo, purchase*, purchasing, rashod,
  retirada, retiro, retragere, retrait, saque, sent, snjat*, snyat*, spend, spent, speso, spisan*, spysan*,
  su dung, transfer out, transferiste, trimis, um debito, umenshen*, umetuma, un debito, utilizzo, vasarlas,
  vidach*, voce enviou, vyber, vydach*, w/d, withdraw*, withdrew, wydatek, wyplata, zaduz*, zakup*, znyat*,
  выдано, выдача, заплатили, зняття, купили, купівля, отправлен*, перевели, покупка, расход, снятие, снято,
  списан*, уменьшен*,
  Αγορά, ถอน, เงินออก, ใช้จ่าย, გადახდა, 出金, 支出, 消費, 消费, 사용, 출금,
  חויב, חייב, برداشت, خرید, خصم, دفع, سحب, شراء, صادرة, من حسابك`);

/** These mean an outflow unless the message has an inflow keyword, as in "card payment received". */
export const PAYMENTS = createKeywordPattern(`
  autopay, betaling, bill payment, card payment, charge, consumo, fee, kartenzahlung, malipo, odeme*, odenis,
  oplat*, pagamento, pago, paiement, pembayaran, placanje, placeno, plata, platba, plateg, platez, platezh*,
  platnosc, pos, thanh toan, used, using, zahlung,
  автоплатеж, оплат*, плата, платеж,
  ชำระ, 利用, 支付, 支払, 결제, 승인, 일시불`);

/** These report a payment without its direction. */
export const TRANSACTIONS = createKeywordPattern(`
  approved, authori*, giao dich, islem*, odobreno, opera*, payment, pmt, pre-auth, transa*, tranz*, trx, txn,
  umsatz,
  операци*, транзакци*,
  交易,
  עסק, عملية`);

export const TRANSFERS = createKeywordPattern(
  'transfer*, pix, تحويل, uberweisung, virement, bonifico, przelew, perevod, perekaz, перевод, переказ, حوالة',
);

/** Every table whose keywords report that money moved. */
export const MOVEMENTS = [INFLOWS, OUTFLOWS, PAYMENTS, TRANSACTIONS, TRANSFERS, REVERSALS];

export const AMOUNT_LABELS = createKeywordPattern(`
  amount, amt, betrag, gd, importe, iznos, kwota, montant, monto, so tien, sum, suma, summa, summu, valor,
  сума, сумм*,
  مبلغ`);

/** An amount after one of these is not the payment's. */
export const OTHER_AMOUNT_LABELS = createKeywordPattern(`
  above, at least, atlikums, avail*, aval, avbl, avl, avlb*, baki, bakiye*, bal, balance, balans*, beskikbare,
  cost, disp, disponi*, dostepne, dostup*, egyenleg, exceed*, greater than, higher than, kontostand, krlim,
  larger than, likutis, limit, limite, lmt, mnacord, more than, nashti, ost, ostat*, outstanding, over, qoldiq,
  rasp, raspolo*, remaining, saldo, saldo po operacji, saved, sd, sdc, so du, sold, solde, stanje, threshold,
  verfugbar*, zalishok, zalyshok, zustatek,
  баланс, доступн*, залишок, лимит, ост, осталось, остаток,
  คงเหลือ, เหลือ, ნაშთი, 余额, 残高, 餘額, 누적, 잔액,
  יתרה, رصيد, مانده, موجودی`);

/** A second amount after one of these is not the payment's conversion. */
export const FEE_LABELS = createKeywordPattern(`
  cashback, comision, commission*, entgelt, fee*, frais, gebuhr*, iof, komis*, markup, phi, tarifa, tax, vat,
  кешб*, комисси*, коміс*, кэшб*,
  手数料, 手续费`);

export const CARD_WORDS = createKeywordPattern(`
  amex, barat*, card, cardul, carta, cartao, carte, cb, cc, crd, creditcard, debitcard, debitkarte, kaart, kart*,
  kartu debit, kartu kredit, kort*, kreditkarte, maestro, mastercard, mir, pas, tarjeta, visa,
  карт*,
  บัตร, ბარათ, カード, 卡, 카드,
  כרטיס, بطاق, کارت`);

export const ACCOUNT_WORDS = createKeywordPattern(`
  a/c, ac, acc, account, acct, akaun, checking, chequing, compte, cont, conta, conto, cta, cuenta, girokonto,
  hesa*, iban, konta, konto, rachun*, racun*, rahun*, rakhun*, rek, rekening, savings, schet*, tai khoan, tk, ucet,
  uctu,
  рахун*, счет*,
  บช, บัญชี, 口座, 帳戶, 账户, 계좌,
  حساب`);

/** They introduce the last digits of a number. */
export const SUFFIX_WORDS = createKeywordPattern(`
  eindigend, endet, ending, ends, endung, endziffer*, final, finissant, last 4, terminad*, terminant,
  尾号, 尾號, 末四碼, 末尾,
  المنتهية`);

export const TRAILING_SUFFIX_WORDS = createKeywordPattern('ile biten, nolu, vegu');

/** They introduce the other party in either direction. */
export const MERCHANT_LABELS = createKeywordPattern(`
  comerciant:, comercio:, credit:, desc:, description:, estabelecimento:, handler:, info:, location:,
  merchant name:, merchant:, mesto:, miejsce:, misto:, narration:, payee:, pos., trgovac:, where:,
  место:,
  利用先:, 利用店:, 加盟店:, 商户:, 店舗:, 가맹점:,
  التاجر:`);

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
  avail*, avbl, avl, bal, balans, current bal*, data, date, dostupno, has, is, mcc, new balance is, ostatok, ref,
  reference, refno, rrn, saldo, so tien, trxid, txnid, upi, using, via, was, with, you, your,
  баланс, доступно, остаток,
  消費, 消费,
  بالبطاق, بتاريخ`);

/** A title or field with one of these names the sender or the kind of message, and not a merchant. */
export const GENERIC_WORDS = createKeywordPattern(
  'atm, bank*, banco, banque, banca, alert*, notification, notice, wallet, pay, message*, fee, thank*, call, auth, auto, sms',
);

/** Words for currencies that `findCurrencyCodes` does not know. The most common currency of a word is first. */
export const CURRENCY_CODES_BY_WORD = new Map([
  ['baht', ['THB']],
  ['birr', ['ETB']],
  ['bt', ['THB']],
  ['byr', ['BYR']],
  ['dhs', ['AED', 'MAD']],
  ['dollars', ['USD', 'AUD', 'CAD', 'NZD', 'SGD']],
  ['fcfa', ['XOF', 'XAF']],
  ['kd', ['KWD']],
  ['lari', ['GEL']],
  ['mt', ['MZN']],
  ['n', ['NGN']],
  ['p', ['PHP', 'BWP', 'RUB']],
  ['r', ['ZAR', 'RUB']],
  ['rur', ['RUB']],
  ['sr', ['SAR']],
  ['tsh', ['TZS']],
  ['tshs', ['TZS']],
  ['won', ['KRW']],
  ['р', ['RUB', 'BYN']],
  ['сум', ['UZS']],
  ['т', ['KZT']],
  ['тг', ['KZT']],
  ['тенге', ['KZT']],
  ['جم', ['EGP']],
  ['جنيه', ['EGP']],
  ['درهم', ['AED', 'MAD']],
  ['دينار', ['KWD', 'BHD', 'JOD']],
  ['ريال', ['SAR', 'QAR', 'OMR']],
  ['บ', ['THB']],
  ['บาท', ['THB']],
  ['ლარი', ['GEL']],
]);

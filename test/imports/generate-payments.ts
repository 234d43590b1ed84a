import { addCalendarDays } from '../../src/core/foundation/dates/calendar-date';

export const START_DATE = '2027-01-01';
export const PAYMENT_DAY_COUNT = 14;
export const MAX_BOOKING_DAY_COUNT = 3;

const PAYMENT_COUNT = 24;

/** Few amounts, so that unrelated payments collide. Two of the bank's names do not resemble the merchant's. */
const MERCHANTS = [
  { name: 'Blue Bottle', bankName: 'SQ *BLUEBOTTLE 0231', amounts: [-400, -2000] },
  { name: 'Metro Transit', bankName: 'METRO TRANSIT FARE', amounts: [-290] },
  { name: 'Amazon', bankName: 'AMZN Mktp US', amounts: [-2000, -8500] },
  { name: 'Pine Florist', bankName: 'SUMUP *J DOE', amounts: [-2000, -3500] },
  { name: 'Oak Barber', bankName: 'ZTL*RKM LTD', amounts: [-2000] },
  { name: 'Taco Harbor', bankName: 'TST* TACO HARBOR', amounts: [], hasTip: true },
];

/** Each returns the id that a bank gives `payment`, which is record `dayIndex` of its day, counted from the newest. */
export const ID_SCHEMES = {
  stable: (payment) => `T${payment.index}`,
  changed: (payment, isBooked) => `${isBooked ? 'B' : 'P'}${payment.index}`,
  missing: () => undefined,
  constant: () => 'NOTPROVIDED',
  renumbered: (_payment, _isBooked, date, dayIndex) => `${date}-${dayIndex}`,
};

/** Returns the true payments, oldest first. A released one is a pending charge that is never booked. */
export function generatePayments(random) {
  const hasChance = (percentage) => random.nextInteger(1, 100) <= percentage;
  return Array.from({ length: PAYMENT_COUNT }, (_, index) => {
    const merchant = random.pickItem(MERCHANTS);
    const date = addCalendarDays(START_DATE, Math.floor((index * PAYMENT_DAY_COUNT) / PAYMENT_COUNT));
    const pendingChargeAmount = merchant.hasTip ? -4000 - 100 * index : random.pickItem(merchant.amounts);
    const isReleased = hasChance(5);
    const firstReport = isReleased ? null : random.pickItem([null, 'manual', 'tap']);
    return {
      index,
      merchant,
      date,
      bookingDate: addCalendarDays(date, random.nextInteger(0, MAX_BOOKING_DAY_COUNT)),
      pendingChargeAmount,
      amount: merchant.hasTip ? pendingChargeAmount - 750 : pendingChargeAmount,
      hasPendingCharge: isReleased || hasChance(50),
      isReleased,
      isEntered: firstReport === 'manual',
      isTapped: firstReport === 'tap',
      hasMessage: !isReleased && hasChance(30),
    };
  });
}

/** Returns what the bank lists on `today`, newest first. `notes` names the true payment, which matching never reads. */
export function listBankRecords(payments, today, getId) {
  const recordCounts = {};
  return payments.toReversed().flatMap((payment) => {
    const isBooked = payment.bookingDate <= today;
    if (isBooked ? payment.isReleased : !payment.hasPendingCharge || payment.date > today) {
      return [];
    }
    const date = isBooked ? payment.bookingDate : payment.date;
    recordCounts[date] = (recordCounts[date] ?? 0) + 1;
    return {
      transactionId: getId(payment, isBooked, date, recordCounts[date]),
      date,
      booked: isBooked,
      amount: String((isBooked ? payment.amount : payment.pendingChargeAmount) / 100),
      payeeName: payment.merchant.bankName,
      notes: String(payment.index),
    };
  });
}

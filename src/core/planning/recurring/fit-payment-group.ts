import type { SteppedTask } from '../../foundation/async/stepped-task';
import type { DayNumber } from '../../foundation/dates/day-number';
import { fitCadence, type CadenceFit } from './fit-cadence';
import type { Payment } from './scan-payments';
import { calculateRelativeDifference, findMaxBy } from './statistics';

/** Two of a shop's many purchases can have the same amount by chance. */
const MIN_CLUSTER_SIZE = 3;
const MIN_CLUSTER_GAP = 0.15;
const MAX_PRICE_CHANGE = 0.3;
const PRICE_CHANGE_TOLERANCE_DAYS = 5;

/**
 * Returns the series in the `payments` of one payee, which are oldest first. A payee can have several, or one among other
 * purchases, so it also divides them by amount and keeps the division that explains the most payments.
 */
export function* fitPaymentGroup(payments: Payment[], today: DayNumber): SteppedTask<CadenceFit[]> {
  const wholeFit = fitCadence(payments, { today, isSelectedByAmount: false });
  yield;
  const priceFits = yield* fitClusters(clusterByPrice(payments), today);
  const amountFits = yield* fitClusters(clusterBySimilarAmount(payments), today);
  const wholeFits = wholeFit === null ? [] : [wholeFit];
  // The order decides a tie: two alternating prices are two monthly series, and not one twice a month.
  const alternatives = [priceFits, wholeFits, amountFits].filter(
    (fits) => fits === wholeFits || wholeFit === null || !arePartsOfFit(fits, wholeFit),
  );
  return findMaxBy(alternatives, (fits) => fits.flatMap((fit) => fit.payments).length) ?? [];
}

/** Returns whether `fits` only separate the usual payments of `wholeFit` from unusual ones, such as each December's pay. */
function arePartsOfFit(fits: CadenceFit[], wholeFit: CadenceFit): boolean {
  return (
    fits.some(({ cadence }) => cadence === wholeFit.cadence) &&
    fits.every(({ lastPayment }) => wholeFit.payments.includes(lastPayment))
  );
}

function* fitClusters(clusters: Payment[][], today: DayNumber): SteppedTask<CadenceFit[]> {
  const fits: (CadenceFit | null)[] = [];
  for (const cluster of clusters.filter(({ length }) => length >= MIN_CLUSTER_SIZE)) {
    fits.push(fitCadence(cluster, { today, isSelectedByAmount: true }));
    yield;
  }
  return fits.filter((fit) => fit !== null);
}

/** Divides `payments` at each gap in their sorted amounts. */
function clusterBySimilarAmount(payments: Payment[]): Payment[][] {
  const amounts = payments.map(({ amount }) => amount).sort((first, second) => first - second);
  const clusterIndexes = new Map<number, number>();
  let clusterIndex = 0;
  amounts.forEach((amount, index) => {
    clusterIndex += calculateRelativeDifference(amounts[index - 1] ?? amount, amount) > MIN_CLUSTER_GAP ? 1 : 0;
    clusterIndexes.set(amount, clusterIndex);
  });
  return [...Map.groupBy(payments, ({ amount }) => clusterIndexes.get(amount)).values()];
}

/** Returns the payments of each repeated amount, followed by those of the prices that replaced it. */
function clusterByPrice(payments: Payment[]): Payment[][] {
  const priceGroups = [...Map.groupBy(payments, ({ amount }) => amount).values()];
  const clusters: Payment[][] = [];
  // A repeated amount is more likely the next price than a single one, so those come first.
  for (const priceGroup of [
    ...priceGroups.filter(({ length }) => length > 1),
    ...priceGroups.filter(({ length }) => length === 1),
  ]) {
    const cluster = clusters.find((candidate) => isNextPrice(candidate, priceGroup[0]));
    if (cluster !== undefined) {
      cluster.push(...priceGroup);
    } else if (priceGroup.length >= MIN_CLUSTER_SIZE) {
      clusters.push(priceGroup);
    }
  }
  return clusters;
}

/** Returns whether `payment` follows `cluster` after the same interval as its last two, with a similar amount. */
function isNextPrice(cluster: Payment[], payment: Payment | undefined): boolean {
  const lastPayment = cluster.at(-1);
  const previousPayment = cluster.at(-2);
  if (payment === undefined || lastPayment === undefined || previousPayment === undefined) {
    return false;
  }
  const intervalDays = payment.dayNumber - lastPayment.dayNumber;
  return (
    intervalDays > 0 &&
    Math.abs(intervalDays - (lastPayment.dayNumber - previousPayment.dayNumber)) <= PRICE_CHANGE_TOLERANCE_DAYS &&
    calculateRelativeDifference(lastPayment.amount, payment.amount) <= MAX_PRICE_CHANGE
  );
}

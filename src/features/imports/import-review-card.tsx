import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { formatDate, getMonthDayPattern, type DateFormat } from '../../core/foundation/dates/format-date';
import { deleteReleasedHold, dismissImportReview, type ImportReview } from '../../core/imports/import-reviews';
import { mergeDuplicateImport } from '../../core/imports/reviews/merge-duplicate-import';
import { mergeHold } from '../../core/imports/reviews/merge-hold';
import type { Amount } from '../../core/foundation/money/amount';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Section } from '../../ui/lists/section';
import { ReviewActions, ReviewHeading, useResolveReview, type ReviewAction } from './review-card-parts';
import { useDiscardImport } from './use-discard-import';

export function ImportReviewCard({ review }: { review: ImportReview }): ReactElement {
  const router = useRouter();
  const resolveReview = useResolveReview();
  const discardImport = useDiscardImport(resolveReview);
  const { formatAmount } = useMoneyFormatter();
  const { dateFormat } = useDisplayPreferences();
  const { record, transaction, settlement, duplicate, isLocked } = review;
  const canMerge = settlement !== null || duplicate !== null;
  const merchant = record.merchant ?? (record.isSettled ? 'Imported transaction' : 'Pending charge');

  function getAction(): ReviewAction {
    if (canMerge) {
      const mergeRecord = duplicate === null ? mergeHold : mergeDuplicateImport;
      return {
        label: 'Same Payment',
        onPress: () => resolveReview(`Merged ${merchant}`, (change) => mergeRecord(change, record.id)),
      };
    }
    if (transaction === null) {
      return { label: 'Discard', onPress: () => discardImport(record) };
    }
    if (isLocked || transaction.parentId !== null) {
      const transactionId = transaction.parentId ?? transaction.id;
      return {
        label: 'Edit',
        onPress: () => router.navigate({ pathname: '/edit-transaction', params: { transactionId } }),
      };
    }
    return {
      label: 'Delete',
      onPress: () => resolveReview(`Deleted ${merchant}`, (change) => deleteReleasedHold(change, transaction.id)),
    };
  }

  return (
    <Section>
      <ReviewHeading
        title={merchant}
        message={describeReview(
          review,
          (amount) => formatAmount(Math.abs(amount ?? 0), { showSymbol: true }),
          dateFormat,
        )}
      />
      <ReviewActions
        keepAction={{
          label: canMerge ? 'Keep Both' : 'Keep',
          onPress: () => resolveReview(`Kept ${merchant}`, (change) => dismissImportReview(change, record.id)),
        }}
        mainAction={getAction()}
      />
    </Section>
  );
}

function describeReview(
  { record, transaction, settlement, duplicate, isLocked }: ImportReview,
  formatMagnitude: (amount?: Amount | null) => string,
  dateFormat: DateFormat,
): string {
  const amount = formatMagnitude(record.amount);
  const date = formatDate(record.date, getMonthDayPattern(dateFormat));
  if (duplicate !== null) {
    return `The transaction of ${formatMagnitude(transaction?.amount)} from ${date} is in the account twice. Two devices may have imported it.`;
  }
  if (isLocked) {
    return `It settled at ${amount}. The transaction stays at ${formatMagnitude(transaction?.amount)}, because a change would affect a reconciled balance or a split.`;
  }
  if (record.isSettled) {
    return `The payment of ${amount} from ${date} is no longer listed. It may have been reversed or replaced.`;
  }
  return settlement === null
    ? `The pending charge of ${amount} from ${date} is no longer listed. It may have been released.`
    : `The pending charge of ${amount} from ${date} seems to have settled at ${formatMagnitude(settlement.amount)} on ${formatDate(settlement.date, getMonthDayPattern(dateFormat))}.`;
}

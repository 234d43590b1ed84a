import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { formatDate, type DateFormat } from '../../core/foundation/dates/format-date';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { Amount } from '../../core/foundation/money/amount';
import {
  deleteReleasedPendingCharge,
  dismissImportReview,
  mergePendingCharge,
  type ImportReview,
} from '../../core/imports/import-reviews';
import { mergeDuplicateImport } from '../../core/imports/reviews/merge-duplicate-import';
import { getReviewedRecordName } from '../../core/storage/changes/titles/import-titles';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { ReviewActions, ReviewHeading, useResolveReview, type ReviewAction } from './review-card-parts';
import { useDiscardImport } from './use-discard-import';

export function ImportReviewCard({ review }: { review: ImportReview }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const resolveReview = useResolveReview();
  const discardImport = useDiscardImport(resolveReview);
  const { formatAmount } = useMoneyFormatter();
  const { dateFormat } = useDisplayPreferences();
  const { record, transaction, settlement, duplicate, isLocked } = review;
  const canMerge = settlement !== null || duplicate !== null;
  const reviewedRecord = { name: record.merchant, isSettled: record.isSettled };

  function getAction(): ReviewAction {
    if (canMerge) {
      const mergeRecord = duplicate === null ? mergePendingCharge : mergeDuplicateImport;
      return {
        label: t('Same Payment'),
        onPress: () =>
          resolveReview({ type: 'mergeReviewedImport', ...reviewedRecord }, (change) => mergeRecord(change, record.id)),
      };
    }
    if (transaction === null) {
      return { label: t('Discard'), onPress: () => discardImport(record) };
    }
    if (isLocked || transaction.parentId !== null) {
      const transactionId = transaction.parentId ?? transaction.id;
      return {
        label: t('Edit'),
        onPress: () => router.navigate({ pathname: '/edit-transaction', params: { transactionId } }),
      };
    }
    return {
      label: t('Delete'),
      onPress: () =>
        resolveReview({ type: 'deleteReviewedImport', ...reviewedRecord }, (change) =>
          deleteReleasedPendingCharge(change, transaction.id),
        ),
    };
  }

  return (
    <Section>
      <ReviewHeading
        title={getReviewedRecordName(t, reviewedRecord)}
        message={describeReview(
          t,
          review,
          (amount) => formatAmount(Math.abs(amount ?? 0), { showSymbol: true }),
          dateFormat,
        )}
      />
      <ReviewActions
        keepAction={{
          label: canMerge ? t('Keep Both') : t('Keep'),
          onPress: () =>
            resolveReview({ type: 'keepReviewedImport', ...reviewedRecord }, (change) =>
              dismissImportReview(change, record.id),
            ),
        }}
        mainAction={getAction()}
      />
    </Section>
  );
}

function describeReview(
  t: Translator,
  { record, transaction, settlement, duplicate, isLocked }: ImportReview,
  formatMagnitude: (amount?: Amount | null) => string,
  dateFormat: DateFormat,
): string {
  const amount = formatMagnitude(record.amount);
  const transactionAmount = formatMagnitude(transaction?.amount);
  const date = formatDate(t, record.date, dateFormat, 'shortMonthDay');
  if (duplicate !== null) {
    return t(
      'The transaction of {{transactionAmount}} from {{date}} is in the account twice. Two devices may have imported it.',
      { transactionAmount, date },
    );
  }
  if (isLocked) {
    return t(
      'It settled at {{amount}}. The transaction stays at {{transactionAmount}}, because a change would affect a reconciled balance or a split.',
      { amount, transactionAmount },
    );
  }
  if (record.isSettled) {
    return t('The payment of {{amount}} from {{date}} is no longer listed. It may have been reversed or replaced.', {
      amount,
      date,
    });
  }
  return settlement === null
    ? t('The pending charge of {{amount}} from {{date}} is no longer listed. It may have been released.', {
        amount,
        date,
      })
    : t(
        'The pending charge of {{amount}} from {{date}} seems to have settled at {{settledAmount}} on {{settledDate}}.',
        {
          amount,
          date,
          settledAmount: formatMagnitude(settlement.amount),
          settledDate: formatDate(t, settlement.date, dateFormat, 'shortMonthDay'),
        },
      );
}

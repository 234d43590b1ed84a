import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import type { DisplayNames } from '../../core/domain/accounts/get-display-names';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatDate, getMonthDayPattern } from '../../core/foundation/dates/format-date';
import type { PossibleMatch } from '../../core/imports/import-entry';
import type { ImportQuestion } from '../../core/imports/pending-import-queries';
import { confirmPossibleMatch, rejectPossibleMatch } from '../../core/imports/reviews/answer-question';
import type { Amount } from '../../core/foundation/money/amount';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { describeSource } from './describe-imports';
import { ReviewActions, ReviewHeading, useResolveReview } from './review-card-parts';

const MATCH_LABELS: Record<PossibleMatch['kind'], string> = {
  transaction: 'In your budget',
  pendingImport: 'Waiting for approval',
  occurrence: 'Scheduled',
  deleted: 'Deleted',
  repeatedRecord: 'Listed twice by the bank',
};

export function ImportQuestionCard({
  question,
  names,
}: {
  question: ImportQuestion;
  names: DisplayNames;
}): ReactElement {
  const resolveReview = useResolveReview();
  const { record, amount, match } = question;
  const merchant = record.merchant ?? 'No payee';
  const isDeleted = match.kind === 'deleted';
  return (
    <Section footer={isDeleted ? 'If it’s the same payment, it stays deleted.' : undefined}>
      <ReviewHeading title="Is this the same payment?" message={names.accounts[record.accountId ?? '']?.name} />
      <PaymentRow name={merchant} label={describeSource(record)} date={record.date} amount={amount} />
      <PaymentRow
        name={names.payees[match.payeeId ?? '']?.name ?? match.name ?? 'No payee'}
        label={MATCH_LABELS[match.kind]}
        date={match.date}
        amount={match.amount}
      />
      <ReviewActions
        keepAction={{
          label: isDeleted ? 'Import Anyway' : 'Keep Both',
          onPress: () => resolveReview(`Approved ${merchant}`, (change) => rejectPossibleMatch(change, record.id)),
        }}
        mainAction={{
          label: 'Same Payment',
          onPress: () => resolveReview(`Matched ${merchant}`, (change) => confirmPossibleMatch(change, record.id)),
        }}
      />
    </Section>
  );
}

interface PaymentRowProps {
  name: string;
  label: string;
  date: CalendarDate;
  amount: Amount;
}

function PaymentRow({ name, label, date, amount }: PaymentRowProps): ReactElement {
  const { maskText } = useMoneyFormatter();
  const { dateFormat } = useDisplayPreferences();
  return (
    <ListRow
      title={maskText(name)}
      subtitle={`${formatDate(date, getMonthDayPattern(dateFormat))} · ${label}`}
      value={<AmountText amount={amount} color={amount > 0 ? 'positive' : 'text'} showPlusSign />}
    />
  );
}

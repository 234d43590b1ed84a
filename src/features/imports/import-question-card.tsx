import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import type { DisplayNames } from '../../core/domain/accounts/get-display-names';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatDate } from '../../core/foundation/dates/format-date';
import type { LazyText } from '../../core/foundation/i18n/translator';
import type { Amount } from '../../core/foundation/money/amount';
import type { PossibleMatch } from '../../core/imports/import-entry';
import type { ImportQuestion } from '../../core/imports/pending-import-queries';
import { confirmPossibleMatch, rejectPossibleMatch } from '../../core/imports/reviews/answer-question';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { describeSource } from './describe-imports';
import { ReviewActions, ReviewHeading, useResolveReview } from './review-card-parts';

const MATCH_LABELS: Record<PossibleMatch['kind'], LazyText> = {
  transaction: (t) => t('In your budget'),
  pendingImport: (t) => t('Waiting for approval'),
  occurrence: (t) => t('Scheduled'),
  deleted: (t) => t('Deleted'),
  repeatedRecord: (t) => t('Listed twice by the bank'),
};

export function ImportQuestionCard({
  question,
  names,
}: {
  question: ImportQuestion;
  names: DisplayNames;
}): ReactElement {
  const t = useTranslator();
  const resolveReview = useResolveReview();
  const { record, amount, match } = question;
  const merchant = record.merchant ?? t('No payee');
  const isDeleted = match.kind === 'deleted';
  return (
    <Section footer={isDeleted ? t('If it’s the same payment, it stays deleted.') : undefined}>
      <ReviewHeading title={t('Is this the same payment?')} message={names.accounts[record.accountId ?? '']?.name} />
      <PaymentRow name={merchant} label={describeSource(t, record)} date={record.date} amount={amount} />
      <PaymentRow
        name={names.payees[match.payeeId ?? '']?.name ?? match.name ?? t('No payee')}
        label={MATCH_LABELS[match.kind](t)}
        date={match.date}
        amount={match.amount}
      />
      <ReviewActions
        keepAction={{
          label: isDeleted ? t('Import Anyway') : t('Keep Both'),
          onPress: () =>
            resolveReview({ type: 'approveImport', name: record.merchant }, (change) =>
              rejectPossibleMatch(change, record.id),
            ),
        }}
        mainAction={{
          label: t('Same Payment'),
          onPress: () =>
            resolveReview({ type: 'matchImport', name: record.merchant }, (change) =>
              confirmPossibleMatch(change, record.id),
            ),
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
  const t = useTranslator();
  const { maskText } = useMoneyFormatter();
  const { dateFormat } = useDisplayPreferences();
  return (
    <ListRow
      title={maskText(name)}
      subtitle={`${formatDate(t, date, dateFormat, 'shortMonthDay')} · ${label}`}
      value={<AmountText amount={amount} color={amount > 0 ? 'positive' : 'text'} showPlusSign />}
    />
  );
}

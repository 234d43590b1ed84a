import type { ReactElement } from 'react';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { getTransactionLabels } from '../../core/domain/accounts/get-transaction-labels';
import type { ScheduleDetails } from '../../core/domain/schedules/find-schedule-details';
import { findActionCategoryId } from '../../core/domain/schedules/schedule-rule';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { toAmountForm } from './amount-form';
import { describeDates } from './describe-schedule';

/** Shows the result of the rules when there is an occurrence. */
export function ScheduleTermsSection({ details }: { details: ScheduleDetails }): ReactElement {
  const { schedule, occurrence, postingProblem } = details;
  const { formatAmount, maskText, isHidden } = useMoneyFormatter();
  const { dateFormat } = useDisplayPreferences();
  const transaction = occurrence ?? {
    ...schedule,
    accountId: schedule.accountId ?? '',
    categoryId: findActionCategoryId(schedule.actions),
  };
  const labels = getTransactionLabels(transaction, useBudgetQuery(getDisplayNames));
  const { operator, magnitude, maxMagnitude } = toAmountForm(schedule.amountCondition);
  return (
    <Section
      title={describeDates(schedule.dateCondition.value, dateFormat)}
      footer={
        schedule.postsTransaction && postingProblem === null
          ? 'Posts automatically, at the first sync on or after each date.'
          : undefined
      }
    >
      <ListRow title="Payee" value={labels.payee} />
      <ListRow title="Category" value={labels.category} />
      <ListRow title="Account" value={transaction.accountId === '' ? 'None' : labels.account} />
      {operator === 'isbetween' && !isHidden && (
        <ListRow title="Range" value={`${formatAmount(magnitude)} to ${formatAmount(maxMagnitude)}`} />
      )}
      {occurrence?.notes ? <ListRow title="Notes" value={maskText(occurrence.notes)} /> : null}
    </Section>
  );
}

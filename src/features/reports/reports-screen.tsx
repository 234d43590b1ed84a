import type { ReactElement } from 'react';
import { AccountProjectionRow } from '../../components/account-projection-row';
import { hasProjection, listAccountsWithTerms } from '../../core/reports/saved-terms';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';

export function ReportsScreen(): ReactElement {
  const projectedAccounts = useBudgetQuery(listAccountsWithTerms).filter(hasProjection);
  return (
    <ScrollScreen>
      <Section title="Estimates">
        {projectedAccounts.map(({ id }) => (
          <AccountProjectionRow key={id} accountId={id} showsAccountName />
        ))}
      </Section>
    </ScrollScreen>
  );
}

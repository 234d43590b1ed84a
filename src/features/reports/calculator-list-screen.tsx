import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountProjectionRow } from '../../components/accounts/account-projection-row';
import { CALCULATORS } from '../../components/accounts/projection-displays';
import { hasProjection, listAccountsWithTerms } from '../../core/planning/calculators/saved-terms';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

export function CalculatorListScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const projectedAccounts = useBudgetQuery(listAccountsWithTerms).filter(hasProjection);
  return (
    <ScrollScreen>
      <Section>
        {Object.values(CALCULATORS).map(({ getTitle, icon, pathname }) => (
          <ListRow key={pathname} title={getTitle(t)} icon={icon} onPress={() => router.navigate(pathname)} />
        ))}
      </Section>
      {projectedAccounts.length > 0 && (
        <Section title={t('Estimates')}>
          {projectedAccounts.map(({ id }) => (
            <AccountProjectionRow key={id} accountId={id} showsAccountName />
          ))}
        </Section>
      )}
    </ScrollScreen>
  );
}

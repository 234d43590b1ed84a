import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { listDebts } from '../../core/domain/debts/list-debts';
import { listRepaymentOffers } from '../../core/domain/debts/repayment-offers';
import { sumAmounts } from '../../core/foundation/money/amount';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useToday } from '../../hooks/runtime/use-today';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

/** Links to Owed to Me, and renders nothing while nobody owes anything. */
export function OwedCard(): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const debts = useBudgetQuery(listDebts);
  const hasOffer = useBudgetQuery(listRepaymentOffers, useToday()).length > 0;
  return debts.length === 0 ? null : (
    <Section>
      <ListRow
        title={t('Owed to Me')}
        subtitle={hasOffer ? t('A deposit may be a repayment') : undefined}
        icon={{ ios: 'person.2', material: 'group' }}
        value={<AmountText amount={sumAmounts(debts, ({ balance }) => balance)} showSymbol />}
        onPress={() => router.navigate('/owed-to-me')}
      />
    </Section>
  );
}

import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useTranslator } from '../../ui/use-translator';
import { listRuleNames } from './list-rule-options';
import type { SentenceFormat } from './sentence';

export function useSentenceFormat(): SentenceFormat {
  const t = useTranslator();
  const { formatAmount } = useMoneyFormatter();
  const { dateFormat } = useDisplayPreferences();
  const names = useBudgetQuery(listRuleNames, t);
  return {
    names: new Map(names),
    formatAmount: (amount) => formatAmount(amount, { showSymbol: true }),
    dateFormat,
  };
}

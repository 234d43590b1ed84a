import { describeError } from '../../../core/foundation/errors/describe-error';
import {
  createCardCalculator,
  type CardRequest,
  type CardResult,
} from '../../../core/reports/dashboards/card-calculator';
import type { CardDefinition } from '../../../core/reports/dashboards/card-definition';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../../hooks/data/use-budget-scan';
import { useToday } from '../../../hooks/runtime/use-today';
import { useTranslator } from '../../../ui/use-translator';

/** Calculates a card, and again after each commit. `result` is undefined until the first calculation has ended. */
export function useCardResult({ typeId, meta }: CardDefinition): {
  result: CardResult | undefined;
  errorText: string | null;
} {
  const t = useTranslator();
  // No figure depends on the name, so typing one starts no calculation.
  const request = { typeId, meta: { ...meta, name: undefined }, today: useToday() };
  // All cards share one calculator until the next commit, so a card that scrolls back into view is not calculated again.
  const calculator = useBudgetQuery(createCardCalculator);
  const { data, error } = useBudgetScan(
    (_database, signal, cardRequest: CardRequest) => calculator.calculateCard(signal, t, cardRequest),
    request,
  );
  return { result: data ?? calculator.findResult(t, request), errorText: error && describeError(t, error) };
}

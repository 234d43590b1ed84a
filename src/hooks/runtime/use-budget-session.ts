import { createContext } from 'react';
import type { BudgetSession } from '../../core/runtime/runtime';
import { useRequiredContext } from './use-required-context';

export const BudgetSessionContext = createContext<BudgetSession | null>(null);

export function useBudgetSession(): BudgetSession {
  return useRequiredContext(BudgetSessionContext, 'BudgetSessionContext');
}

import { useState, type ReactElement } from 'react';
import { BudgetProviders } from '../../components/app-shell/budget-providers';
import { FirstSteps } from './first-steps';
import { NewBudgetForm } from './new-budget-form';

export function NewBudgetScreen(): ReactElement {
  const [isCreated, setIsCreated] = useState(false);
  return isCreated ? (
    <BudgetProviders>
      <FirstSteps />
    </BudgetProviders>
  ) : (
    <NewBudgetForm onCreated={() => setIsCreated(true)} />
  );
}

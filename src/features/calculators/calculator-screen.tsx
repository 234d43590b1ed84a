import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AmountRow } from '../../components/amounts/amount-row';
import { AmountText } from '../../components/amounts/amount-text';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { CALCULATORS } from '../../components/accounts/projection-displays';
import type { Change } from '../../core/storage/changes/change';
import { getMonth } from '../../core/foundation/dates/month';
import type { AccountTerms } from '../../core/planning/calculators/account-terms';
import {
  calculateProjection,
  getBalanceMonth,
  toPrincipal,
} from '../../core/planning/calculators/calculate-projection';
import {
  listAccountsWithTerms,
  removeAccountTerms,
  saveAccountTerms,
} from '../../core/planning/calculators/saved-terms';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDiscardConfirmation } from '../../hooks/input/use-discard-confirmation';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useServices } from '../../hooks/runtime/use-services';
import { useToday } from '../../hooks/runtime/use-today';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/lists/list-row';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { ProjectionDetails } from './projection-details';
import { ProjectionHeadline } from './projection-headline';
import { TermsFields } from './terms-fields';
import { createTermsForm, parseTermsForm, type TermsForm } from './terms-form';

const TEXTS = {
  loan: { principalTitle: 'Amount Owed', missingInputText: 'Enter the interest rate and the monthly payment.' },
  savings: { principalTitle: 'Starting Balance', missingInputText: 'Enter the interest rate and the length.' },
};

interface CalculatorScreenProps {
  kind: AccountTerms['kind'];
  initialAccountId: string | null;
}

/** Estimates from an account's balance, whose terms can then be saved, or from an amount that the user enters. */
export function CalculatorScreen({ kind, initialAccountId }: CalculatorScreenProps): ReactElement {
  const { haptics } = useServices();
  const runCommand = useUndoableCommand();
  const { numberFormat } = useDisplayPreferences().moneyFormat;
  const accounts = useBudgetQuery(listAccountsWithTerms);
  const [accountId, setAccountId] = useState(initialAccountId);
  const [enteredPrincipal, setEnteredPrincipal] = useState(0);
  const [edit, setEdit] = useState<{ accountId: string | null; form: TermsForm } | null>(null);

  const { principalTitle, missingInputText } = TEXTS[kind];
  const account = accounts.find(({ id }) => id === accountId);
  const balanceMonth = useBudgetQuery(getBalanceMonth, account?.id ?? null, getMonth(useToday()));
  const principal = account ? toPrincipal(account.balance, kind) : enteredPrincipal;
  const savedTerms = account?.terms?.kind === kind ? account.terms : null;
  // Terms that were typed for another account carry over only to one that has no saved terms.
  const editedForm = edit && (edit.accountId === accountId || savedTerms === null) ? edit.form : null;
  const form = editedForm ?? createTermsForm(savedTerms, balanceMonth, numberFormat);
  const terms = editedForm ? parseTermsForm(editedForm, kind, balanceMonth) : savedTerms;
  const hasUnsavedTerms = account !== undefined && editedForm !== null;
  useDiscardConfirmation(hasUnsavedTerms);

  function commitTerms(description: string, command: (change: Change) => void): void {
    if (runCommand(description, command)) {
      haptics.playFeedback('success');
      setEdit(null);
    }
  }

  function saveTerms(): void {
    if (account && terms) {
      commitTerms(`Saved terms for ${account.name}`, (change) => saveAccountTerms(change, account.id, terms));
    }
  }

  return (
    <>
      <Stack.Screen options={{ title: CALCULATORS[kind].title }} />
      <ScrollScreen>
        <ProjectionHeadline
          projection={terms && calculateProjection(principal, terms, balanceMonth)}
          missingInputText={missingInputText}
        />
        <Section>
          <ChoiceRow<string | null>
            title="Account"
            options={[{ id: null, title: 'None' }, ...accounts.map(({ id, name }) => ({ id, title: name }))]}
            selectedId={account?.id ?? null}
            onSelect={setAccountId}
          />
          {account ? (
            <ListRow
              title={principalTitle}
              value={<AmountText amount={principal} color="textSecondary" showSymbol />}
            />
          ) : (
            <AmountRow title={principalTitle} amount={principal} onChange={setEnteredPrincipal} />
          )}
        </Section>
        <TermsFields
          kind={kind}
          form={form}
          onChange={(patch) => setEdit({ accountId, form: { ...form, ...patch } })}
        />
        {terms && <ProjectionDetails principal={principal} terms={terms} balanceMonth={balanceMonth} />}
        {account && savedTerms && (
          <Button
            variant="destructive"
            label="Remove Saved Terms"
            onPress={() =>
              commitTerms(`Removed terms from ${account.name}`, (change) => removeAccountTerms(change, account.id))
            }
          />
        )}
      </ScrollScreen>
      {hasUnsavedTerms && (
        <SavePanel
          hint={
            terms
              ? `${account.terms ? 'Replaces the terms of' : 'Shows this estimate in'} ${account.name}`
              : missingInputText
          }
          isDisabled={terms === null}
          onSave={saveTerms}
        />
      )}
    </>
  );
}

import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AmountRow } from '../../components/amounts/amount-row';
import { AmountText } from '../../components/amounts/amount-text';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { CALCULATORS } from '../../components/accounts/projection-displays';
import type { Change } from '../../core/storage/changes/change';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { getMonth } from '../../core/foundation/dates/month';
import type { LazyText, Translator } from '../../core/foundation/i18n/translator';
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
  type AccountWithTerms,
} from '../../core/planning/calculators/saved-terms';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useForm } from '../../hooks/input/use-form';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useServices } from '../../hooks/runtime/use-services';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/lists/list-row';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { ProjectionDetails } from './projection-details';
import { ProjectionHeadline } from './projection-headline';
import { TermsFields } from './terms-fields';
import { createTermsForm, parseTermsForm, type TermsForm } from './terms-form';

const TEXTS: Record<AccountTerms['kind'], { principalTitle: LazyText; missingInput: LazyText }> = {
  loan: {
    principalTitle: (t) => t('Amount Owed'),
    missingInput: (t) => t('Enter the interest rate and the monthly payment.'),
  },
  savings: {
    principalTitle: (t) => t('Starting Balance'),
    missingInput: (t) => t('Enter the interest rate and the length.'),
  },
};

interface CalculatorScreenProps {
  kind: AccountTerms['kind'];
  initialAccountId: string | null;
}

/** Estimates from an account's balance, whose terms can then be saved, or from an amount that the user enters. */
export function CalculatorScreen({ kind, initialAccountId }: CalculatorScreenProps): ReactElement {
  const t = useTranslator();
  const { haptics } = useServices();
  const { runUndoableCommand } = useBudgetCommands();
  const { numberFormat } = useDisplayPreferences().moneyFormat;
  const accounts = useBudgetQuery(listAccountsWithTerms);
  const [accountId, setAccountId] = useState(initialAccountId);
  const [enteredPrincipal, setEnteredPrincipal] = useState(0);
  const [edit, setEdit] = useState<{ accountId: string | null; form: TermsForm } | null>(null);

  const principalTitle = TEXTS[kind].principalTitle(t);
  const missingInputText = TEXTS[kind].missingInput(t);
  const account = accounts.find(({ id }) => id === accountId);
  const balanceMonth = useBudgetQuery(getBalanceMonth, account?.id ?? null, getMonth(useToday()));
  const principal = account ? toPrincipal(account.balance, kind) : enteredPrincipal;
  const savedTerms = account?.terms?.kind === kind ? account.terms : null;
  // Terms that were typed for another account carry over only to one that has no saved terms.
  const editedForm = edit && (edit.accountId === accountId || savedTerms === null) ? edit.form : null;
  const form = editedForm ?? createTermsForm(savedTerms, balanceMonth, numberFormat);
  const terms = editedForm ? parseTermsForm(editedForm, kind, balanceMonth) : savedTerms;
  const hasUnsavedTerms = account !== undefined && editedForm !== null;
  // Save keeps this screen open, so only the confirmation before discarding input is used.
  useForm(hasUnsavedTerms);

  function commitTerms(description: ChangeDescription, command: (change: Change) => void): void {
    if (runUndoableCommand(description, command)) {
      haptics.playFeedback('success');
      setEdit(null);
    }
  }

  function saveTerms(): void {
    if (account && terms) {
      commitTerms({ type: 'saveAccountTerms', name: account.name }, (change) =>
        saveAccountTerms(change, account.id, terms),
      );
    }
  }

  return (
    <>
      <Stack.Screen options={{ title: CALCULATORS[kind].getTitle(t) }} />
      <ScrollScreen>
        <ProjectionHeadline
          projection={terms && calculateProjection(principal, terms, balanceMonth)}
          missingInputText={missingInputText}
        />
        <Section>
          <ChoiceRow<string | null>
            title={t('Account')}
            options={[{ id: null, title: t('None') }, ...accounts.map(({ id, name }) => ({ id, title: name }))]}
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
            label={t('Remove Saved Terms')}
            onPress={() =>
              commitTerms({ type: 'removeAccountTerms', name: account.name }, (change) =>
                removeAccountTerms(change, account.id),
              )
            }
          />
        )}
      </ScrollScreen>
      {hasUnsavedTerms && (
        <SavePanel
          hint={terms ? describeSaveEffect(t, account) : missingInputText}
          isDisabled={terms === null}
          onSave={saveTerms}
        />
      )}
    </>
  );
}

function describeSaveEffect(t: Translator, { name, terms }: AccountWithTerms): string {
  return terms ? t('Replaces the terms of {{name}}', { name }) : t('Shows this estimate in {{name}}', { name });
}

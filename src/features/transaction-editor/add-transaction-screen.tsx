import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { listNearbyPayeeIds } from '../../core/domain/payees/payee-locations';
import { findPayee } from '../../core/domain/payees/payee-queries';
import { createRuleRunner } from '../../core/domain/transactions/run-rules-on-draft';
import { findLastCategoryId } from '../../core/domain/transactions/suggest-categories';
import { CATEGORY_FROM_PAYEE_HISTORY, LAST_ACCOUNT_ID } from '../../core/domain/transactions/transaction-settings';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useNearbyPayees } from '../../hooks/domain/use-nearby-payees';
import { useServices } from '../../hooks/runtime/use-services';
import { useBudgetSetting, useSetting } from '../../hooks/runtime/use-setting';
import { useToday } from '../../hooks/runtime/use-today';
import { Banner } from '../../ui/feedback/banner';
import type { Confirmation } from '../../ui/controls/controls';
import { ICONS } from '../../ui/elements/icons';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { applyRulesToForm } from './apply-rules-to-form';
import { parseTransactionLink, type LinkParameters } from './parse-transaction-link';
import { PayeeSuggestions } from './payee-suggestions';
import { saveNewTransaction } from './save-transaction-form';
import { TransactionEditor } from './transaction-editor';
import {
  createTransactionForm,
  hasPayee,
  toPayeeChoice,
  type FormEntries,
  type TransactionForm,
} from './transaction-form';
import { useClosingCommand } from './use-closing-command';
import { useCurrentLocation } from './use-current-location';

const REPLACE_CONFIRMATION: Confirmation = {
  title: 'Replace what you entered?',
  message: 'A link wants to fill in a different transaction.',
  confirmLabel: 'Replace',
  isDestructive: true,
};

/** `parameters` is a new object for each link that arrives while the form is open. Accepting it starts a new form. */
export function AddTransactionScreen({ parameters = {} }: { parameters?: LinkParameters }): ReactElement {
  const [accepted, setAccepted] = useState({ parameters, formKey: 0 });
  // The quick action has no parameters, and only shows the open form.
  const isNewLink = parameters !== accepted.parameters && Object.values(parameters).some(Boolean);
  return (
    <NewTransactionForm
      key={accepted.formKey}
      parameters={accepted.parameters}
      newParameters={isNewLink ? parameters : null}
      onAcceptLink={() => setAccepted({ parameters, formKey: accepted.formKey + 1 })}
    />
  );
}

interface NewTransactionFormProps {
  parameters: LinkParameters;
  /** Those of a link that has arrived since the form opened. */
  newParameters: LinkParameters | null;
  onAcceptLink: () => void;
}

function NewTransactionForm({ parameters, newParameters, onAcceptLink }: NewTransactionFormProps): ReactElement {
  const { confirmAction } = useServices().controls;
  const today = useToday();
  const [link] = useState(useBudgetQuery(parseTransactionLink, parameters));
  const [entries, setEntries] = useState(link.entries);
  const [lastAccountId, setLastAccountId] = useBudgetSetting(LAST_ACCOUNT_ID);
  const form = useCompletedForm(entries, lastAccountId);
  const runClosingCommand = useClosingCommand(entries !== link.entries);
  const isTransfer = Boolean(useBudgetQuery(findPayee, form.payee.payeeId)?.transferAccountId);

  const nearbyPayees = useNearbyPayees();
  const coordinates = useCurrentLocation(nearbyPayees.status === 'on');
  const isLocationKnown = useBudgetQuery(listNearbyPayeeIds, coordinates).includes(form.payee.payeeId ?? '');
  // An earlier purchase, or one that a notification or link describes, may be entered far from the shop.
  const isAtPayee = hasPayee(form.payee) && !isTransfer && form.date === today && link.entries.payee === undefined;
  const canSaveLocation = coordinates !== null && isAtPayee && !isLocationKnown;
  const [shouldSaveLocation, setShouldSaveLocation] = useState(true);

  const handleNewLink = useEffectEvent(async () => {
    if (entries === link.entries || (await confirmAction(REPLACE_CONFIRMATION))) {
      onAcceptLink();
    }
  });
  useEffect(() => {
    if (newParameters !== null) {
      void handleNewLink();
    }
  }, [newParameters]);

  function saveTransaction(savedForm: TransactionForm): void {
    const payeeLocation = canSaveLocation && shouldSaveLocation ? coordinates : null;
    const isSaved = runClosingCommand(isTransfer ? 'Added transfer' : 'Added transaction', [savedForm.date], (change) =>
      saveNewTransaction(change, savedForm, payeeLocation),
    );
    if (isSaved) {
      setLastAccountId(savedForm.accountId);
    }
  }

  const header = (
    <>
      {link.rejectedFieldNames.length > 0 && (
        <Section>
          <Banner
            tone="warning"
            icon={ICONS.warning}
            message={`Couldn’t use these from the link: ${link.rejectedFieldNames.join(', ')}.`}
          />
        </Section>
      )}
      {(form.lines.length === 0 || !hasPayee(form.payee)) && (
        <PayeeSuggestions
          coordinates={coordinates}
          selectedId={form.payee.payeeId}
          onSelect={(payeeId) => setEntries((current) => ({ ...current, payee: toPayeeChoice(payeeId) }))}
          onRequestLocation={
            nearbyPayees.status === 'needsPermission' ? () => nearbyPayees.setIsEnabled(true) : undefined
          }
        />
      )}
    </>
  );
  return (
    <TransactionEditor
      form={form}
      header={header}
      extraRow={
        canSaveLocation && (
          <SwitchRow title="Remember This Location" value={shouldSaveLocation} onValueChange={setShouldSaveLocation} />
        )
      }
      onChange={setEntries}
      onSave={saveTransaction}
    />
  );
}

/** The user's entries come first, then the rules, then the payee's history and the defaults. */
function useCompletedForm(entries: FormEntries, lastAccountId: string | null): TransactionForm {
  const today = useToday();
  const [usesPayeeHistory] = useSetting(CATEGORY_FROM_PAYEE_HISTORY);
  const accounts = useBudgetQuery(listAccounts).filter((account) => !account.isClosed);
  const defaultAccount =
    accounts.find(({ id }) => id === lastAccountId) ?? accounts.find(({ isOffBudget }) => !isOffBudget) ?? accounts[0];
  const [defaults, setDefaults] = useState(() => createTransactionForm(defaultAccount?.id ?? '', today));
  // A form can stay open overnight. Its default date is the day on which the amount is entered.
  if (entries.amount === undefined && defaults.date !== today) {
    setDefaults({ ...defaults, date: today });
  }
  const form = applyRulesToForm(defaults, entries, useBudgetQuery(createRuleRunner, today));
  const lastCategoryId = useBudgetQuery(findLastCategoryId, usesPayeeHistory ? form.payee.payeeId : null);
  return entries.categoryId === undefined && form.categoryId === null ? { ...form, categoryId: lastCategoryId } : form;
}

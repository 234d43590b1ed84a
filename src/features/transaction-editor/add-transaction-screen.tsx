import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { measureCategoryImpact } from '../../core/domain/budget/measure-category-impact';
import { rollOverOwedAmounts } from '../../core/domain/debts/debt-commands';
import type { Coordinates } from '../../core/domain/payees/location-provider';
import { listNearbyPayeeIds } from '../../core/domain/payees/payee-locations';
import { findPayee } from '../../core/domain/payees/payee-queries';
import { createRuleRunner } from '../../core/domain/transactions/run-rules-on-draft';
import { saveNewTransaction } from '../../core/domain/transactions/save-transaction';
import { findLastCategoryId } from '../../core/domain/transactions/suggest-categories';
import { CATEGORY_FROM_PAYEE_HISTORY, LAST_ACCOUNT_ID } from '../../core/domain/transactions/transaction-settings';
import { getMonth } from '../../core/foundation/dates/month';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useNearbyPayees } from '../../hooks/domain/use-nearby-payees';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { useForm } from '../../hooks/input/use-form';
import { useServices } from '../../hooks/runtime/use-services';
import { useBudgetSetting, useSetting } from '../../hooks/runtime/use-setting';
import { useToday } from '../../hooks/runtime/use-today';
import type { Confirmation } from '../../ui/controls/controls';
import { ICONS } from '../../ui/elements/icons';
import { Banner } from '../../ui/feedback/banner';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useTranslator } from '../../ui/use-translator';
import { isOutflowResult } from './amount-field';
import { applyRulesToForm } from './apply-rules-to-form';
import { useImpactToast } from './impact-toast';
import { parseTransactionLink, type LinkParameters } from './parse-transaction-link';
import { PayeeSuggestions } from './payee-suggestions';
import { TransactionEditor } from './transaction-editor';
import {
  createTransactionForm,
  hasPayee,
  toPayeeChoice,
  toTransactionDraft,
  type FormEdits,
  type TransactionForm,
} from './transaction-form';
import { useIncomeDirection } from './use-income-direction';

/** Shows the form for a new transaction. `parameters` is a new object for each link that arrives while it is open. */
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
  /** The parameters of a link that has arrived since the form opened. */
  newParameters: LinkParameters | null;
  onAcceptLink: () => void;
}

function NewTransactionForm({ parameters, newParameters, onAcceptLink }: NewTransactionFormProps): ReactElement {
  const t = useTranslator();
  const confirmAction = useConfirmAction();
  const today = useToday();
  const [link] = useState(useBudgetQuery(parseTransactionLink, t, parameters));
  const [edits, setEdits] = useState(link.edits);
  const [lastAccountId, setLastAccountId] = useBudgetSetting(LAST_ACCOUNT_ID);
  const form = useCompletedForm(edits, lastAccountId);
  useIncomeDirection(form, edits, setEdits);
  const { runCommand } = useBudgetCommands();
  const { submitForm } = useForm(edits !== link.edits);
  const showImpactToast = useImpactToast();
  const isTransfer = Boolean(useBudgetQuery(findPayee, form.payee.payeeId)?.transferAccountId);

  const nearbyPayees = useNearbyPayees();
  const coordinates = useCurrentLocation(nearbyPayees.status === 'on');
  const isLocationKnown = useBudgetQuery(listNearbyPayeeIds, coordinates).includes(form.payee.payeeId ?? '');
  // An earlier purchase, or one that a notification or link describes, may be entered far from the shop.
  const isAtPayee = hasPayee(form.payee) && !isTransfer && form.date === today && link.edits.payee === undefined;
  const canSaveLocation = coordinates !== null && isAtPayee && !isLocationKnown;
  const [shouldSaveLocation, setShouldSaveLocation] = useState(true);

  const handleNewLink = useEffectEvent(async () => {
    const confirmation: Confirmation = {
      title: t('Replace what you entered?'),
      message: t('A link wants to fill in a different transaction.'),
      confirmLabel: t('Replace'),
      isDestructive: true,
    };
    if (edits === link.edits || (await confirmAction(confirmation))) {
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
    const description: ChangeDescription = { type: isTransfer ? 'addTransfer' : 'addTransaction' };
    const draft = toTransactionDraft(savedForm);
    const months = [getMonth(draft.date)];
    const committedChange = submitForm(() =>
      runCommand(
        description,
        (change) =>
          measureCategoryImpact(change, months, () => {
            saveNewTransaction(change, draft, payeeLocation);
            rollOverOwedAmounts(change, draft);
          }),
        (confirmedChange) => {
          submitForm(() => confirmedChange);
          showImpactToast(description, confirmedChange);
        },
      ),
    );
    showImpactToast(description, committedChange);
    if (committedChange !== null) {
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
            message={t('Couldn’t use these from the link: {{names}}.', { names: link.rejectedFieldNames.join(', ') })}
          />
        </Section>
      )}
      {(form.lines.length === 0 || !hasPayee(form.payee)) && (
        <PayeeSuggestions
          coordinates={coordinates}
          isInflow={!isOutflowResult(form.amount)}
          selectedId={form.payee.payeeId}
          onSelect={(payeeId) => setEdits((current) => ({ ...current, payee: toPayeeChoice(payeeId) }))}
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
          <SwitchRow
            title={t('Remember This Location')}
            value={shouldSaveLocation}
            onValueChange={setShouldSaveLocation}
          />
        )
      }
      onChange={setEdits}
      onSave={saveTransaction}
    />
  );
}

/** Returns the form in which `edits` override the rules, which override the payee's history and the defaults. */
function useCompletedForm(edits: FormEdits, lastAccountId: string | null): TransactionForm {
  const today = useToday();
  const [usesPayeeHistory] = useSetting(CATEGORY_FROM_PAYEE_HISTORY);
  const accounts = useBudgetQuery(listAccounts).filter((account) => !account.isClosed);
  const defaultAccount =
    accounts.find(({ id }) => id === lastAccountId) ?? accounts.find(({ isOffBudget }) => !isOffBudget) ?? accounts[0];
  const [defaults, setDefaults] = useState(() => createTransactionForm(defaultAccount?.id ?? '', today));
  // A form can stay open overnight. Its default date is the day on which the amount is entered.
  if (edits.amount === undefined && defaults.date !== today) {
    setDefaults({ ...defaults, date: today });
  }
  const runRules = useBudgetQuery(createRuleRunner, today);
  // React Compiler does not memoize this value, and a new one renders every field again.
  const form = useMemo(() => applyRulesToForm(defaults, edits, runRules), [defaults, edits, runRules]);
  const lastCategoryId = useBudgetQuery(
    findLastCategoryId,
    usesPayeeHistory ? form.payee.payeeId : null,
    !isOutflowResult(form.amount),
  );
  return edits.categoryId === undefined && form.categoryId === null ? { ...form, categoryId: lastCategoryId } : form;
}

/** Returns the device's position while `isEnabled`, or null while it is unknown. */
function useCurrentLocation(isEnabled: boolean): Coordinates | null {
  const { locationProvider, appLifecycle } = useServices();
  const { data, isSuccess, isFetching, refetch } = useQuery({
    queryKey: ['currentLocation'],
    queryFn: () => locationProvider.getCurrentLocation(),
    enabled: isEnabled,
  });
  // The device can be somewhere else when the app returns to the foreground.
  useEffect(
    () =>
      appLifecycle.subscribe((isForeground) => {
        if (isForeground && isEnabled) {
          void refetch();
        }
      }),
    [appLifecycle, isEnabled, refetch],
  );
  return isEnabled && isSuccess && !isFetching ? data : null;
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { listAccountKindOptions } from '../../components/accounts/list-account-kind-options';
import { AmountRow } from '../../components/amounts/amount-row';
import { BudgetNameField } from '../../components/forms/budget-name-field';
import { DestinationSection, useDefaultDestination } from '../../components/forms/destination-section';
import { EncryptionFields, useEncryption } from '../../components/forms/encryption-fields';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { listCurrencyOptions } from '../../components/pickers/list-currency-options';
import { isDebtKind } from '../../core/domain/accounts/account-kind';
import type { BudgetType } from '../../core/domain/budget/budget-type';
import { describeError, describeErrorCode } from '../../core/foundation/errors/describe-error';
import { validateName } from '../../core/foundation/errors/validate-name';
import { createNewBudget } from '../../core/runtime/lifecycle/create-budget';
import { recordError } from '../../core/runtime/logging/error-log';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';
import { DisplayPreferencesContext } from '../../hooks/data/use-display-preferences';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useUnmountSignal } from '../../hooks/data/use-unmount-signal';
import { useForm } from '../../hooks/input/use-form';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useServices } from '../../hooks/runtime/use-services';
import { useSetting } from '../../hooks/runtime/use-setting';
import { TextField } from '../../ui/controls/text-field';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { createInitialValues, getCurrencyPreferences, toNewBudget, type NewBudgetValues } from './new-budget-values';
import { StarterCategoryPicker } from './starter-category-picker';

export function NewBudgetForm({ onCreated }: { onCreated: () => void }): ReactElement {
  const t = useTranslator();
  const runtime = useRuntime();
  const { deviceInfo, haptics } = useServices();
  const [areBalancesHidden] = useSetting(HIDE_BALANCES);
  const defaultDestination = useDefaultDestination();
  const [initialValues] = useState(() => createInitialValues(t, deviceInfo.getCurrencyCode(), defaultDestination));
  const [values, setValues] = useState(initialValues);
  const [accountNameError, setAccountNameError] = useState<string | null>(null);
  const encryption = useEncryption();
  const createSignal = useUnmountSignal();
  const { mutate, reset, error, isPending } = useExclusiveMutation({
    mutationFn: () =>
      createNewBudget(runtime, {
        ...toNewBudget(t, values),
        keyPassword: encryption.keyPassword,
        signal: createSignal(),
      }),
    onSuccess() {
      haptics.playFeedback('success');
      onCreated();
    },
    onError: (cause) => recordError(runtime, 'New budget', cause),
  });
  useForm(values !== initialValues || encryption.newPassword.hasInput || isPending);
  const { name, destination, currencyCode, budgetType } = values;

  function updateValues(patch: Partial<NewBudgetValues>): void {
    setValues({ ...values, ...patch });
    setAccountNameError(null);
    if (error !== null) {
      reset();
    }
  }

  function submitValues(): void {
    const validation = validateName(values.accountName, []);
    setAccountNameError(validation.isOk ? null : describeErrorCode(t, validation.rejection));
    if ((destination === 'phone' || encryption.validateInput()) && validation.isOk) {
      mutate();
    }
  }

  // The form is longer than the screen, so the panel repeats the error of a field.
  const { passwordError, confirmationError } = encryption.newPassword;
  const keyError = destination === 'server' && encryption.isEnabled ? (passwordError ?? confirmationError) : null;
  const errorMessage = accountNameError ?? keyError ?? (error && describeError(t, error));

  return (
    <DisplayPreferencesContext value={getCurrencyPreferences(currencyCode, areBalancesHidden)}>
      <ScrollScreen>
        <BudgetNameField
          label={t('Budget name')}
          name={name}
          onChange={(text) => updateValues({ name: text })}
          submitError={error}
        />
        <Section
          footer={
            budgetType === 'envelope'
              ? t('An envelope budget divides the money that you have now. It suits most people.')
              : t('A tracking budget compares each month’s income and spending with a plan.')
          }
        >
          <ChoiceRow
            title={t('Currency')}
            options={listCurrencyOptions(t, initialValues.currencyCode, null)}
            selectedId={currencyCode}
            onSelect={(code) => updateValues({ currencyCode: code })}
          />
          <ChoiceRow<BudgetType>
            title={t('Budget Type')}
            options={[
              { id: 'envelope', title: t('Envelope') },
              { id: 'tracking', title: t('Tracking') },
            ]}
            selectedId={budgetType}
            onSelect={(id) => updateValues({ budgetType: id })}
          />
        </Section>
        <FirstAccountFields values={values} nameError={accountNameError} onChange={updateValues} />
        <DestinationSection destination={destination} onChange={(id) => updateValues({ destination: id })} />
        {destination === 'server' && <EncryptionFields encryption={encryption} onSubmit={submitValues} />}
        <StarterCategoryPicker
          selectedNames={values.categoryNames}
          onChange={(categoryNames) => updateValues({ categoryNames })}
        />
      </ScrollScreen>
      <SavePanel
        label={t('Create Budget')}
        errorMessage={errorMessage ?? undefined}
        isLoading={isPending}
        onSave={submitValues}
      />
    </DisplayPreferencesContext>
  );
}

interface FirstAccountFieldsProps {
  values: NewBudgetValues;
  nameError: string | null;
  onChange: (patch: Partial<NewBudgetValues>) => void;
}

function FirstAccountFields({ values, nameError, onChange }: FirstAccountFieldsProps): ReactElement {
  const t = useTranslator();
  return (
    <View style={{ gap: SPACING.sm }}>
      <TextField
        label={t('First account')}
        value={values.accountName}
        onChangeText={(accountName) => onChange({ accountName })}
        error={nameError}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Section footer={t('Enter today’s balance. You can add more accounts later.')}>
        <ChoiceRow
          title={t('Kind')}
          // A loan belongs off budget, where it would leave nothing to budget.
          options={listAccountKindOptions(t).filter(({ id }) => id !== 'loan')}
          selectedId={values.accountKind}
          onSelect={(accountKind) => onChange({ accountKind })}
        />
        <AmountRow
          title={isDebtKind(values.accountKind) ? t('Amount Owed') : t('Starting Balance')}
          amount={values.accountAmount}
          onChange={(accountAmount) => onChange({ accountAmount })}
          allowsNegative
        />
      </Section>
    </View>
  );
}

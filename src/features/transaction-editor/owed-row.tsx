import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountForm } from '../../components/amounts/amount-sheet';
import { AmountText } from '../../components/amounts/amount-text';
import { moveOptionsToTop, OptionList } from '../../components/pickers/option-picker';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { getOwedCategoryId } from '../../core/domain/categories/owed-category';
import { ensureDebtor, ensureOwedCategory } from '../../core/domain/debts/debt-commands';
import { listRecentDebtorIds } from '../../core/domain/debts/list-debts';
import { listOrdinaryPayees } from '../../core/domain/payees/payee-queries';
import { roundAmount, type Amount } from '../../core/foundation/money/amount';
import { createAmountInput } from '../../core/foundation/money/amount-input';
import { getMinorUnit } from '../../core/foundation/money/currencies';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useForm } from '../../hooks/input/use-form';
import { Button } from '../../ui/controls/button';
import { Sheet } from '../../ui/layout/sheet';
import { ListRow } from '../../ui/lists/list-row';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { addOwedLine, sumOwedAmount, sumOwnAmount, type OwedContext } from './owed-lines';
import type { FormEdits, TransactionForm } from './transaction-form';

/** `id` is null for a payee that does not exist yet. */
interface DebtorChoice {
  id: string | null;
  name: string;
}

interface OwedRowProps {
  form: TransactionForm;
  onChange: (edits: FormEdits) => void;
  /** Called when the row takes the focus from the amount. */
  onFocus: () => void;
}

/** Shows what others owe of a purchase, and adds a debtor while the user has a share left. */
export function OwedRow({ form, onChange, onFocus }: OwedRowProps): ReactElement {
  const t = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const context: OwedContext = {
    owedCategoryId: useBudgetQuery(getOwedCategoryId),
    payees: useBudgetQuery(getDisplayNames).payees,
    minorUnit: getMinorUnit(useDisplayPreferences().currencyCode),
  };
  const owedAmount = sumOwedAmount(form, context);
  const hasOwnAmount = sumOwnAmount(form, context) > 0;

  function openSheet(): void {
    onFocus();
    setIsSheetOpen(true);
  }

  return (
    <>
      <ListRow
        title={t('Owed to Me')}
        titleColor={hasOwnAmount ? undefined : 'textSecondary'}
        value={owedAmount !== 0 && <AmountText amount={owedAmount} color="textSecondary" showSymbol />}
        onPress={hasOwnAmount ? openSheet : undefined}
      />
      {isSheetOpen && (
        <OwedSheet form={form} context={context} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

interface OwedSheetProps extends Pick<OwedRowProps, 'form' | 'onChange'> {
  context: OwedContext;
  onClose: () => void;
}

/** Asks for the debtor, and then for the amount. */
function OwedSheet({ form, context, onChange, onClose }: OwedSheetProps): ReactElement {
  const t = useTranslator();
  const { runCommand } = useBudgetCommands();
  const { submitForm } = useForm(false, onClose);
  const [debtor, setDebtor] = useState<DebtorChoice | null>(null);

  function addDebtor({ id, name }: DebtorChoice, amount: Amount): void {
    const committedChange = submitForm(() =>
      runCommand({ type: 'setUpDebtor', name }, (change) => {
        ensureOwedCategory(change, t('Owed to Me'));
        return id ?? ensureDebtor(change, name);
      }),
    );
    if (committedChange !== null) {
      onChange(addOwedLine(form, committedChange.result, amount, context));
    }
  }

  return (
    <Sheet title={debtor === null ? t('Who Owes You?') : t('{{name}} Owes', { name: debtor.name })} onClose={onClose}>
      {debtor === null ? (
        <DebtorList onSelect={setDebtor} />
      ) : (
        <OwedAmountForm
          maxAmount={sumOwnAmount(form, context)}
          minorUnit={context.minorUnit}
          onSubmit={(amount) => addDebtor(debtor, amount)}
        />
      )}
    </Sheet>
  );
}

function DebtorList({ onSelect }: { onSelect: (debtor: DebtorChoice) => void }): ReactElement {
  const t = useTranslator();
  const payees = useBudgetQuery(listOrdinaryPayees);
  const recentIds = useBudgetQuery(listRecentDebtorIds);
  const options = payees.map(({ id, name }) => ({ id, title: name, section: t('Payees') }));
  return (
    <OptionList
      options={moveOptionsToTop(options, recentIds, t('Recent'))}
      shouldFocusSearch={recentIds.length === 0}
      onSelect={(id) => onSelect({ id, name: payees.find((payee) => payee.id === id)?.name ?? '' })}
      onCreate={(name) => onSelect({ id: null, name })}
    />
  );
}

interface OwedAmountFormProps {
  maxAmount: Amount;
  minorUnit: Amount;
  onSubmit: (amount: Amount) => void;
}

function OwedAmountForm({ maxAmount, minorUnit, onSubmit }: OwedAmountFormProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { formatAmount, isHidden } = useMoneyFormatter();
  const [input, setInput] = useState(createAmountInput);
  const halfAmount = roundAmount(maxAmount / 2, minorUnit);

  function validateAmount(amount: Amount): string | null {
    if (amount <= 0) {
      return t('Enter an amount above zero.');
    }
    return amount > maxAmount ? t('That’s more than your part of this purchase.') : null;
  }

  const renderPreset = (name: string, amount: Amount): ReactElement => (
    <Button
      variant="secondary"
      label={isHidden ? name : `${name} · ${formatAmount(amount)}`}
      onPress={() => onSubmit(amount)}
      style={styles.preset}
    />
  );
  return (
    <AmountForm
      input={input}
      submitLabel={t('Done')}
      validateAmount={validateAmount}
      onInputChange={setInput}
      onSubmit={onSubmit}
    >
      <View style={styles.presets}>
        {renderPreset(t('Half'), halfAmount)}
        {renderPreset(t('All', { context: 'amount' }), maxAmount)}
      </View>
    </AmountForm>
  );
}

const useStyles = createStyles(() => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  preset: { flexGrow: 1 },
}));

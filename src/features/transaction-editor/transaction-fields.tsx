import { useState, type ReactElement } from 'react';
import { AccountPicker } from '../../components/account-picker';
import { CategoryPicker } from '../../components/category-picker';
import { DateRow } from '../../components/date-row';
import { PayeePicker } from '../../components/payee-picker';
import { getDisplayNames } from '../../core/accounts/get-display-names';
import { getMonth } from '../../core/dates/month';
import { getCategorySide } from '../../core/transactions/category-side';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { TextInput } from '../../ui/text-input';
import { SPACING } from '../../ui/theme';
import type { TransactionForm } from './transaction-form';

type PickerName = 'payee' | 'category' | 'account';

interface TransactionFieldsProps {
  form: TransactionForm;
  onChange: (fields: Partial<TransactionForm>) => void;
  /** Called when a field takes the focus from the amount. */
  onFocus: () => void;
}

export function TransactionFields({ form, onChange, onFocus }: TransactionFieldsProps): ReactElement {
  const names = useBudgetQuery(getDisplayNames);
  const hasCategory = useBudgetQuery(getCategorySide, form.accountId ?? '', form.payeeId) !== 'none';
  const [openPicker, setOpenPicker] = useState<PickerName | null>(null);
  const closePicker = (): void => setOpenPicker(null);

  function showPicker(pickerName: PickerName): void {
    onFocus();
    setOpenPicker(pickerName);
  }

  return (
    <>
      <Section>
        <ListRow
          title="Payee"
          value={form.newPayeeName ?? names.payees[form.payeeId ?? '']?.name}
          onPress={() => showPicker('payee')}
        />
        {hasCategory && (
          <ListRow
            title="Category"
            value={names.categories[form.categoryId ?? '']?.name}
            onPress={() => showPicker('category')}
          />
        )}
        <ListRow
          title="Account"
          value={names.accounts[form.accountId ?? '']?.name}
          onPress={() => showPicker('account')}
        />
        <DateRow title="Date" date={form.date} onChange={(date) => onChange({ date })} onPress={onFocus} />
        <TextInput
          label="Notes"
          placeholder="Notes"
          value={form.notes}
          onChangeText={(notes) => onChange({ notes })}
          onFocus={onFocus}
          style={{ paddingHorizontal: SPACING.lg }}
        />
      </Section>
      {openPicker === 'payee' && (
        <PayeePicker
          selectedId={form.payeeId}
          accountId={form.accountId}
          onSelect={(payeeId) => onChange({ payeeId, newPayeeName: null })}
          onCreate={(newPayeeName) => onChange({ payeeId: null, newPayeeName })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'category' && (
        <CategoryPicker
          month={getMonth(form.date)}
          selectedId={form.categoryId}
          noCategoryTitle="Uncategorized"
          onSelect={(categoryId) => onChange({ categoryId })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'account' && (
        <AccountPicker
          selectedId={form.accountId}
          onSelect={(accountId) => onChange({ accountId })}
          onClose={closePicker}
        />
      )}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { AccountPicker } from '../../components/pickers/account-picker';
import { CategoryPicker } from '../../components/pickers/category-picker';
import { PayeePicker } from '../../components/pickers/payee-picker';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { getTransactionLabels } from '../../core/domain/accounts/get-transaction-labels';
import { getCategorySide } from '../../core/domain/transactions/category-side';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import type { ScheduleForm } from './schedule-form';

interface TransactionSectionProps {
  form: ScheduleForm;
  onChange: (fields: Partial<ScheduleForm>) => void;
}

/** The payee, category and account of the transactions that a schedule posts. */
export function TransactionSection({ form, onChange }: TransactionSectionProps): ReactElement {
  const t = useTranslator();
  const { accountId, payeeId, newPayeeName, categoryId, isSplit } = form;
  const names = useBudgetQuery(getDisplayNames);
  const categorySide = useBudgetQuery(getCategorySide, accountId ?? '', payeeId);
  const [openPicker, setOpenPicker] = useState<'payee' | 'category' | 'account' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const amount = form.amount.direction === 'outflow' ? -1 : 1;
  const labels = getTransactionLabels(t, { accountId: accountId ?? '', payeeId, categoryId, amount }, names);

  return (
    <>
      <Section footer={isSplit ? t('To change the split, choose Edit as Rule in the schedule’s menu.') : undefined}>
        <ListRow
          title={t('Payee')}
          value={payeeId === null ? (newPayeeName ?? t('None')) : labels.payee}
          onPress={() => setOpenPicker('payee')}
        />
        {isSplit && <ListRow title={t('Category')} value={t('Split')} />}
        {!isSplit && (accountId === null || categorySide !== 'none') && (
          <ListRow
            title={t('Category')}
            value={names.categories[categoryId ?? '']?.name ?? t('None')}
            onPress={() => setOpenPicker('category')}
          />
        )}
        <ListRow
          title={t('Account')}
          value={accountId === null ? t('None') : labels.account}
          onPress={() => setOpenPicker('account')}
        />
      </Section>
      {openPicker === 'payee' && (
        <PayeePicker
          accountId={accountId}
          selectedId={payeeId ?? undefined}
          onSelect={(id) => onChange({ payeeId: id, newPayeeName: null })}
          onCreate={(name) => onChange({ payeeId: null, newPayeeName: name })}
          onClear={() => onChange({ payeeId: null, newPayeeName: null })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'category' && (
        <CategoryPicker
          selectedId={categoryId}
          noCategoryTitle={t('None')}
          onSelect={(id) => onChange({ categoryId: id })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'account' && (
        <AccountPicker selectedId={accountId} onSelect={(id) => onChange({ accountId: id })} onClose={closePicker} />
      )}
    </>
  );
}

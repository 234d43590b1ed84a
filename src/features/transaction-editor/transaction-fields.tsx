import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AmountTransition } from '../../components/amounts/amount-transition';
import { AccountPicker } from '../../components/pickers/account-picker';
import { CategoryPicker } from '../../components/pickers/category-picker';
import { DateRow } from '../../components/pickers/date-row';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { getMonth } from '../../core/foundation/dates/month';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { Chip } from '../../ui/controls/chip';
import { Text } from '../../ui/elements/text';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import { isOutflowResult } from './amount-field';
import { getFieldLabels } from './form-texts';
import { PayeeChoicePicker } from './payee-choice-picker';
import type { FormEdits, TransactionForm } from './transaction-form';
import type { BalancePreview } from './use-balance-previews';

type PickerName = 'payee' | 'category' | 'account';

interface TransactionFieldsProps {
  form: TransactionForm;
  hasCategory: boolean;
  balance: BalancePreview | undefined;
  /** Shown instead of the category while the form has lines. */
  splitRows: ReactNode;
  onChange: (edits: FormEdits) => void;
  onSplit: () => void;
  /** Called when a field takes the focus from the amount. */
  onFocus: () => void;
}

/** Shows the card with the payee, the category or split, the account and the date. */
export function TransactionFields({
  form,
  hasCategory,
  balance,
  splitRows,
  onChange,
  onSplit,
  onFocus,
}: TransactionFieldsProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const names = useBudgetQuery(getDisplayNames);
  const [openPicker, setOpenPicker] = useState<PickerName | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const labels = getFieldLabels(t, form, names);
  const transferAccountId = names.payees[form.payee.payeeId ?? '']?.transferAccountId ?? null;
  const isTransfer = transferAccountId !== null;
  const isInflow = !isOutflowResult(form.amount);
  const isSplit = form.lines.length > 0;

  function showPicker(pickerName: PickerName): void {
    onFocus();
    setOpenPicker(pickerName);
  }

  return (
    <>
      <Section>
        <ListRow title={t('Payee')} value={labels.payee} onPress={() => showPicker('payee')} />
        {isSplit && splitRows}
        {!isSplit && (hasCategory || !isTransfer) && (
          <View style={[styles.categoryRow, !isTransfer && styles.categoryRowWithSplit]}>
            <View style={styles.category}>
              <ListRow
                title={t('Category')}
                value={balance ? <CategoryWithBalance name={labels.category} balance={balance} /> : labels.category}
                accessory={isTransfer ? undefined : null}
                onPress={hasCategory ? () => showPicker('category') : undefined}
              />
            </View>
            {!isTransfer && <Chip label={t('Split', { context: 'verb' })} onPress={onSplit} />}
          </View>
        )}
        <ListRow title={t('Account')} value={labels.account} onPress={() => showPicker('account')} />
        <DateRow title={t('Date')} date={form.date} onChange={(date) => onChange({ date })} onPress={onFocus} />
      </Section>
      {openPicker === 'payee' && (
        <PayeeChoicePicker
          payee={form.payee}
          accountId={form.accountId}
          allowsTransfers={!isSplit}
          isInflow={isInflow}
          onSelect={(payee) => onChange({ payee })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'category' && (
        <CategoryPicker
          month={getMonth(form.date)}
          selectedId={form.categoryId}
          isInflow={isInflow}
          noCategoryTitle={t('Uncategorized')}
          onSelect={(categoryId) => onChange({ categoryId })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'account' && (
        <AccountPicker
          selectedId={form.accountId}
          excludedId={transferAccountId}
          onSelect={(accountId) => onChange({ accountId })}
          onClose={closePicker}
        />
      )}
    </>
  );
}

function CategoryWithBalance({ name, balance }: { name: string; balance: BalancePreview }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.categoryValue}>
      <Text color="textSecondary" numberOfLines={isLargeText ? undefined : 1}>
        {name}
      </Text>
      <AmountTransition {...balance} variant="caption" />
    </View>
  );
}

const useStyles = createStyles(() => ({
  categoryRow: { flexDirection: 'row', alignItems: 'center' },
  categoryRowWithSplit: { paddingEnd: SPACING.sm },
  category: { flex: 1 },
  categoryValue: { flex: 1, alignItems: 'flex-end' },
}));

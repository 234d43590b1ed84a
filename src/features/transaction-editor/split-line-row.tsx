import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountDisplay } from '../../components/amounts/amount-display';
import { AmountTransition } from '../../components/amounts/amount-transition';
import { NotesField } from '../../components/forms/notes-field';
import { CategoryPicker } from '../../components/pickers/category-picker';
import { MenuButton } from '../../components/pickers/menu-button';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { getCategorySide } from '../../core/domain/transactions/category-side';
import { getMonth } from '../../core/foundation/dates/month';
import { formatMoney } from '../../core/foundation/money/format-money';
import { getInputMoneyFormat } from '../../core/foundation/money/get-input-money-format';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import type { MenuAction } from '../../ui/controls/controls';
import { Touchable } from '../../ui/controls/touchable';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import { evaluateAmountField, getFieldAmount, isOutflowResult } from './amount-field';
import { getFieldLabels } from './form-texts';
import { PayeeChoicePicker } from './payee-choice-picker';
import { addRemainder, calculateRemainder } from './split-lines';
import type { SplitLineForm, TransactionForm } from './transaction-form';
import type { BalancePreview } from './use-balance-previews';

interface SplitLineRowProps {
  form: TransactionForm;
  line: SplitLineForm;
  balance: BalancePreview | undefined;
  /** Whether the keypad edits this line. */
  isActive: boolean;
  onChange: (fields: Partial<SplitLineForm>) => void;
  onRemove: () => void;
  onAmountPress: () => void;
  /** Called when a field takes the focus from the amount. */
  onFocus: () => void;
  /** Called with the row's offset in its card when it becomes active. */
  onReveal: (offsetY: number) => void;
}

export function SplitLineRow({
  form,
  line,
  balance,
  isActive,
  onChange,
  onRemove,
  onAmountPress,
  onFocus,
  onReveal,
}: SplitLineRowProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { moneyFormat } = useDisplayPreferences();
  const { describeAmount } = useMoneyFormatter();
  const { accountId } = form;
  const payee = line.payee ?? form.payee;
  const labels = getFieldLabels(t, { ...line, accountId, payee }, useBudgetQuery(getDisplayNames));
  const hasCategory = useBudgetQuery(getCategorySide, accountId, payee.payeeId) !== 'none';
  const [openPicker, setOpenPicker] = useState<'payee' | 'category' | null>(null);
  const [offsetY, setOffsetY] = useState<number | null>(null);
  const lineNumber = form.lines.indexOf(line) + 1;
  const categoryLabel = t('Line {{lineNumber}} category, {{category}}', { lineNumber, category: labels.category });
  const amount = getFieldAmount(line.amount);
  const inputFormat = getInputMoneyFormat(moneyFormat, line.amount.input, amount);
  const amountText = inputFormat.isHidden ? describeAmount(amount) : formatMoney(amount, inputFormat);
  const isInflow = !isOutflowResult(line.amount);
  const needsCategory = hasCategory && line.categoryId === null;

  useEffect(() => {
    if (isActive && offsetY !== null) {
      onReveal(offsetY);
    }
  }, [isActive, offsetY, onReveal]);

  function showPicker(pickerName: 'payee' | 'category'): void {
    onFocus();
    setOpenPicker(pickerName);
  }

  const detailActions: MenuAction[] = [
    { title: t('Choose Payee'), icon: { ios: 'person', material: 'person' }, onSelect: () => showPicker('payee') },
    ...(line.notes === null
      ? [{ title: t('Add Notes'), icon: ICONS.edit, onSelect: () => onChange({ notes: '' }) }]
      : []),
  ];
  const remainderAction: MenuAction = {
    title: t('Use Remainder Here'),
    icon: ICONS.add,
    onSelect: () => onChange({ amount: addRemainder(form, line) }),
  };
  const removeAction = { title: t('Remove Line'), icon: ICONS.delete, isDestructive: true, onSelect: onRemove };

  return (
    <View onLayout={({ nativeEvent }) => setOffsetY(nativeEvent.layout.y)}>
      <View style={styles.row}>
        <View style={isLargeText ? styles.stackedFields : styles.fields}>
          <Touchable
            aria-label={line.payee ? `${categoryLabel}, ${labels.payee}` : categoryLabel}
            aria-valuetext={
              balance &&
              t('from {{before}} to {{after}}', {
                before: describeAmount(balance.before),
                after: describeAmount(balance.after),
              })
            }
            onPress={() => showPicker(hasCategory ? 'category' : 'payee')}
            style={[styles.target, styles.category]}
          >
            <Text color={needsCategory ? 'accent' : 'text'} numberOfLines={1}>
              {needsCategory ? t('Choose Category') : labels.category}
            </Text>
            {line.payee && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {labels.payee}
              </Text>
            )}
            {balance && <AmountTransition {...balance} variant="caption" />}
          </Touchable>
          <Touchable
            aria-label={t('Line {{lineNumber}} amount, {{amount}}', { lineNumber, amount: amountText })}
            aria-selected={isActive}
            onPress={onAmountPress}
            style={styles.target}
          >
            <View style={[styles.amount, isActive && styles.activeAmount]}>
              <AmountDisplay
                input={line.amount.input}
                evaluation={evaluateAmountField(line.amount)}
                variant="headline"
                color={isInflow ? 'positive' : 'text'}
              />
            </View>
          </Touchable>
        </View>
        <MenuButton
          label={t('Line {{lineNumber}} actions', { lineNumber })}
          sections={[calculateRemainder(form) === 0 ? [] : [remainderAction], detailActions, [removeAction]]}
        />
      </View>
      {line.notes !== null && (
        <NotesField value={line.notes} onChangeText={(notes) => onChange({ notes })} onFocus={onFocus} />
      )}
      {openPicker === 'category' && (
        <CategoryPicker
          month={getMonth(form.date)}
          selectedId={line.categoryId}
          isInflow={isInflow}
          noCategoryTitle={t('Uncategorized')}
          onSelect={(categoryId) => onChange({ categoryId })}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'payee' && (
        <PayeeChoicePicker
          payee={payee}
          accountId={accountId}
          allowsTransfers
          isInflow={isInflow}
          onSelect={(linePayee) => onChange({ payee: linePayee })}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg },
  fields: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedFields: { flex: 1 },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
  category: { flexGrow: 1, flexShrink: 1 },
  amount: {
    minWidth: 96,
    maxWidth: 200,
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  activeAmount: { borderColor: colors.accent, backgroundColor: colors.accentFill },
}));

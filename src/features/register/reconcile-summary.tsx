import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountDisplay } from '../../components/amounts/amount-display';
import { AmountText } from '../../components/amounts/amount-text';
import { AmountWithLabel } from '../../components/amounts/amount-with-label';
import { AMOUNT_SCALE, type Amount } from '../../core/foundation/money/amount';
import { evaluateAmountInput, type AmountInput } from '../../core/foundation/money/amount-input';
import { DisplayPreferencesContext, useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { Touchable } from '../../ui/controls/touchable';
import { Separator } from '../../ui/elements/separator';
import { Text } from '../../ui/elements/text';
import { ListRow } from '../../ui/lists/list-row';
import { createStyles } from '../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useReadableWidth } from '../../ui/theme/use-readable-width';
import { useTranslator } from '../../ui/use-translator';

interface ReconcileSummaryProps {
  statementInput: AmountInput;
  isEditing: boolean;
  clearedBalance: Amount;
  /** Null while the statement balance is invalid. */
  difference: Amount | null;
  /** The balance of the last bank sync. Null for an account that is not linked. */
  bankBalance: Amount | null;
  onEdit: () => void;
  onSelectBalance: (balance: Amount) => void;
}

export function ReconcileSummary({
  statementInput,
  isEditing,
  clearedBalance,
  difference,
  bankBalance,
  onEdit,
  onSelectBalance,
}: ReconcileSummaryProps): ReactElement {
  const t = useTranslator();
  const readableWidth = useReadableWidth();
  const styles = useStyles();
  const preferences = useDisplayPreferences();
  // A difference of a few cents must not be rounded to 0 when the budget hides decimals.
  const isFractionHidden = preferences.moneyFormat.isFractionHidden && (difference ?? 0) % AMOUNT_SCALE === 0;
  const moneyFormat = { ...preferences.moneyFormat, isFractionHidden };
  return (
    <View style={readableWidth}>
      <View style={styles.card}>
        <Touchable onPress={onEdit} style={styles.statement}>
          <Text variant="caption" color="textSecondary">
            {t('Statement balance')}
          </Text>
          <AmountDisplay
            input={statementInput}
            evaluation={evaluateAmountInput(statementInput)}
            variant="display"
            color={isEditing ? 'accent' : 'text'}
          />
        </Touchable>
        <DisplayPreferencesContext value={{ ...preferences, moneyFormat }}>
          <View aria-live="polite" style={styles.amounts}>
            <AmountWithLabel label={t('Cleared')} amount={clearedBalance} variant="headline" style={styles.amount} />
            {difference !== null && (
              <AmountWithLabel
                label={t('Difference')}
                amount={difference}
                variant="headline"
                color="warning"
                style={styles.amount}
              />
            )}
          </View>
        </DisplayPreferencesContext>
        {bankBalance !== null && bankBalance - clearedBalance !== difference && (
          <>
            <Separator />
            <ListRow
              title={t('Use Last Bank Balance')}
              titleColor="accent"
              value={<AmountText amount={bankBalance} color="textSecondary" showSymbol />}
              accessory={null}
              onPress={() => onSelectBalance(bankBalance)}
            />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  statement: { alignItems: 'center', padding: SPACING.sm },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  amount: { flexGrow: 1, minWidth: '50%', alignItems: 'center' },
}));

import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { CategoryPicker } from '../../components/pickers/category-picker';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { getTransactionLabels } from '../../core/domain/accounts/get-transaction-labels';
import { getDebtorLabel } from '../../core/domain/debts/list-debts';
import { getOfferId, listRepaymentOffers, type RepaymentOffer } from '../../core/domain/debts/repayment-offers';
import { unescapeNotes } from '../../core/domain/tags/unescape-notes';
import { suggestCategories } from '../../core/domain/transactions/suggest-categories';
import type { Transaction } from '../../core/domain/transactions/transaction';
import { formatRelativeDate } from '../../core/foundation/dates/format-date';
import { getMonth } from '../../core/foundation/dates/month';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

interface ReviewCardProps {
  transaction: Transaction;
  onCategorize: (categoryId: string) => void;
  onAcceptOffer: (offer: RepaymentOffer) => void;
  onSkip: () => void;
}

export function ReviewCard({ transaction, onCategorize, onAcceptOffer, onSkip }: ReviewCardProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const router = useRouter();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const { maskText } = useMoneyFormatter();
  const labels = getTransactionLabels(t, transaction, useBudgetQuery(getDisplayNames));
  const suggestions = useBudgetQuery(suggestCategories, transaction, today);
  const offers = useBudgetQuery(listRepaymentOffers, today).filter(({ deposit }) => deposit.id === transaction.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { id, amount, date, notes, importedPayee, parentId } = transaction;
  const origin = [
    formatRelativeDate(t, date, today, dateFormat),
    labels.account,
    parentId !== null && t('Part of a split'),
  ];
  const detailTexts = [unescapeNotes(notes), importedPayee === labels.payee ? '' : (importedPayee ?? '')].map(maskText);

  return (
    <View style={styles.card}>
      <Section>
        <View accessible style={styles.summary}>
          <Text variant="title" numberOfLines={2} style={styles.centeredText}>
            {labels.payee}
          </Text>
          <AmountText
            amount={amount}
            variant="display"
            color={amount > 0 ? 'positive' : 'text'}
            showSymbol
            showPlusSign
          />
          <Text variant="secondary" color="textSecondary" style={styles.centeredText}>
            {origin.filter(Boolean).join(' · ')}
          </Text>
          {detailTexts.some(Boolean) && (
            <Text variant="secondary" color="textSecondary" numberOfLines={3} style={styles.centeredText}>
              {detailTexts.filter(Boolean).join(' · ')}
            </Text>
          )}
        </View>
        {suggestions.length > 0 && (
          <View style={styles.chips}>
            {suggestions.map((category) => (
              <Chip key={category.id} label={category.name} onPress={() => onCategorize(category.id)} />
            ))}
          </View>
        )}
        {offers.map((offer) => (
          <ListRow
            key={getOfferId(offer)}
            title={t('Repayment from {{name}}', { name: getDebtorLabel(t, offer) })}
            titleColor="accent"
            icon={ICONS.checkCircle}
            accessory={null}
            onPress={() => onAcceptOffer(offer)}
          />
        ))}
        <ListRow title={t('All Categories')} icon={ICONS.search} onPress={() => setIsPickerOpen(true)} />
        <ListRow
          title={t('Split, Transfer or Edit')}
          icon={ICONS.edit}
          onPress={() => router.navigate({ pathname: '/edit-transaction', params: { transactionId: id } })}
        />
      </Section>
      <Button variant="plain" label={t('Skip')} onPress={onSkip} />
      {isPickerOpen && (
        <CategoryPicker
          month={getMonth(date)}
          isInflow={amount > 0}
          onSelect={(categoryId) => categoryId !== null && onCategorize(categoryId)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: SPACING.sm },
  // The minimum height has room for a line of notes, so the chips stay in place from one transaction to the next.
  summary: { minHeight: 148, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.lg },
  centeredText: { textAlign: 'center' },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
}));

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AccountPicker } from '../../components/pickers/account-picker';
import { AmountText } from '../../components/amounts/amount-text';
import { CategoryPicker } from '../../components/pickers/category-picker';
import type { BalanceTransfer } from '../../core/domain/account-closing/close-account';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import type { Account } from '../../core/domain/accounts/list-accounts';
import { useBackButton } from '../../hooks/input/use-back-button';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { Button } from '../../ui/controls/button';
import { SavePanel } from '../../ui/layout/save-panel';
import { createStyles } from '../../ui/theme/create-styles';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

interface CloseAccountFormProps {
  account: Account;
  onConfirm: (transfer: BalanceTransfer) => void;
  onCancel: () => void;
}

/**
 * Asks where the balance of an account goes before it is closed. It replaces the editor instead of opening above it,
 * because iOS cannot dismiss a modal route while a sheet of that route closes.
 */
export function CloseAccountForm({ account, onConfirm, onCancel }: CloseAccountFormProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const names = useBudgetQuery(getDisplayNames);
  const [destinationId, setDestinationId] = useState('');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const [openPicker, setOpenPicker] = useState<'account' | 'category' | null>(null);
  const destination = names.accounts[destinationId];
  const category = names.categories[categoryId ?? ''];
  const needsCategory = destination !== undefined && destination.isOffBudget !== account.isOffBudget;
  const closePicker = (): void => setOpenPicker(null);
  useBackButton(onCancel);
  return (
    <>
      <ScrollScreen>
        <View style={styles.summary}>
          <AmountText amount={account.leafBalance} variant="display" showSymbol />
          <Text variant="secondary" color="textSecondary" style={styles.explanation}>
            {t('{{name}} still has a balance. Transfer it to another account to close this one.', {
              name: account.name,
            })}
          </Text>
        </View>
        <Section
          footer={needsCategory ? t('One of the accounts is off budget, so the transfer needs a category.') : undefined}
        >
          <ListRow
            title={t('Transfer To')}
            value={destination?.name ?? t('Choose')}
            onPress={() => setOpenPicker('account')}
          />
          {needsCategory && (
            <ListRow
              title={t('Category')}
              value={category?.name ?? t('Choose')}
              onPress={() => setOpenPicker('category')}
            />
          )}
        </Section>
        <Button variant="plain" label={t('Keep Account Open')} onPress={onCancel} />
      </ScrollScreen>
      <SavePanel
        label={t('Transfer and Close')}
        isDisabled={destination === undefined || (needsCategory && category === undefined)}
        onSave={() => onConfirm({ accountId: destinationId, categoryId: needsCategory ? categoryId : null })}
      />
      {openPicker === 'account' && (
        <AccountPicker
          title={t('Transfer To')}
          selectedId={destinationId}
          excludedId={account.id}
          onSelect={setDestinationId}
          onClose={closePicker}
        />
      )}
      {openPicker === 'category' && (
        <CategoryPicker selectedId={categoryId} onSelect={setCategoryId} onClose={closePicker} />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  explanation: { textAlign: 'center' },
}));

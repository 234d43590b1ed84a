import type { ReactElement } from 'react';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { listPayees } from '../../core/domain/payees/payee-queries';
import { listFavoritePayeeIds, listRecentPayeeIds } from '../../core/domain/payees/suggest-payees';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useTranslator } from '../../ui/use-translator';
import { moveOptionsToTop, OptionPicker, type PickerOption } from './option-picker';

interface PayeePickerProps {
  selectedId?: string | null;
  /** The transaction's account, which cannot be its own transfer destination. */
  accountId?: string | null;
  allowsTransfers?: boolean;
  /** The direction whose recent payees come first. */
  isInflow?: boolean;
  onSelect: (payeeId: string) => void;
  onCreate?: (name: string) => void;
  /** Adds a No Payee option. */
  onClear?: () => void;
  onClose: () => void;
}

/** Lists the recent and the favorite payees, the open accounts as transfer destinations, and then the other payees. */
export function PayeePicker({
  accountId,
  allowsTransfers = true,
  isInflow = false,
  onSelect,
  onClear,
  ...pickerProps
}: PayeePickerProps): ReactElement {
  const t = useTranslator();
  const payees = useBudgetQuery(listPayees);
  const recentIds = useBudgetQuery(listRecentPayeeIds, isInflow);
  const favoriteIds = useBudgetQuery(listFavoritePayeeIds);
  const transferOptions = useBudgetQuery(listAccounts)
    .filter((account) => allowsTransfers && !account.isClosed && account.id !== accountId)
    .sort((first, second) => Number(first.isOffBudget) - Number(second.isOffBudget))
    .flatMap((account) =>
      payees
        .filter(({ transferAccountId }) => transferAccountId === account.id)
        .map(({ id, name }) => ({ id, title: name, section: t('Transfer To/From') })),
    );
  const payeeOptions = payees
    .filter(({ transferAccountId }) => transferAccountId === null)
    .map(({ id, name }) => ({ id, title: name, section: t('Payees') }));
  const favoritesFirst = moveOptionsToTop([...transferOptions, ...payeeOptions], favoriteIds, t('Favorites'));
  const options: PickerOption<string | null>[] = [
    ...(onClear ? [{ id: null, title: t('No Payee') }] : []),
    ...moveOptionsToTop(favoritesFirst, recentIds, t('Recent')),
  ];
  return (
    <OptionPicker
      title={t('Payee')}
      options={options}
      onSelect={(payeeId) => (payeeId === null ? onClear?.() : onSelect(payeeId))}
      {...pickerProps}
    />
  );
}

import type { ReactElement } from 'react';
import { OptionPicker, type PickerOption } from '../../components/pickers/option-picker';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useTranslator } from '../../ui/use-translator';

interface LinkTargetPickerProps {
  selectedId?: string;
  /** The accounts that are linked to another account of the same source. */
  excludedIds: string[];
  /** Null asks for a new account. */
  onSelect: (accountId: string | null) => void;
  /** Adds a Don’t Import option. */
  onUnlink?: () => void;
  onClose: () => void;
}

const NEW_ACCOUNT_ID = 'newAccount';
const UNLINK_ID = 'unlink';

/** Chooses the budget account that a bank or wallet account imports into. */
export function LinkTargetPicker({
  excludedIds,
  onSelect,
  onUnlink,
  ...pickerProps
}: LinkTargetPickerProps): ReactElement {
  const t = useTranslator();
  const accounts = useBudgetQuery(listAccounts).filter(({ id, isClosed }) => !isClosed && !excludedIds.includes(id));
  const options: PickerOption<string>[] = [
    ...(onUnlink ? [{ id: UNLINK_ID, title: t('Don’t Import') }] : []),
    { id: NEW_ACCOUNT_ID, title: t('New Account') },
    ...accounts
      .sort((first, second) => Number(first.isOffBudget) - Number(second.isOffBudget))
      .map(({ id, name, isOffBudget }) => ({
        id,
        title: name,
        section: isOffBudget ? t('Off Budget') : t('On Budget'),
      })),
  ];
  function selectOption(id: string): void {
    if (id === UNLINK_ID) {
      onUnlink?.();
    } else {
      onSelect(id === NEW_ACCOUNT_ID ? null : id);
    }
  }
  return <OptionPicker title={t('Import Into')} options={options} onSelect={selectOption} {...pickerProps} />;
}

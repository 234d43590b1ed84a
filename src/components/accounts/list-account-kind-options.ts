import type { AccountKind } from '../../core/domain/accounts/account-kind';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { PickerOption } from '../pickers/option-picker';

export function listAccountKindOptions(t: Translator): PickerOption<AccountKind>[] {
  return [
    { id: 'checking', title: t('Checking') },
    { id: 'savings', title: t('Savings') },
    { id: 'credit', title: t('Credit Card') },
    { id: 'cash', title: t('Cash') },
    { id: 'loan', title: t('Loan') },
  ];
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import type { Account } from '../../core/domain/accounts/list-accounts';
import { ListRow } from '../../ui/lists/list-row';
import { useDetailLink } from '../../ui/navigation/use-detail-link';
import { useTranslator } from '../../ui/use-translator';
import { ACCOUNT_KIND_ICONS } from './account-kinds';

export function AccountRow({ account }: { account: Account }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const link = useDetailLink(`/accounts/${encodeURIComponent(account.id)}`);
  const params = { accountId: account.id };
  const openEditor = (): void => router.navigate({ pathname: '/edit-account', params });
  return (
    <ListRow
      title={account.name}
      titleColor={account.isClosed ? 'textSecondary' : undefined}
      icon={ACCOUNT_KIND_ICONS[account.kind]}
      value={<AmountText amount={account.balance} />}
      {...link}
      onLongPress={openEditor}
      accessibilityActions={[{ name: 'edit', label: t('Edit Account') }]}
      onAccessibilityAction={openEditor}
    />
  );
}

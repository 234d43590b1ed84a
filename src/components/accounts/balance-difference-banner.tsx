import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { Amount } from '../../core/foundation/money/amount';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Banner } from '../../ui/feedback/banner';
import { ICONS } from '../../ui/elements/icons';
import { useTranslator } from '../../ui/use-translator';

interface BalanceDifferenceBannerProps {
  accountId: string;
  accountName: string;
  /** The bank's balance minus the account's cleared balance. */
  difference: Amount;
}

export function BalanceDifferenceBanner({
  accountId,
  accountName: name,
  difference,
}: BalanceDifferenceBannerProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const amount = useMoneyFormatter().formatAmount(Math.abs(difference), { showSymbol: true });
  return (
    <Banner
      tone="warning"
      icon={ICONS.warning}
      message={
        difference > 0
          ? t('The bank’s balance of {{name}} is {{amount}} higher than yours.', { name, amount })
          : t('The bank’s balance of {{name}} is {{amount}} lower than yours.', { name, amount })
      }
      action={{
        label: t('Reconcile'),
        onPress: () => router.navigate({ pathname: '/reconcile', params: { accountId } }),
      }}
    />
  );
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { Amount } from '../../core/foundation/money/amount';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Banner } from '../../ui/feedback/banner';
import { ICONS } from '../../ui/elements/icons';

interface BalanceDifferenceBannerProps {
  accountId: string;
  accountName: string;
  /** The bank's balance minus the account's cleared balance. */
  difference: Amount;
}

export function BalanceDifferenceBanner({
  accountId,
  accountName,
  difference,
}: BalanceDifferenceBannerProps): ReactElement {
  const router = useRouter();
  const amountText = useMoneyFormatter().formatAmount(Math.abs(difference), { showSymbol: true });
  return (
    <Banner
      tone="warning"
      icon={ICONS.warning}
      message={
        difference > 0
          ? `The bank’s balance of ${accountName} is ${amountText} higher than yours.`
          : `The bank’s balance of ${accountName} is ${amountText} lower than yours.`
      }
      action={{ label: 'Reconcile', onPress: () => router.navigate({ pathname: '/reconcile', params: { accountId } }) }}
    />
  );
}

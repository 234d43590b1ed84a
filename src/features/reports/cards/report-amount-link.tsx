import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { AmountText } from '../../../components/amounts/amount-text';
import { getTransactionListHref } from '../../../components/transactions/get-transaction-list-href';
import type { LinkedAmount } from '../../../core/reports/report-amount';
import { Touchable, type TouchableProps } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/elements/icon';
import { ICONS } from '../../../ui/elements/icons';
import { ListRow } from '../../../ui/lists/list-row';
import { useTranslator } from '../../../ui/use-translator';

interface ReportAmountLinkProps extends Pick<TouchableProps, 'aria-label' | 'style' | 'children'> {
  reportAmount: LinkedAmount;
  /** The title of the list. */
  title: string;
}

/** Opens the transactions that add up to `reportAmount`. */
export function ReportAmountLink({ reportAmount, title, ...touchableProps }: ReportAmountLinkProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  return (
    <Touchable
      {...touchableProps}
      accessibilityHint={t('Shows the transactions')}
      onPress={() => router.navigate(getTransactionListHref(title, reportAmount.filter))}
    />
  );
}

interface ReportAmountRowProps {
  title: string;
  subtitle?: string;
  /** The title of the transaction list, unless it is `title`. */
  listTitle?: string;
  reportAmount: LinkedAmount;
}

export function ReportAmountRow({
  title,
  subtitle,
  listTitle = title,
  reportAmount,
}: ReportAmountRowProps): ReactElement {
  return (
    <ReportAmountLink reportAmount={reportAmount} title={listTitle}>
      <ListRow
        title={title}
        subtitle={subtitle}
        value={<AmountText amount={reportAmount.amount} />}
        accessory={<Icon source={ICONS.chevronForward} size={16} />}
      />
    </ReportAmountLink>
  );
}

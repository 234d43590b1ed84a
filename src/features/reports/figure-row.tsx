import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import type { ReportAmount } from '../../core/reports/figure';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ReportAmountLink } from './figure-link';

export function ReportAmountRow({
  title,
  subtitle,
  reportAmount,
}: {
  title: string;
  subtitle?: string;
  reportAmount: ReportAmount;
}): ReactElement {
  return (
    <ReportAmountLink reportAmount={reportAmount} title={title}>
      <ListRow
        title={title}
        subtitle={subtitle}
        value={<AmountText amount={reportAmount.amount} />}
        accessory={<Icon source={ICONS.chevronForward} size={16} />}
      />
    </ReportAmountLink>
  );
}

import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import type { Figure } from '../../core/reports/figure';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { FigureLink } from './figure-link';

export function FigureRow({
  title,
  subtitle,
  figure,
}: {
  title: string;
  subtitle?: string;
  figure: Figure;
}): ReactElement {
  return (
    <FigureLink figure={figure} title={title}>
      <ListRow
        title={title}
        subtitle={subtitle}
        value={<AmountText amount={figure.amount} />}
        accessory={<Icon source={ICONS.chevronForward} size={16} />}
      />
    </FigureLink>
  );
}

import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import type { Amount } from '../../core/foundation/money/amount';
import type { TemplateAssignment } from '../../core/planning/templates/allocate-funds';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { ListRow } from '../../ui/lists/list-row';
import { useTranslator } from '../../ui/use-translator';

interface AssignmentRowProps {
  assignment: TemplateAssignment;
  onPress: () => void;
}

export function AssignmentRow({ assignment, onPress }: AssignmentRowProps): ReactElement {
  const t = useTranslator();
  const { formatAmount, describeAmount, isHidden } = useMoneyFormatter();
  const { categoryName, amount, previousAmount, shortfall, goal } = assignment;

  function listDetails(format: (value: Amount) => string): string[] {
    return [
      amount === previousAmount && !isHidden ? t('No change') : t('Was {{amount}}', { amount: format(previousAmount) }),
      ...(shortfall > 0 && !isHidden ? [t('{{amount}} short', { amount: format(shortfall) })] : []),
      ...(goal.isLongTerm ? [t('Goal {{amount}}', { amount: format(goal.amount ?? 0) })] : []),
    ];
  }

  return (
    <ListRow
      title={categoryName}
      subtitle={listDetails(formatAmount).join(' · ')}
      value={<AmountText amount={amount} color={amount === previousAmount ? 'textSecondary' : 'text'} />}
      aria-label={[categoryName, describeAmount(amount), ...listDetails(describeAmount)].join(', ')}
      onPress={onPress}
    />
  );
}

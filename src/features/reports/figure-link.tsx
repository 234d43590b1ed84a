import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { ReportAmount } from '../../core/reports/figure';
import { Touchable, type TouchableProps } from '../../ui/controls/touchable';
import { useTranslator } from '../../ui/use-translator';

interface ReportAmountLinkProps extends Pick<TouchableProps, 'aria-label' | 'style' | 'children'> {
  reportAmount: ReportAmount;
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
      onPress={() => router.navigate({ pathname: '/transactions', params: { title, ...reportAmount.filter } })}
    />
  );
}

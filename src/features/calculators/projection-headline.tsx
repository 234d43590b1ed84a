import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { PROJECTION_STATUS_TITLES } from '../../components/accounts/projection-displays';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { formatMonthCount } from '../../core/foundation/dates/format-month-count';
import type { LazyText } from '../../core/foundation/i18n/translator';
import type { Projection } from '../../core/planning/calculators/calculate-projection';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

const STATUS_HELP_TEXTS: Record<keyof typeof PROJECTION_STATUS_TITLES, LazyText> = {
  nothingOwed: (t) => t('Enter the amount owed, or choose an account with a debt.'),
  neverPaidOff: (t) => t('The payment doesn’t exceed the monthly interest. Raise the payment.'),
  tooLong: (t) => t('Raise the payment to see a date.'),
  ended: (t) => t('Enter a new length to continue the estimate.'),
  outOfRange: (t) => t('Lower the rate or the length.'),
};

interface ProjectionHeadlineProps {
  /** Null while the terms are incomplete. */
  projection: Projection | null;
  missingInputText: string;
}

export function ProjectionHeadline(props: ProjectionHeadlineProps): ReactElement {
  return (
    <View accessible aria-live="polite" style={useStyles().headline}>
      <HeadlineContent {...props} />
    </View>
  );
}

function HeadlineContent({ projection, missingInputText }: ProjectionHeadlineProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  if (projection?.status !== 'scheduled') {
    return (
      <>
        <Text variant="title">
          {projection ? PROJECTION_STATUS_TITLES[projection.status](t) : t('No estimate yet')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {projection ? STATUS_HELP_TEXTS[projection.status](t) : missingInputText}
        </Text>
      </>
    );
  }
  const isLoan = 'payoffMonth' in projection;
  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {isLoan
          ? t('Paid off in {{duration}}', { duration: formatMonthCount(t, projection.monthCount) })
          : t('Balance by {{month}}', { month: formatMonth(t, projection.endMonth) })}
      </Text>
      {isLoan ? (
        <Text variant="display">{formatMonth(t, projection.payoffMonth)}</Text>
      ) : (
        <AmountText amount={projection.finalBalance} variant="display" showSymbol />
      )}
      <View style={styles.interest}>
        <Text variant="secondary" color="textSecondary">
          {t('Total interest')}
        </Text>
        <AmountText amount={projection.totalInterest} variant="secondary" showSymbol />
      </View>
    </>
  );
}

const useStyles = createStyles(() => ({
  // Every state has this height, so that the field below does not move while the user types.
  headline: { minHeight: 76, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  interest: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
}));

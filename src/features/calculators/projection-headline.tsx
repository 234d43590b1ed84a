import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { PROJECTION_STATUS_TITLES } from '../../components/accounts/projection-displays';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { formatMonthCount } from '../../core/foundation/dates/format-month-count';
import type { Projection } from '../../core/planning/calculators/calculate-projection';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';

const STATUS_MESSAGES: Record<keyof typeof PROJECTION_STATUS_TITLES, string> = {
  nothingOwed: 'Enter the amount owed, or choose an account with a debt.',
  neverPaidOff: 'The payment doesn’t exceed the monthly interest. Raise the payment.',
  tooLong: 'Raise the payment to see a date.',
  ended: 'Enter a new length to continue the estimate.',
  outOfRange: 'Lower the rate or the length.',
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
  const styles = useStyles();
  if (projection?.status !== 'scheduled') {
    return (
      <>
        <Text variant="title">{projection ? PROJECTION_STATUS_TITLES[projection.status] : 'No estimate yet'}</Text>
        <Text variant="secondary" color="textSecondary">
          {projection ? STATUS_MESSAGES[projection.status] : missingInputText}
        </Text>
      </>
    );
  }
  const isLoan = 'payoffMonth' in projection;
  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {isLoan
          ? `Paid off in ${formatMonthCount(projection.monthCount)}`
          : `Balance by ${formatMonth(projection.endMonth)}`}
      </Text>
      {isLoan ? (
        <Text variant="display">{formatMonth(projection.payoffMonth)}</Text>
      ) : (
        <AmountText amount={projection.finalBalance} variant="display" showSymbol />
      )}
      <View style={styles.interest}>
        <Text variant="secondary" color="textSecondary">
          Total interest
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

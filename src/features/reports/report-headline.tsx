import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import type { Amount } from '../../core/foundation/money/amount';
import { createStyles } from '../../ui/theme/create-styles';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';

export interface HeadlineFigures {
  amount: Amount;
  /** A difference that precedes `caption`. */
  change?: Amount;
  caption: string;
}

interface ReportHeadlineProps {
  title: string;
  /** Undefined until the report is calculated. */
  figures: HeadlineFigures | undefined;
  hasChevron?: boolean;
}

export function ReportHeadline({ title, figures, hasChevron }: ReportHeadlineProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.titleLine}>
        <Text variant="secondary" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {hasChevron && <Icon source={ICONS.chevronForward} size={16} />}
      </View>
      {figures && (
        <>
          <AmountText amount={figures.amount} variant="display" showSymbol />
          <View style={styles.captionLine}>
            {figures.change !== undefined && <AmountText amount={figures.change} variant="secondary" showPlusSign />}
            <Text variant="secondary" color="textSecondary">
              {figures.caption}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, fontWeight: '600' },
  captionLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
}));

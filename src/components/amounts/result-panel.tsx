import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Amount } from '../../core/foundation/money/amount';
import { Button, type ButtonProps } from '../../ui/controls/button';
import { Text } from '../../ui/elements/text';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { AmountTransition } from './amount-transition';

interface ResultPanelProps {
  /** The name of the amount, such as To Budget. */
  title: string;
  before: Amount;
  after: Amount;
  hint?: string;
  action: ButtonProps;
}

/** A docked button, under the amount that it will change. */
export function ResultPanel({ title, before, after, hint, action }: ResultPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomPanel>
      <View accessible aria-live="polite" style={styles.result}>
        <View style={styles.line}>
          <Text variant="headline">{title}</Text>
          <AmountTransition before={before} after={after} />
        </View>
        {hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      <Button {...action} />
    </BottomPanel>
  );
}

const useStyles = createStyles(() => ({
  result: { padding: SPACING.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));

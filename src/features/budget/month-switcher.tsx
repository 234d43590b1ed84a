import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MonthRange } from '../../core/budget/month-range';
import { formatMonth } from '../../core/dates/format-date';
import { addMonths, type Month } from '../../core/dates/month';
import { useServices } from '../../hooks/use-services';
import { createStyles } from '../../ui/create-styles';
import { IconButton } from '../../ui/icon-button';
import { ICONS } from '../../ui/icons';
import { Text } from '../../ui/text';

interface MonthSwitcherProps {
  month: Month;
  range: MonthRange;
  onChange: (month: Month) => void;
}

export function MonthSwitcher({ month, range, onChange }: MonthSwitcherProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();

  function moveMonth(monthCount: number): void {
    haptics.playFeedback('selection');
    onChange(addMonths(month, monthCount));
  }

  return (
    <View style={styles.switcher}>
      <IconButton
        label="Previous month"
        icon={ICONS.chevronBack}
        isDisabled={month <= range.firstMonth}
        onPress={() => moveMonth(-1)}
      />
      <Text role="heading" variant="headline" maxFontSizeMultiplier={1.3} style={styles.title}>
        {formatMonth(month)}
      </Text>
      <IconButton
        label="Next month"
        icon={ICONS.chevronForward}
        isDisabled={month >= range.lastMonth}
        onPress={() => moveMonth(1)}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  switcher: { flexDirection: 'row', alignItems: 'center' },
  title: { minWidth: 136, textAlign: 'center' },
}));

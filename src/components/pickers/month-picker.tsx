import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { isMonthInRange, type MonthRange } from '../../core/domain/budget/month-range';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { addMonths, getMonth, listMonths, type Month } from '../../core/foundation/dates/month';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { OverlaySheet } from '../../ui/layout/overlay-sheet';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

interface MonthPickerProps {
  selectedMonth: Month;
  range: MonthRange;
  onSelect: (month: Month) => void;
  onClose: () => void;
}

/** A grid of one year's months. It closes itself after a choice. */
export function MonthPicker({ selectedMonth, range, onSelect, onClose }: MonthPickerProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const currentMonth = getMonth(useToday());
  const [january, setJanuary] = useState(`${selectedMonth.slice(0, 4)}-01`);
  const december = addMonths(january, 11);

  function selectMonth(month: Month): void {
    onClose();
    onSelect(month);
  }

  return (
    <OverlaySheet title={t('Choose Month')} onClose={onClose}>
      <Section>
        <View style={styles.yearSwitcher}>
          <IconButton
            label={t('Previous year')}
            icon={ICONS.chevronBack}
            isRepeatable
            isDisabled={january <= range.firstMonth}
            onPress={() => setJanuary(addMonths(january, -12))}
          />
          <Text variant="headline" aria-live="polite">
            {january.slice(0, 4)}
          </Text>
          <IconButton
            label={t('Next year')}
            icon={ICONS.chevronForward}
            isRepeatable
            isDisabled={december >= range.lastMonth}
            onPress={() => setJanuary(addMonths(january, 12))}
          />
        </View>
        <View style={styles.grid}>
          {listMonths(january, december).map((month) => (
            <Touchable
              key={month}
              aria-label={formatMonth(t, month)}
              aria-selected={month === selectedMonth}
              disabled={!isMonthInRange(month, range)}
              onPress={() => selectMonth(month)}
              style={styles.cellTarget}
            >
              <View
                style={[
                  styles.cell,
                  month === currentMonth && styles.currentCell,
                  month === selectedMonth && styles.selectedCell,
                ]}
              >
                <Text color={month === selectedMonth ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.6}>
                  {formatMonth(t, month, 'shortMonth')}
                </Text>
              </View>
            </Touchable>
          ))}
        </View>
      </Section>
      <Button variant="secondary" label={t('This Month')} onPress={() => selectMonth(currentMonth)} />
    </OverlaySheet>
  );
}

const useStyles = createStyles((colors) => ({
  yearSwitcher: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  cellTarget: { width: '25%', padding: SPACING.xs },
  cell: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  currentCell: { backgroundColor: colors.accentFill },
  selectedCell: { backgroundColor: colors.accent },
}));

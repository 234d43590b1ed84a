import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CardResult } from '../../../core/reports/dashboards/card-calculator';
import { findTimeFrameChoices } from '../../../core/reports/dashboards/time-frame-presets';
import { formatPeriod } from '../../../core/reports/period';
import type { TimeFrame } from '../../../core/reports/time-frame';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { useToday } from '../../../hooks/runtime/use-today';
import { Text } from '../../../ui/elements/text';
import { ScrollScreen } from '../../../ui/layout/scroll-screen';
import { Sheet } from '../../../ui/layout/sheet';
import { MIN_TOUCH_SIZE } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { TitleMenu } from '../cards/title-menu';
import { TimeFrameSection } from '../cards/time-frame-section';

interface CardPeriodBarProps {
  result: CardResult;
  onChange: (timeFrame: TimeFrame) => void;
}

/** Shows the dates of a card's full view. They open a menu when the card has a time frame. */
export function CardPeriodBar({ result: { typeId, meta, data }, onChange }: CardPeriodBarProps): ReactElement | null {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const choices = useBudgetQuery(findTimeFrameChoices, t, useToday(), { typeId, meta });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (data.period === null) {
    return null;
  }
  const periodText = formatPeriod(t, data.period, dateFormat);
  return (
    <View style={{ minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' }}>
      {choices === null ? (
        <Text variant="headline">{periodText}</Text>
      ) : (
        <TitleMenu
          title={periodText}
          label={t('{{period}}, choose period', { period: periodText })}
          sections={[
            choices.presets.map(({ title, timeFrame, isSelected }) => ({
              title,
              isChecked: isSelected,
              onSelect: () => onChange(timeFrame),
            })),
            [{ title: t('Custom Dates…'), onSelect: () => setIsSheetOpen(true) }],
          ]}
        />
      )}
      {choices !== null && isSheetOpen && (
        <Sheet title={t('Custom Dates')} closeLabel={t('Done')} onClose={() => setIsSheetOpen(false)}>
          <ScrollScreen>
            <TimeFrameSection choices={choices} onChange={onChange} />
          </ScrollScreen>
        </Sheet>
      )}
    </View>
  );
}

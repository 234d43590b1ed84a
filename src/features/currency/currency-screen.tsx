import type { ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { getFirstWeekdayIndex } from '../../core/planning/calendar/calendar-weeks';
import { DATE_FORMATS, formatDate } from '../../core/foundation/dates/format-date';
import { isZeroDecimalCurrency } from '../../core/foundation/money/currencies';
import { formatMoney } from '../../core/foundation/money/format-money';
import { NUMBER_FORMATS } from '../../core/foundation/money/number-format';
import { setFormatPreferences, type FormatPreferences } from '../../core/domain/preferences/format-preferences';
import { useBudgetCommand } from '../../hooks/data/use-budget-command';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { CurrencySection } from './currency-section';
import { FormatPreview } from './format-preview';

const EXAMPLE_AMOUNT = 123_456_725;
const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export function CurrencyScreen(): ReactElement {
  const runCommand = useBudgetCommand();
  const today = useToday();
  const { currencyCode, moneyFormat, dateFormat } = useDisplayPreferences();
  const firstWeekdayIndex = useBudgetQuery(getFirstWeekdayIndex);
  const hasSymbol = moneyFormat.currencySymbol !== '';
  // The example is not budget data, so Hide Balances does not mask it.
  const exampleFormat = { ...moneyFormat, isHidden: false };

  function savePreferences(description: string, preferences: Partial<FormatPreferences>): void {
    runCommand(description, (change) => setFormatPreferences(change, preferences));
  }

  return (
    <ScrollScreen>
      <FormatPreview
        amountText={formatMoney(EXAMPLE_AMOUNT, exampleFormat, { showSymbol: true })}
        dateText={formatDate(today, dateFormat)}
      />
      <CurrencySection />
      <Section title="Amounts">
        <ChoiceRow
          title="Number Format"
          options={NUMBER_FORMATS.map((numberFormat) => ({
            id: numberFormat,
            title: formatMoney(EXAMPLE_AMOUNT, { ...exampleFormat, numberFormat }),
          }))}
          selectedId={moneyFormat.numberFormat}
          onSelect={(numberFormat) => savePreferences('Changed the number format', { numberFormat })}
        />
        {hasSymbol && (
          <ChoiceRow
            title="Symbol Position"
            options={[
              { id: 'before', title: 'Before' },
              { id: 'after', title: 'After' },
            ]}
            selectedId={moneyFormat.symbolPosition}
            onSelect={(symbolPosition) => savePreferences('Moved the currency symbol', { symbolPosition })}
          />
        )}
        {hasSymbol && (
          <SwitchRow
            title="Space Beside Symbol"
            value={moneyFormat.hasSymbolSpace}
            onValueChange={(hasSymbolSpace) => savePreferences('Changed the symbol spacing', { hasSymbolSpace })}
          />
        )}
        {!isZeroDecimalCurrency(currencyCode) && (
          <SwitchRow
            title="Hide Decimals"
            value={moneyFormat.isFractionHidden}
            onValueChange={(isFractionHidden) =>
              savePreferences(isFractionHidden ? 'Hid decimals' : 'Showed decimals', { isFractionHidden })
            }
          />
        )}
      </Section>
      <Section title="Dates" footer="These settings sync to everyone who uses this budget, also in Actual.">
        <ChoiceRow
          title="Date Format"
          options={DATE_FORMATS.map((id) => ({ id, title: id.toUpperCase(), value: formatDate(today, id) }))}
          selectedId={dateFormat}
          onSelect={(id) => savePreferences('Changed the date format', { dateFormat: id })}
        />
        <ChoiceRow
          title="First Day of Week"
          options={WEEKDAY_NAMES.map((title, id) => ({ id, title }))}
          selectedId={firstWeekdayIndex}
          onSelect={(id) => savePreferences('Changed the first day of the week', { firstWeekdayIndex: id })}
        />
      </Section>
    </ScrollScreen>
  );
}

import type { ReactElement } from 'react';
import { ChoiceRow } from '../../components/choice-row';
import { getFirstWeekdayIndex } from '../../core/calendar/calendar-weeks';
import { DATE_FORMATS, formatDate } from '../../core/dates/format-date';
import { isZeroDecimalCurrency } from '../../core/money/currencies';
import { formatMoney } from '../../core/money/format-money';
import { NUMBER_FORMATS } from '../../core/money/number-format';
import { setFormatPreferences, type FormatPreferences } from '../../core/preferences/format-preferences';
import { useBudgetCommand } from '../../hooks/use-budget-command';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { useDisplayPreferences } from '../../hooks/use-display-preferences';
import { useToday } from '../../hooks/use-today';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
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

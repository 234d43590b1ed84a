import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { setFormatPreferences, type FormatPreferences } from '../../core/domain/preferences/format-preferences';
import { DATE_FORMATS, formatDate } from '../../core/foundation/dates/format-date';
import { isZeroDecimalCurrency } from '../../core/foundation/money/currencies';
import { formatMoney } from '../../core/foundation/money/format-money';
import { NUMBER_FORMATS } from '../../core/foundation/money/number-format';
import { getFirstWeekdayIndex } from '../../core/domain/preferences/get-display-preferences';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useHasServer } from '../../hooks/runtime/use-has-server';
import { useToday } from '../../hooks/runtime/use-today';
import { Text } from '../../ui/elements/text';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { CurrencySection } from './currency-section';

const EXAMPLE_AMOUNT = 123_456_725;
const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6] as const;

export function CurrencyScreen(): ReactElement {
  const t = useTranslator();
  const hasServer = useHasServer();
  const { runCommand } = useBudgetCommands();
  const today = useToday();
  const { currencyCode, moneyFormat, dateFormat } = useDisplayPreferences();
  const firstWeekdayIndex = useBudgetQuery(getFirstWeekdayIndex);
  const hasSymbol = moneyFormat.currencySymbol !== '';
  // The example is not budget data, so Hide Balances does not mask it.
  const exampleFormat = { ...moneyFormat, isHidden: false };

  function savePreferences(description: ChangeDescription, preferences: Partial<FormatPreferences>): void {
    runCommand(description, (change) => setFormatPreferences(change, preferences));
  }

  return (
    <ScrollScreen>
      <FormatPreview
        amountText={formatMoney(EXAMPLE_AMOUNT, exampleFormat, { showSymbol: true })}
        dateText={formatDate(t, today, dateFormat)}
      />
      <CurrencySection />
      <Section title={t('Amounts')}>
        <ChoiceRow
          title={t('Number Format')}
          options={NUMBER_FORMATS.map((numberFormat) => ({
            id: numberFormat,
            title: formatMoney(EXAMPLE_AMOUNT, { ...exampleFormat, numberFormat }),
          }))}
          selectedId={moneyFormat.numberFormat}
          onSelect={(numberFormat) => savePreferences({ type: 'setNumberFormat' }, { numberFormat })}
        />
        {hasSymbol && (
          <ChoiceRow
            title={t('Symbol Position')}
            options={[
              { id: 'before', title: t('Before') },
              { id: 'after', title: t('After') },
            ]}
            selectedId={moneyFormat.symbolPosition}
            onSelect={(symbolPosition) => savePreferences({ type: 'setSymbolPosition' }, { symbolPosition })}
          />
        )}
        {hasSymbol && (
          <SwitchRow
            title={t('Space Beside Symbol')}
            value={moneyFormat.hasSymbolSpace}
            onValueChange={(hasSymbolSpace) => savePreferences({ type: 'setSymbolSpacing' }, { hasSymbolSpace })}
          />
        )}
        {!isZeroDecimalCurrency(currencyCode) && (
          <SwitchRow
            title={t('Hide Decimals')}
            value={moneyFormat.isFractionHidden}
            onValueChange={(isFractionHidden) =>
              savePreferences({ type: isFractionHidden ? 'hideDecimals' : 'showDecimals' }, { isFractionHidden })
            }
          />
        )}
      </Section>
      <Section
        title={t('Dates')}
        footer={hasServer ? t('These settings sync to everyone who uses this budget, also in Actual.') : undefined}
      >
        <ChoiceRow
          title={t('Date Format')}
          options={DATE_FORMATS.map((id) => ({ id, title: id.toUpperCase(), value: formatDate(t, today, id) }))}
          selectedId={dateFormat}
          onSelect={(id) => savePreferences({ type: 'setDateFormat' }, { dateFormat: id })}
        />
        <ChoiceRow
          title={t('First Day of Week')}
          options={WEEKDAY_INDEXES.map((id) => ({ id, title: t.dateLocale.localize.day(id) }))}
          selectedId={firstWeekdayIndex}
          onSelect={(id) => savePreferences({ type: 'setFirstWeekday' }, { firstWeekdayIndex: id })}
        />
      </Section>
    </ScrollScreen>
  );
}

function FormatPreview({ amountText, dateText }: { amountText: string; dateText: string }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.preview}>
      <Text variant="caption" color="textSecondary">
        {t('Example')}
      </Text>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.digits}>
        {amountText}
      </Text>
      <Text color="textSecondary" style={styles.digits}>
        {dateText}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  preview: { alignItems: 'center', gap: SPACING.xs },
  digits: { fontVariant: ['tabular-nums'] },
}));

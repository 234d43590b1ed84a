import { useState, type ReactElement } from 'react';
import { OptionPicker } from '../../components/pickers/option-picker';
import { setCurrency } from '../../core/domain/preferences/format-preferences';
import { findCurrency } from '../../core/foundation/money/currencies';
import { isServerAtLeast } from '../../core/foundation/text/is-server-at-least';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useServices } from '../../hooks/runtime/use-services';
import { ICONS } from '../../ui/elements/icons';
import { Banner } from '../../ui/feedback/banner';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { listCurrencyOptions } from '../../components/pickers/list-currency-options';
import { useServerVersion } from '../../hooks/runtime/use-server-version';

/** Before this version, the official app stored some amounts of these currencies without the factor of 100. */
const SCALE_FIX = { version: '26.12', currencyCodes: ['IRR', 'JPY', 'KRW'] };

export function CurrencySection(): ReactElement {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const { currencyCode } = useDisplayPreferences();
  const { deviceInfo } = useServices();
  const serverVersion = useServerVersion();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const needsScaleWarning =
    SCALE_FIX.currencyCodes.includes(currencyCode) &&
    serverVersion !== undefined &&
    !isServerAtLeast(serverVersion, SCALE_FIX.version);
  const footerSentences = [
    t('Choosing a currency also sets its usual format. Amounts are never converted.'),
    ...(currencyCode === 'VND' ? [t('Actual itself shows dong amounts without the ₫ symbol.')] : []),
  ];

  function selectCurrency(code: string): void {
    runUndoableCommand(
      code === '' ? { type: 'removeCurrency' } : { type: 'setCurrency', currencyCode: code },
      (change) => setCurrency(change, code),
    );
  }

  return (
    <>
      <Section footer={footerSentences.join(' ')}>
        <ListRow
          title={t('Currency')}
          subtitle={findCurrency(currencyCode)?.getName(t)}
          value={currencyCode || t('None')}
          onPress={() => setIsPickerOpen(true)}
        />
        {needsScaleWarning && (
          <Banner
            tone="warning"
            icon={ICONS.warning}
            message={t(
              'Update your server to Actual {{version}} or later. Older versions save some {{currencyCode}} amounts 100 times too small, so budgets, rules and schedules can look different here.',
              { version: SCALE_FIX.version, currencyCode },
            )}
          />
        )}
      </Section>
      {isPickerOpen && (
        <OptionPicker
          title={t('Currency')}
          options={listCurrencyOptions(t, currencyCode, deviceInfo.getCurrencyCode())}
          selectedId={currencyCode}
          onSelect={selectCurrency}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

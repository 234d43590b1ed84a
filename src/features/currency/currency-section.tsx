import { useState, type ReactElement } from 'react';
import { OptionPicker, type PickerOption } from '../../components/pickers/option-picker';
import { CURRENCIES, findCurrency } from '../../core/foundation/money/currencies';
import { setCurrency } from '../../core/domain/preferences/format-preferences';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { isServerAtLeast } from '../../core/foundation/text/is-server-at-least';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useServices } from '../../hooks/runtime/use-services';
import { useSetting } from '../../hooks/runtime/use-setting';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { Banner } from '../../ui/feedback/banner';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';

/** Before this version, the official app stored some amounts of these currencies without the factor of 100. */
const SCALE_FIX = { version: '26.12', currencyCodes: ['IRR', 'JPY', 'KRW'] };

export function CurrencySection(): ReactElement {
  const runCommand = useUndoableCommand();
  const { currencyCode } = useDisplayPreferences();
  const { deviceInfo } = useServices();
  const [serverProfile] = useSetting(SERVER_PROFILE);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const needsScaleWarning =
    SCALE_FIX.currencyCodes.includes(currencyCode) &&
    serverProfile?.serverVersion !== undefined &&
    !isServerAtLeast(serverProfile.serverVersion, SCALE_FIX.version);
  const dongNote = currencyCode === 'VND' ? ' Actual itself shows dong amounts without the ₫ symbol.' : '';

  function selectCurrency(code: string): void {
    runCommand(code === '' ? 'Removed the currency' : `Changed the currency to ${code}`, (change) =>
      setCurrency(change, code),
    );
  }

  return (
    <>
      <Section footer={`Choosing a currency also sets its usual format. Amounts are never converted.${dongNote}`}>
        <ListRow
          title="Currency"
          subtitle={findCurrency(currencyCode)?.name}
          value={currencyCode || 'None'}
          onPress={() => setIsPickerOpen(true)}
        />
        {needsScaleWarning && (
          <Banner
            tone="warning"
            icon={ICONS.warning}
            message={`Update your server to Actual ${SCALE_FIX.version} or later. Older versions save some ${currencyCode} amounts 100 times too small, so budgets, rules and schedules can look different here.`}
          />
        )}
      </Section>
      {isPickerOpen && (
        <OptionPicker
          title="Currency"
          options={listCurrencyOptions(currencyCode, deviceInfo.getCurrencyCode())}
          selectedId={currencyCode}
          onSelect={selectCurrency}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** The budget's and the device's currencies come first. The budget's may be one that only a newer Actual lists. */
function listCurrencyOptions(budgetCode: string, deviceCode: string | null): PickerOption<string>[] {
  const allCodes = ['', ...CURRENCIES.map(({ code }) => code)];
  const suggestedCodes = [budgetCode, ...allCodes.filter((code) => code === deviceCode)];
  return [...new Set([...suggestedCodes, ...allCodes])].map((code) => {
    const currency = findCurrency(code);
    return {
      id: code,
      title: currency === null ? code || 'None' : `${code} · ${currency.name}`,
      value: currency?.symbol,
      section: suggestedCodes.includes(code) ? 'Suggested' : 'Other Currencies',
    };
  });
}

import type { ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import type { Translator } from '../../core/foundation/i18n/translator';
import {
  getBankSyncIntervalMinutes,
  setBankSyncIntervalMinutes,
} from '../../core/imports/sources/bank/bank-sync-interval';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { ICONS } from '../../ui/elements/icons';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

/** Returns Actual's preset intervals. Each `id` is in minutes. */
function listPresetOptions(t: Translator): { id: number; title: string }[] {
  return [
    { id: 0, title: t('Never') },
    { id: 720, title: t('Every 12 hours') },
    { id: 1440, title: t('Every day') },
    { id: 10_080, title: t('Every week') },
  ];
}

export function AutomaticSyncSection(): ReactElement {
  const t = useTranslator();
  const { runCommand } = useBudgetCommands();
  const intervalMinutes = useBudgetQuery(getBankSyncIntervalMinutes);
  const presets = listPresetOptions(t);
  const options = presets.some(({ id }) => id === intervalMinutes)
    ? presets
    : [...presets, { id: intervalMinutes, title: describeCustomInterval(t, intervalMinutes) }];

  return (
    <Section footer={t('Applies to all your devices, and to Actual. Providers allow only a few syncs a day.')}>
      <ChoiceRow
        title={t('Automatic Sync')}
        icon={ICONS.sync}
        options={options}
        selectedId={intervalMinutes}
        onSelect={(minutes) =>
          runCommand({ type: 'setBankSyncInterval' }, (change) => setBankSyncIntervalMinutes(change, minutes))
        }
      />
    </Section>
  );
}

function describeCustomInterval(t: Translator, minutes: number): string {
  if (minutes % 1440 === 0) {
    return t('Every {{count}} days', { count: minutes / 1440, defaultValue_one: 'Every {{count}} day' });
  }
  return minutes % 60 === 0
    ? t('Every {{count}} hours', { count: minutes / 60, defaultValue_one: 'Every {{count}} hour' })
    : t('Every {{count}} minutes', { count: minutes, defaultValue_one: 'Every {{count}} minute' });
}

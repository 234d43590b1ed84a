import type { ReactElement } from 'react';
import { ChoiceRow } from '../../../components/pickers/choice-row';
import { listRuleOptions } from '../../../components/rules/list-rule-options';
import { getBudgetType } from '../../../core/domain/budget/budget-type';
import type { BalanceForecastMeta } from '../../../core/reports/advanced-cards/balance-forecast-card';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Section } from '../../../ui/lists/section';
import { SwitchRow } from '../../../ui/lists/switch-row';
import { useTranslator } from '../../../ui/use-translator';
import type { CardSettingsProps } from '../cards/card-view';
import { MultiChoiceRow } from '../cards/multi-choice-row';

const MONTH_COUNTS = [1, 3, 6, 12, 24];

/** The option without `monthsFromToday`: the months that were chosen in Actual, or else twelve from the current one. */
const CALENDAR_MONTHS_ID = 0;

export function BalanceForecastSettings({ meta, onChange }: CardSettingsProps<BalanceForecastMeta>): ReactElement {
  const t = useTranslator();
  const accountOptions = useBudgetQuery(listRuleOptions, t, 'account');
  const isTracking = useBudgetQuery(getBudgetType) === 'tracking';
  const isFromBudget = isTracking && meta.source === 'tracking-budget';
  const isComparison = (meta.series?.length ?? 0) > 0;
  const monthCounts = [...new Set([...MONTH_COUNTS, meta.monthsFromToday ?? 1])];
  return (
    <>
      {isTracking && (
        <Section footer={t('Adds each month’s budgeted income and expenses, instead of the schedules.')}>
          <SwitchRow
            title={t('Forecast from the Budget')}
            value={isFromBudget}
            onValueChange={(isOn) => onChange({ source: isOn ? 'tracking-budget' : 'schedules' })}
          />
        </Section>
      )}
      {!isFromBudget && (
        <>
          <Section
            footer={
              isComparison
                ? t('This card compares several lines. Edit their accounts and filters in Actual.')
                : undefined
            }
          >
            <ChoiceRow
              title={t('Period')}
              options={[
                { id: CALENDAR_MONTHS_ID, title: t('Calendar Months') },
                ...monthCounts.map((count) => ({
                  id: count,
                  title: t('Next {{count}} Months', { count, defaultValue_one: 'Next {{count}} Month' }),
                })),
              ]}
              selectedId={meta.monthsFromToday ?? CALENDAR_MONTHS_ID}
              onSelect={(id) => onChange({ monthsFromToday: id === CALENDAR_MONTHS_ID ? undefined : id })}
            />
            {!isComparison && (
              <MultiChoiceRow
                title={t('Accounts')}
                options={accountOptions}
                selectedIds={meta.accounts}
                onChange={(accounts) => onChange({ accounts })}
              />
            )}
          </Section>
          <ForecastIntervalControl meta={meta} onChange={onChange} />
        </>
      )}
    </>
  );
}

export function ForecastIntervalControl({ meta, onChange }: CardSettingsProps<BalanceForecastMeta>): ReactElement {
  const t = useTranslator();
  return (
    <SegmentedControl
      label={t('Interval')}
      options={[
        { id: 'Daily', title: t('Daily') },
        { id: 'Monthly', title: t('Monthly') },
      ]}
      selectedId={meta.granularity ?? 'Monthly'}
      onSelect={(granularity) => onChange({ granularity })}
    />
  );
}

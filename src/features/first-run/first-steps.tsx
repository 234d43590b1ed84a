import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { BackupDirectorySection } from '../../components/status/backup-directory-section';
import { getBudgetMonth } from '../../core/domain/budget/get-budget-month';
import { getMonth } from '../../core/foundation/dates/month';
import { usesServer } from '../../core/runtime/local-budgets/local-budgets';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useBackButton } from '../../hooks/input/use-back-button';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useShowBudget } from '../../hooks/runtime/use-show-budget';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import { ICONS } from '../../ui/elements/icons';
import { StatusSummary } from '../../ui/elements/status-summary';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { useTranslator } from '../../ui/use-translator';

/** Leads from a new, open budget to its first assignment. */
export function FirstSteps(): ReactElement {
  const t = useTranslator();
  const showBudget = useShowBudget();
  const { localBudget } = useBudgetSession();
  const { formatAmount } = useMoneyFormatter();
  const month = getMonth(useToday());
  const { envelope, groups } = useBudgetQuery(getBudgetMonth, month, month);
  const assignCategoryId = groups.find(({ isIncome }) => !isIncome)?.categories[0]?.id;
  const canAssign = assignCategoryId !== undefined && (envelope === null || envelope.toBudget > 0);
  useBackButton(() => showBudget());

  function describeNextStep(): string {
    if (assignCategoryId === undefined) {
      return t('Next, add the categories that you spend on.');
    }
    if (envelope === null) {
      return t('Next, plan how much to spend in each category this month.');
    }
    if (envelope.toBudget <= 0) {
      return t('Next, add your income or another account, so that there is money to budget.');
    }
    const amount = formatAmount(envelope.toBudget, { showSymbol: true });
    return t('You have {{amount}} to budget. Divide it among your categories until nothing is left.', { amount });
  }

  return (
    <>
      {/* The screens below were for a phone without this budget. */}
      <Stack.Screen options={{ headerBackVisible: false, gestureEnabled: false }} />
      <ScrollScreen>
        <StatusSummary
          tone="positive"
          icon={ICONS.check}
          title={t('“{{name}}” is ready', { name: localBudget.name })}
          message={describeNextStep()}
        />
        {!usesServer(localBudget) && <BackupDirectorySection />}
      </ScrollScreen>
      <BottomPanel>
        {canAssign ? (
          <Button label={t('Start Budgeting')} onPress={() => showBudget({ assignCategoryId })} />
        ) : (
          <Button label={t('Open Budget')} onPress={() => showBudget()} />
        )}
      </BottomPanel>
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { formatDate } from '../../core/foundation/dates/format-date';
import { formatList } from '../../core/foundation/i18n/format-list';
import { describeSkippedRow } from '../../core/imports/sources/statement/describe-skipped-row';
import type { StatementAnswers, StatementPlan } from '../../core/imports/sources/statement/plan-statement-import';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { ICONS } from '../../ui/elements/icons';
import { ListHeading } from '../../ui/elements/list-heading';
import { Text } from '../../ui/elements/text';
import { Banner } from '../../ui/feedback/banner';
import { ListRow } from '../../ui/lists/list-row';
import { Section, SectionRow } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { VirtualList } from '../../ui/lists/virtual-list';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { AssignmentRow } from './account-question';
import { listPlanRecords, listPreviewItems, type PreviewRow } from './list-preview-items';

export interface StatementPreviewProps {
  plan: StatementPlan;
  answers: StatementAnswers;
  onAnswer: (answers: StatementAnswers) => void;
  /** Undefined for a format that has nothing to map. */
  onOpenMapping: (() => void) | undefined;
}

export function StatementPreview(props: StatementPreviewProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <VirtualList
      data={listPreviewItems(t, props.plan)}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<PreviewHeader {...props} />}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <View style={styles.heading}>
            <ListHeading title={item.title} />
          </View>
        ) : (
          <SectionRow index={item.index} rowCount={item.rowCount}>
            <PreviewListRow row={item} showsAccount={props.plan.accountPlans.length > 1} />
          </SectionRow>
        )
      }
    />
  );
}

function PreviewHeader({ plan, answers, onAnswer, onOpenMapping }: StatementPreviewProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const accounts = useBudgetQuery(listAccounts);
  const { assignments, accountPlans, table } = plan;
  const { shouldRestoreDeleted = false } = answers;
  const earlierAccount = accounts.find(({ id }) =>
    accountPlans.some(({ earlierAccountId }) => earlierAccountId === id),
  );
  const { unreadSheetNames = [] } = table;
  return (
    <View style={styles.header}>
      <PreviewSummary plan={plan} />
      <Section>
        {assignments.map((assignment) => (
          <AssignmentRow
            key={assignment.fileAccount}
            assignment={assignment}
            assignments={assignments}
            onAnswer={(newAssignments) => onAnswer({ assignments: newAssignments })}
          />
        ))}
        {earlierAccount && (
          <Banner
            tone="warning"
            icon={ICONS.warning}
            message={t('Earlier files with this account number went into {{name}}.', { name: earlierAccount.name })}
          />
        )}
        {onOpenMapping && <ListRow title={t('Columns')} onPress={onOpenMapping} />}
        {unreadSheetNames.length > 0 && (
          <Banner
            tone="warning"
            icon={ICONS.warning}
            message={t('Only one sheet is imported, and not {{names}}.', {
              names: formatList(t, unreadSheetNames, 'or'),
            })}
          />
        )}
        {(shouldRestoreDeleted || listPlanRecords(plan, 'deleted').length > 0) && (
          <SwitchRow
            title={t('Reimport Deleted Transactions')}
            value={shouldRestoreDeleted}
            onValueChange={(value) => onAnswer({ shouldRestoreDeleted: value })}
          />
        )}
      </Section>
    </View>
  );
}

function PreviewSummary({ plan }: { plan: StatementPlan }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { dateFormat } = useDisplayPreferences();
  const counts = {
    matchedCount: listPlanRecords(plan, 'matched').length,
    newCount: listPlanRecords(plan, 'new').length,
    questionCount: listPlanRecords(plan, 'question').length,
  };
  const dates = plan.accountPlans
    .flatMap(({ download }) => [download.records[0]?.date ?? download.endDate, download.endDate])
    .sort()
    .map((date) => formatDate(t, date, dateFormat, 'shortMonthDayYear'));

  function getTitle(): string {
    if (plan.accountPlans.length === 0) {
      return t('Nothing to import');
    }
    return counts.questionCount === 0
      ? t('{{matchedCount}} matched, {{newCount}} new', counts)
      : t('{{matchedCount}} matched, {{newCount}} new, {{questionCount}} to review', counts);
  }

  return (
    <View style={styles.summary}>
      <Text role="heading" aria-live="polite" variant="title">
        {getTitle()}
      </Text>
      {dates.length > 0 && (
        <Text variant="secondary" color="textSecondary">
          {[...new Set([dates[0], dates.at(-1)])].join(' – ')}
        </Text>
      )}
    </View>
  );
}

function PreviewListRow({ row, showsAccount }: { row: PreviewRow; showsAccount: boolean }): ReactElement {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const { maskText } = useMoneyFormatter();
  const accounts = useBudgetQuery(listAccounts);
  switch (row.type) {
    case 'more':
      return (
        <ListRow
          title={t('{{count}} more rows', { count: row.count, defaultValue_one: '{{count}} more row' })}
          titleColor="textSecondary"
        />
      );
    case 'skipped':
      return (
        <ListRow
          title={maskText(row.skippedRow.row.cells.filter(Boolean).join(' · '))}
          subtitle={describeSkippedRow(t, row.skippedRow)}
        />
      );
    case 'record': {
      const { merchant, date, accountId, isSettled } = row.record;
      const amount = row.record.amount ?? 0;
      const details = [
        formatDate(t, date, dateFormat, 'shortMonthDayYear'),
        showsAccount && accounts.find(({ id }) => id === accountId)?.name,
        !isSettled && t('Pending charge'),
      ];
      const newAmountColor = amount > 0 ? 'positive' : 'text';
      return (
        <ListRow
          title={merchant === null ? t('No payee') : maskText(merchant)}
          subtitle={details.filter(Boolean).join(' · ')}
          value={<AmountText amount={amount} color={row.isNew ? newAmountColor : 'textSecondary'} showPlusSign />}
        />
      );
    }
  }
}

const useStyles = createStyles(() => ({
  header: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  summary: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));

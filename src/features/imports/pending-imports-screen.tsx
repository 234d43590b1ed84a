import { useRouter } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { AccountPicker } from '../../components/pickers/account-picker';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { formatRelativeDate } from '../../core/foundation/dates/format-date';
import { describeError } from '../../core/foundation/errors/describe-error';
import { saveCardMapping } from '../../core/imports/card-mappings';
import { isCaptured, type ImportRecord } from '../../core/imports/import-entry';
import { SHOULD_APPROVE_AUTOMATICALLY } from '../../core/imports/import-preferences';
import { listImportReviews } from '../../core/imports/import-reviews';
import { approveAllPendingImports } from '../../core/imports/pending-import-commands';
import { listImportQuestions, listPendingImports } from '../../core/imports/pending-import-queries';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useChooseStatement } from '../../hooks/domain/use-choose-statement';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useServices } from '../../hooks/runtime/use-services';
import { useBudgetSetting } from '../../hooks/runtime/use-setting';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { ICONS } from '../../ui/elements/icons';
import { ListHeading } from '../../ui/elements/list-heading';
import { Separator } from '../../ui/elements/separator';
import { EmptyState } from '../../ui/feedback/empty-state';
import { showToast } from '../../ui/feedback/show-toast';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { VirtualList } from '../../ui/lists/virtual-list';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { IMPORT_ICONS } from './describe-imports';
import { ImportQuestionCard } from './import-question-card';
import { ImportReviewCard } from './import-review-card';
import { PendingImportRow } from './pending-import-row';

const PAGE_SIZE = 50;
/** Further questions and reviews appear as these are answered. */
const MAX_CARD_COUNT = 10;
const CARDS_STYLE: ViewStyle = { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg };

export function PendingImportsScreen(): ReactElement {
  const t = useTranslator();
  const { syncScheduler } = useBudgetSession();
  const { runUndoableCommand } = useBudgetCommands();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [unmappedRecord, setUnmappedRecord] = useState<ImportRecord | null>(null);
  const items = useBudgetQuery(listPendingImports, today, limit);
  const questions = useBudgetQuery(listImportQuestions, MAX_CARD_COUNT);
  const reviews = useBudgetQuery(listImportReviews).slice(0, MAX_CARD_COUNT);
  const hasCards = questions.length + reviews.length > 0;
  const names = useBudgetQuery(getDisplayNames);

  // Another device may already have approved or discarded some of these.
  useEffect(() => syncScheduler.scheduleSync(0), [syncScheduler]);

  function mapCard({ source, card }: ImportRecord, accountId: string): void {
    if (isCaptured(source) && card !== undefined) {
      runUndoableCommand({ type: 'saveCardMapping' }, (change) => saveCardMapping(change, { source, card, accountId }));
    }
  }

  return (
    <>
      <VirtualList
        data={items}
        extraData={names}
        keyExtractor={({ record }) => record.id}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => setLimit(items.length + PAGE_SIZE)}
        ListHeaderComponent={
          !hasCards ? null : (
            <View style={CARDS_STYLE}>
              {questions.map((question) => (
                <ImportQuestionCard key={question.record.id} question={question} names={names} />
              ))}
              {reviews.map((review) => (
                <ImportReviewCard
                  key={[review.record.id, review.transaction?.id, review.duplicate?.id].join()}
                  review={review}
                />
              ))}
            </View>
          )
        }
        ListEmptyComponent={
          hasCards ? null : (
            <EmptyState
              title={t('Nothing to review')}
              message={t('New transactions from your bank, Wallet and messages wait here.')}
            />
          )
        }
        ListFooterComponent={
          <View style={CARDS_STYLE}>
            <ImportOptions />
          </View>
        }
        renderItem={({ item, index }) => (
          <>
            {item.record.date === items[index - 1]?.record.date ? (
              <Separator />
            ) : (
              <ListHeading title={formatRelativeDate(t, item.record.date, today, dateFormat, 'weekdayMonthDay')} />
            )}
            <PendingImportRow item={item} names={names} onMapCard={() => setUnmappedRecord(item.record)} />
          </>
        )}
      />
      {items.length > 0 && <ApproveAllPanel isDisabled={items.every(({ rejection }) => rejection !== null)} />}
      {unmappedRecord !== null && (
        <AccountPicker
          title={t('Map Card To')}
          onSelect={(accountId) => mapCard(unmappedRecord, accountId)}
          onClose={() => setUnmappedRecord(null)}
        />
      )}
    </>
  );
}

function ApproveAllPanel({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const t = useTranslator();
  const { budget } = useBudgetSession();
  const { haptics } = useServices();
  const { showUndoToast } = useBudgetCommands();
  const approval = useExclusiveMutation({
    mutationFn: () => approveAllPendingImports(budget),
    onSuccess({ result: approvedCount, historyEntryId }) {
      const message = t('Approved {{count}} imports', {
        count: approvedCount,
        defaultValue_one: 'Approved {{count}} import',
      });
      haptics.playFeedback('success');
      if (historyEntryId) {
        showUndoToast(message, historyEntryId);
      } else {
        showToast(message);
      }
    },
  });
  return (
    <BottomPanel>
      {approval.error && (
        <ErrorText message={t('Not all were approved. {{reason}}', { reason: describeError(t, approval.error) })} />
      )}
      <Button
        label={t('Approve All')}
        isDisabled={isDisabled}
        isLoading={approval.isPending}
        onPress={approval.mutate}
      />
    </BottomPanel>
  );
}

function ImportOptions(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const chooseStatement = useChooseStatement();
  const [shouldApprove, setShouldApprove] = useBudgetSetting(SHOULD_APPROVE_AUTOMATICALLY);
  return (
    <>
      <Section
        footer={t(
          'From the next sync, bank and Wallet transactions go straight to their accounts. Messages still wait here.',
        )}
      >
        <SwitchRow title={t('Approve Automatically')} value={shouldApprove} onValueChange={setShouldApprove} />
      </Section>
      <Section>
        <ListRow title={t('Import File')} icon={IMPORT_ICONS.statement} onPress={chooseStatement} />
        <ListRow title={t('Paste Bank Message')} icon={ICONS.paste} onPress={() => router.navigate('/paste-message')} />
        <ListRow title={t('Bank Sync')} icon={IMPORT_ICONS.bank} onPress={() => router.navigate('/bank-sync')} />
        <ListRow
          title={t('Card & Account Mapping')}
          icon={ICONS.creditCard}
          onPress={() => router.navigate('/card-mapping')}
        />
      </Section>
    </>
  );
}

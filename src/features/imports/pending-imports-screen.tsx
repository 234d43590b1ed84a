import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { AccountPicker } from '../../components/pickers/account-picker';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { formatRelativeDate, getMonthDayPattern } from '../../core/foundation/dates/format-date';
import { saveCardMapping } from '../../core/imports/card-mappings';
import { isCaptured, type ImportRecord } from '../../core/imports/import-entry';
import { listImportReviews } from '../../core/imports/import-reviews';
import { listImportQuestions, listPendingImports } from '../../core/imports/pending-import-queries';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListHeading } from '../../ui/elements/list-heading';
import { Separator } from '../../ui/elements/separator';
import { SPACING } from '../../ui/theme/theme';
import { VirtualList } from '../../ui/lists/virtual-list';
import { ApproveAllPanel } from './approve-all-panel';
import { ImportOptions } from './import-options';
import { ImportQuestionCard } from './import-question-card';
import { ImportReviewCard } from './import-review-card';
import { PendingImportRow } from './pending-import-row';

const PAGE_SIZE = 50;
/** Further questions and reviews appear as these are answered. */
const MAX_CARD_COUNT = 10;
const CARDS_STYLE: ViewStyle = { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg };

export function PendingImportsScreen(): ReactElement {
  const { syncScheduler } = useBudgetSession();
  const runCommand = useUndoableCommand();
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
      runCommand('Mapped a card', (change) => saveCardMapping(change, { source, card, accountId }));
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
              title="Nothing to review"
              message="New transactions from your bank, Wallet and messages wait here."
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
              <ListHeading
                title={formatRelativeDate(item.record.date, today, `EEEE, ${getMonthDayPattern(dateFormat, 'MMMM')}`)}
              />
            )}
            <PendingImportRow item={item} names={names} onMapCard={() => setUnmappedRecord(item.record)} />
          </>
        )}
      />
      {items.length > 0 && <ApproveAllPanel isDisabled={items.every(({ problem }) => problem !== null)} />}
      {unmappedRecord !== null && (
        <AccountPicker
          title="Map Card To"
          onSelect={(accountId) => mapCard(unmappedRecord, accountId)}
          onClose={() => setUnmappedRecord(null)}
        />
      )}
    </>
  );
}

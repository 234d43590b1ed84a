import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { foldText } from '../../core/foundation/text/fold-text';
import type { Rule } from '../../core/domain/rules/rule';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListHeading } from '../../ui/elements/list-heading';
import { SearchField } from '../../ui/controls/search-field';
import { Separator } from '../../ui/elements/separator';
import { VirtualList } from '../../ui/lists/virtual-list';
import { describeRule } from './describe-rule';
import { listRuleEntries } from './list-rule-entries';
import { scanRuleWarnings } from './scan-rule-warnings';
import { getSentenceText, type Sentence, type SentenceFormat } from './sentence';
import { SentenceRow } from './sentence-row';
import { useSentenceFormat } from './use-sentence-format';

export function RuleListScreen(): ReactElement {
  const router = useRouter();
  const format = useSentenceFormat();
  const entries = useBudgetQuery(listRuleEntries);
  const { data: warnings } = useBudgetScan(scanRuleWarnings);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  // Every rule is described when a search starts, rather than when the screen opens or for each key.
  const searchableTexts = useMemo(
    () =>
      isSearching
        ? entries.map(({ rule }) => getSearchableText({ rule, warning: warnings?.get(rule.id), format }))
        : [],
    [entries, warnings, format, isSearching],
  );
  const searchTerms = foldText(searchText).split(/\s+/);
  const matches = isSearching
    ? entries.filter((_, index) => searchTerms.every((term) => searchableTexts[index]?.includes(term)))
    : entries;

  if (entries.length === 0) {
    return (
      <EmptyState
        title="No rules yet"
        message="Rules tidy up payee names and choose categories as transactions come in."
        action={{ label: 'Create a Rule', onPress: () => router.navigate('/edit-rule') }}
      />
    );
  }
  return (
    <>
      <SearchField label="Search rules" value={searchText} onChangeText={setSearchText} />
      <VirtualList
        data={matches}
        keyExtractor={(entry) => entry.rule.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyState title={`No rule matches “${searchText.trim()}”`} />}
        renderItem={({ item, index }) => (
          <>
            {item.heading === matches[index - 1]?.heading ? <Separator /> : <ListHeading title={item.heading} />}
            <RuleRow rule={item.rule} warning={warnings?.get(item.rule.id)} format={format} />
          </>
        )}
      />
    </>
  );
}

interface RuleRowProps {
  rule: Rule;
  warning: string | undefined;
  format: SentenceFormat;
}

function RuleRow({ rule, warning, format }: RuleRowProps): ReactElement {
  const router = useRouter();
  return (
    <SentenceRow
      sentences={listSentences(rule, format)}
      variant="secondary"
      warning={warning}
      onPress={() => router.navigate({ pathname: '/edit-rule', params: { ruleId: rule.id } })}
    />
  );
}

function getSearchableText({ rule, warning, format }: RuleRowProps): string {
  return foldText([...listSentences(rule, format).map(getSentenceText), warning].join(' '));
}

function listSentences(rule: Rule, format: SentenceFormat): Sentence[] {
  return rule.isCorrupt ? [['Unreadable rule']] : describeRule(rule, format);
}

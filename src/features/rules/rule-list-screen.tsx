import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { foldText } from '../../core/encoding/fold-text';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { EmptyState } from '../../ui/empty-state';
import { ListHeading } from '../../ui/list-heading';
import { SearchField } from '../../ui/search-field';
import { Separator } from '../../ui/separator';
import { VirtualList } from '../../ui/virtual-list';
import { describeRule } from './describe-rule';
import { listRuleEntries, type RuleEntry } from './list-rule-entries';
import { getSentenceText, type Sentence, type SentenceFormat } from './sentence';
import { SentenceRow } from './sentence-row';
import { useSentenceFormat } from './use-sentence-format';

export function RuleListScreen(): ReactElement {
  const router = useRouter();
  const format = useSentenceFormat();
  const entries = useBudgetQuery(listRuleEntries);
  const [searchText, setSearchText] = useState('');
  const matches = useMatchingEntries(entries, format, searchText);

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
            <RuleRow entry={item} format={format} />
          </>
        )}
      />
    </>
  );
}

function RuleRow({ entry, format }: { entry: RuleEntry; format: SentenceFormat }): ReactElement {
  const router = useRouter();
  return (
    <SentenceRow
      sentences={describeEntry(entry, format)}
      variant="secondary"
      warning={entry.warning}
      onPress={() => router.navigate({ pathname: '/edit-rule', params: { ruleId: entry.rule.id } })}
    />
  );
}

/** Describes every rule when a search starts, rather than when the screen opens or for each key. */
function useMatchingEntries(entries: RuleEntry[], format: SentenceFormat, searchText: string): RuleEntry[] {
  const isSearching = searchText !== '';
  const searchableTexts = useMemo(
    () => (isSearching ? entries.map((entry) => getSearchableText(entry, format)) : []),
    [entries, format, isSearching],
  );
  const searchTerms = foldText(searchText).split(/\s+/);
  return isSearching
    ? entries.filter((_, index) => searchTerms.every((term) => searchableTexts[index]?.includes(term)))
    : entries;
}

function getSearchableText(entry: RuleEntry, format: SentenceFormat): string {
  return foldText([...describeEntry(entry, format).map(getSentenceText), entry.warning].join(' '));
}

function describeEntry({ rule }: RuleEntry, format: SentenceFormat): Sentence[] {
  return rule.isCorrupt ? [['Unreadable rule']] : describeRule(rule, format);
}

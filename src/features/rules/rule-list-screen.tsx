import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { foldText } from '../../core/encoding/fold-text';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { EmptyState } from '../../ui/empty-state';
import { ListHeading } from '../../ui/list-heading';
import { SearchField } from '../../ui/search-field';
import { Separator } from '../../ui/separator';
import { VirtualList } from '../../ui/virtual-list';
import { describeRule } from './describe-rule';
import { listRuleEntries, type RuleEntry } from './list-rule-entries';
import { getSentenceText, type Sentence } from './sentence';
import { SentenceRow } from './sentence-row';
import { useSentenceFormat } from './use-sentence-format';

function useDescribedEntries(): (RuleEntry & { sentences: Sentence[]; searchableText: string })[] {
  const format = useSentenceFormat();
  return useBudgetQuery(listRuleEntries).map((entry) => {
    const sentences = entry.rule.isCorrupt ? [['Unreadable rule']] : describeRule(entry.rule, format);
    return {
      ...entry,
      sentences,
      searchableText: foldText([...sentences.map(getSentenceText), entry.warning].join(' ')),
    };
  });
}

export function RuleListScreen(): ReactElement {
  const router = useRouter();
  const entries = useDescribedEntries();
  const [searchText, setSearchText] = useState('');
  const searchTerms = foldText(searchText).split(/\s+/);
  const matches = entries.filter((entry) => searchTerms.every((term) => entry.searchableText.includes(term)));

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
            <SentenceRow
              sentences={item.sentences}
              variant="secondary"
              warning={item.warning}
              onPress={() => router.navigate({ pathname: '/edit-rule', params: { ruleId: item.rule.id } })}
            />
          </>
        )}
      />
    </>
  );
}

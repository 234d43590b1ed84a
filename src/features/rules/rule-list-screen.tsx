import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import type { Rule } from '../../core/domain/rules/rule';
import type { Translator, LazyText } from '../../core/foundation/i18n/translator';
import { foldText } from '../../core/foundation/text/fold-text';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { SearchField } from '../../ui/controls/search-field';
import { ListHeading } from '../../ui/elements/list-heading';
import { Separator } from '../../ui/elements/separator';
import { EmptyState } from '../../ui/feedback/empty-state';
import { VirtualList } from '../../ui/lists/virtual-list';
import { useTranslator } from '../../ui/use-translator';
import { describeRule } from '../../components/rules/describe-rule';
import { listRuleEntries, type RuleListItem } from './list-rule-entries';
import { type RuleListWarning, WARNING_TEXTS } from '../../components/rules/rule-labels';
import { scanRuleWarnings } from './scan-rule-warnings';
import { getSentenceText, type Sentence, type SentenceFormat } from '../../components/rules/sentence';
import { SentenceRow } from './sentence-row';
import { useSentenceFormat } from '../../components/rules/use-sentence-format';

const SECTION_TITLES: Record<RuleListItem['section'], LazyText> = {
  pre: (t) => t('Pre · Runs First'),
  default: (t) => t('Default'),
  post: (t) => t('Post · Runs Last'),
  schedules: (t) => t('From Schedules'),
};

export function RuleListScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const format = useSentenceFormat();
  const items = useBudgetQuery(listRuleEntries);
  const { data: warnings } = useBudgetScan(scanRuleWarnings);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  // Every rule is described when a search starts, rather than when the screen opens or for each key.
  const searchableTexts = useMemo(
    () =>
      isSearching
        ? items.map(({ rule }) => getSearchableText(t, { rule, warning: warnings?.get(rule.id), format }))
        : [],
    [t, items, warnings, format, isSearching],
  );
  const searchTerms = foldText(searchText).split(/\s+/);
  const matches = isSearching
    ? items.filter((_, index) => searchTerms.every((term) => searchableTexts[index]?.includes(term)))
    : items;

  if (items.length === 0) {
    return (
      <EmptyState
        title={t('No rules yet')}
        message={t('Rules tidy up payee names and choose categories as transactions come in.')}
        action={{ label: t('Create a Rule'), onPress: () => router.navigate('/edit-rule') }}
      />
    );
  }
  return (
    <>
      <SearchField label={t('Search rules')} value={searchText} onChangeText={setSearchText} />
      <VirtualList
        data={matches}
        keyExtractor={(item) => item.rule.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyState title={t('No rule matches “{{text}}”', { text: searchText.trim() })} />}
        renderItem={({ item, index }) => (
          <>
            {item.section === matches[index - 1]?.section ? (
              <Separator />
            ) : (
              <ListHeading title={SECTION_TITLES[item.section](t)} />
            )}
            <RuleRow rule={item.rule} warning={warnings?.get(item.rule.id)} format={format} />
          </>
        )}
      />
    </>
  );
}

interface RuleRowProps {
  rule: Rule;
  warning: RuleListWarning | undefined;
  format: SentenceFormat;
}

function RuleRow({ rule, warning, format }: RuleRowProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  return (
    <SentenceRow
      sentences={listSentences(t, rule, format)}
      variant="secondary"
      warning={warning && WARNING_TEXTS[warning](t)}
      onPress={() => router.navigate({ pathname: '/edit-rule', params: { ruleId: rule.id } })}
    />
  );
}

function getSearchableText(t: Translator, { rule, warning, format }: RuleRowProps): string {
  return foldText(
    [...listSentences(t, rule, format).map(getSentenceText), warning && WARNING_TEXTS[warning](t)].join(' '),
  );
}

function listSentences(t: Translator, rule: Rule, format: SentenceFormat): Sentence[] {
  return rule.isCorrupt ? [[t('Unreadable rule')]] : describeRule(t, rule, format);
}

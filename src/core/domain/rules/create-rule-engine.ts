import type { Database } from '../../storage/database/database';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { compileRule } from './compile-rule';
import { toConditionInput } from './condition-input';
import { createRuleSelector, type SelectRules } from './create-rule-selector';
import { rankRules } from './rank-rules';
import type { Rule } from './rule';
import type { RuleLookups } from './rule-lookups';
import { listRules, listScheduleLinks } from './rule-queries';
import type { RuleTransaction } from './rule-transaction';

interface SelectorCache {
  entry?: { rules: readonly Rule[]; linksJson: string; selectRules: SelectRules };
}

const createSelectorCache = (): SelectorCache => ({});

/** Returns a function that runs the budget's valid rules, except `excludedRuleIds`, on one transaction. It writes nothing. */
export function createRuleEngine(
  database: Database,
  lookups: RuleLookups,
  today: CalendarDate,
  excludedRuleIds: ReadonlySet<string>,
): (transaction: RuleTransaction) => RuleTransaction {
  const selectRules = getRuleSelector(database);

  return (original) => {
    const context = { database, lookups, today, original };
    const originalInput = toConditionInput(original, lookups);
    let transaction = original;
    let input = originalInput;

    function runRulesFrom(firstRank: number): RuleTransaction {
      const { payee, imported_payee: importedPayee } = input;
      for (const rule of selectRules(original.scheduleId, input)) {
        const isMatch = rule.rank >= firstRank && rule.isMatch(input) && (rule.isCandidate?.(originalInput) ?? true);
        if (isMatch && !excludedRuleIds.has(rule.id)) {
          transaction = rule.runActions(transaction, context);
          input = toConditionInput(transaction, lookups, original.accountId);
          // The selection depends on these two fields, so the remaining rules are selected again.
          if (input.payee !== payee || input.imported_payee !== importedPayee) {
            return runRulesFrom(rule.rank + 1);
          }
        }
      }
      return transaction;
    }

    return runRulesFrom(0);
  };
}

/** Compiles the rules again only after a rule or a schedule has changed. */
function getRuleSelector(database: Database): SelectRules {
  const rules = listRules(database);
  const links = listScheduleLinks(database);
  const linksJson = JSON.stringify(links);
  const cache = database.getCache(createSelectorCache);
  if (cache.entry?.rules !== rules || cache.entry.linksJson !== linksJson) {
    const compiledRules = rankRules(rules).flatMap((rule, rank) => compileRule(rule, rank) ?? []);
    cache.entry = { rules, linksJson, selectRules: createRuleSelector(compiledRules, links) };
  }
  return cache.entry.selectRules;
}

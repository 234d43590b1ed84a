import type { Database } from '../database/database';
import type { CalendarDate } from '../dates/calendar-date';
import { compileRule } from './compile-rule';
import { toConditionInput } from './condition-input';
import { createRuleSelector } from './create-rule-selector';
import { rankRules } from './rank-rules';
import type { RuleLookups } from './rule-lookups';
import { listRules, listScheduleLinks } from './rule-queries';
import type { RuleTransaction } from './rule-transaction';

/** Compiles the budget's valid rules, and returns a function that runs them on one transaction. It writes nothing. */
export function createRuleEngine(
  database: Database,
  lookups: RuleLookups,
  today: CalendarDate,
): (transaction: RuleTransaction) => RuleTransaction {
  const compiledRules = rankRules(listRules(database)).flatMap((rule, rank) => compileRule(rule, rank) ?? []);
  const selectRules = createRuleSelector(compiledRules, listScheduleLinks(database));

  return (original) => {
    const context = { database, lookups, today, original };
    const originalInput = toConditionInput(original, lookups);
    let transaction = original;
    let input = originalInput;

    function runRulesFrom(firstRank: number): RuleTransaction {
      const { payee } = input;
      for (const rule of selectRules(original.scheduleId, payee)) {
        if (rule.rank >= firstRank && rule.isMatch(input) && (rule.isCandidate?.(originalInput) ?? true)) {
          transaction = rule.runActions(transaction, context);
          input = toConditionInput(transaction, lookups, original.accountId);
          // The selection depends on the payee, so the remaining rules are selected again.
          if (input.payee !== payee) {
            return runRulesFrom(rule.rank + 1);
          }
        }
      }
      return transaction;
    }
    return runRulesFrom(0);
  };
}

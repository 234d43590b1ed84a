import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChangeDetails, RuleVersions } from '../../core/domain/history/get-history-details';
import {
  describeHistoryDetails,
  describeHistoryValue,
  formatFieldChanges,
} from '../../core/domain/history/history-details';
import type { Rule } from '../../core/domain/rules/rule';
import { formatList } from '../../core/foundation/i18n/format-list';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { describeAction, describeCondition, describeRule } from '../rules/describe-rule';
import { getSentenceText, maskSentence, type Sentence } from '../rules/sentence';
import { useSentenceFormat } from '../rules/use-sentence-format';

interface ChangeTextProps {
  /** Such as "Added transaction". It is the title when `details` has no subject. */
  actionText: string;
  details: ChangeDetails;
  caption: string;
  isReverted?: boolean;
}

/** Describes one change: its subject, the old and new values, and `caption`. */
export function ChangeText({ actionText, details, caption, isReverted = false }: ChangeTextProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { formatAmount, describeAmount, maskText } = useMoneyFormatter();
  const { dateFormat } = useDisplayPreferences();

  function describeDetails(style: 'visible' | 'spoken'): { title: string; summary: string[]; lines: string[] } {
    const format = { dateFormat, maskText, formatAmount: style === 'spoken' ? describeAmount : formatAmount };
    const { summary, fieldChanges } = describeHistoryDetails(t, details, format);
    const subject = details.subject.map((value) => describeHistoryValue(t, value, format));
    return {
      title: subject.join(' ') || actionText,
      summary: subject.length === 0 ? summary : [actionText, ...summary.filter((text) => !subject.includes(text))],
      lines: formatFieldChanges(t, fieldChanges, style),
    };
  }

  const { title, summary, lines } = describeDetails('visible');
  const spoken = describeDetails('spoken');
  const color = isReverted ? 'textSecondary' : 'text';
  return (
    <View style={styles.texts}>
      <View accessible aria-label={[spoken.title, ...spoken.summary, ...spoken.lines].join(', ')} style={styles.texts}>
        <Text color={color} style={[styles.title, isReverted && styles.revertedText]}>
          {title}
        </Text>
        {summary.length > 0 && (
          <View style={styles.summary}>
            {summary.map((text, index) => (
              <Text key={index} variant="secondary" color="textSecondary" numberOfLines={1}>
                {index < summary.length - 1 ? `${text} ·` : text}
              </Text>
            ))}
          </View>
        )}
        {lines.map((line, index) => (
          <Text key={index} variant="secondary" color={color} numberOfLines={3}>
            {line}
          </Text>
        ))}
      </View>
      {details.ruleVersions && <RuleText {...details.ruleVersions} />}
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}

/** Shows the clauses in which `current` differs from `previous`, or all of it when `previous` is null. */
function RuleText({ previous, current }: RuleVersions): ReactElement {
  const t = useTranslator();
  const format = useSentenceFormat();
  const { maskText } = useMoneyFormatter();
  const getText = (sentence: Sentence): string => getSentenceText(maskSentence(sentence, maskText));
  if (previous === null) {
    return <Text variant="secondary">{describeRule(t, current, format).map(getText).join('\n')}</Text>;
  }
  const listClauses = (rule: Rule): string[] =>
    (previous.conditionsOp === current.conditionsOp
      ? [
          ...rule.conditions.map((condition) => describeCondition(t, condition, format)),
          ...rule.actions.map((action) => describeAction(t, action, format)),
        ]
      : describeRule(t, rule, format)
    ).map(getText);
  const describeDifference = (rule: Rule, otherRule: Rule): string =>
    formatList(
      t,
      listClauses(rule).filter((clause) => !listClauses(otherRule).includes(clause)),
    ) || t('None');
  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {t('Before: {{text}}', { text: describeDifference(previous, current) })}
      </Text>
      <Text variant="secondary">{t('After: {{text}}', { text: describeDifference(current, previous) })}</Text>
    </>
  );
}

const useStyles = createStyles(() => ({
  texts: { gap: 2 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  title: { fontWeight: '500' },
  revertedText: { textDecorationLine: 'line-through' },
}));

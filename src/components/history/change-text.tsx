import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChangeDetails, RuleVersions } from '../../core/domain/history/get-history-details';
import {
  describeHistoryDetails,
  describeHistoryValue,
  formatFieldChanges,
} from '../../core/domain/history/history-details';
import type { Rule } from '../../core/domain/rules/rule';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { describeRule } from '../rules/describe-rule';
import { getSentenceText, maskSentence } from '../rules/sentence';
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

function RuleText({ previous, current }: RuleVersions): ReactElement {
  const t = useTranslator();
  const format = useSentenceFormat();
  const { maskText } = useMoneyFormatter();
  const describeVersion = (rule: Rule): string =>
    describeRule(t, rule, format)
      .map((sentence) => getSentenceText(maskSentence(sentence, maskText)))
      .join('\n');
  if (previous === null) {
    return <Text variant="secondary">{describeVersion(current)}</Text>;
  }
  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {t('Before: {{text}}', { text: describeVersion(previous) })}
      </Text>
      <Text variant="secondary">{t('After: {{text}}', { text: describeVersion(current) })}</Text>
    </>
  );
}

const useStyles = createStyles(() => ({
  texts: { gap: 2 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  title: { fontWeight: '500' },
  revertedText: { textDecorationLine: 'line-through' },
}));

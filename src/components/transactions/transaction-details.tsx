import type { ReactElement } from 'react';
import { View } from 'react-native';
import { parseTags } from '../../core/foundation/text/parse-tags';
import { unescapeNotes } from '../../core/domain/tags/unescape-notes';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { TagChip } from './tag-chip';

interface TransactionDetailsProps {
  /** The category, or the reason why there is none. */
  title: string;
  isUncategorized: boolean;
  /** Shown between the title and the notes, such as the account's name. */
  context?: string[];
  notes: string | null;
}

const MAX_CHIP_COUNT = 2;

/** One line of small text. The first tags that are whole words of the notes become chips. */
export function TransactionDetails({
  title,
  isUncategorized,
  context = [],
  notes,
}: TransactionDetailsProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { maskText } = useMoneyFormatter();
  const words: string[] = notes?.match(/\S+/g) ?? [];
  const tagNames = parseTags(words.filter((word) => word.lastIndexOf('#') === 0).join(' ')).slice(0, MAX_CHIP_COUNT);
  const otherWords = words.filter((word) => !tagNames.some((name) => word === `#${name}`));
  const details = [...context, maskText(unescapeNotes(otherWords.join(' ')))].filter(Boolean);
  return (
    <View style={isLargeText ? styles.stackedDetails : styles.details}>
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
        <Text variant="caption" color={isUncategorized ? 'warning' : 'textSecondary'}>
          {title}
        </Text>
        {details.map((detail) => ` · ${detail}`).join('')}
      </Text>
      {tagNames.length > 0 && (
        <View style={[styles.chips, !isLargeText && styles.inlineChips]}>
          {tagNames.map((name) => (
            <TagChip key={name} name={name} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  details: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedDetails: { gap: SPACING.xs },
  text: { flexShrink: 1 },
  chips: { flexDirection: 'row', gap: SPACING.xs },
  inlineChips: { maxWidth: '65%' },
}));

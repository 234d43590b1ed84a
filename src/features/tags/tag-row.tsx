import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amount-text';
import { TagChip } from '../../components/tag-chip';
import { formatCount } from '../../core/encoding/format-count';
import type { TagSummary } from '../../core/tags/summarize-tags';
import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { createStyles } from '../../ui/create-styles';
import { IconButton } from '../../ui/icon-button';
import { ICONS } from '../../ui/icons';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';

export function TagRow({ tag }: { tag: TagSummary }): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { describeAmount } = useMoneyFormatter();
  const title = `#${tag.name}`;
  const details = [formatCount(tag.transactionCount, 'transaction'), ...(tag.isPending ? ['Waiting to sync'] : [])];
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[title, describeAmount(tag.total), ...details].join(', ')}
        onPress={() => router.navigate({ pathname: '/transactions', params: { tag: tag.nameInNotes, title } })}
        style={[styles.summary, !isLargeText && styles.inlineSummary]}
      >
        <View style={styles.titles}>
          <TagChip name={tag.name} color={tag.color} size="large" />
          <Text variant="caption" color="textSecondary">
            {details.join(' · ')}
          </Text>
        </View>
        <AmountText amount={tag.total} color={tag.total > 0 ? 'positive' : 'text'} showPlusSign />
      </Touchable>
      <IconButton
        label={`Edit ${title}`}
        icon={ICONS.edit}
        onPress={() => router.navigate({ pathname: '/edit-tag', params: { tag: tag.name } })}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs, backgroundColor: colors.surface },
  summary: { flex: 1, paddingStart: SPACING.lg, paddingEnd: SPACING.xs, paddingVertical: SPACING.md },
  inlineSummary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  titles: { flexShrink: 1, alignItems: 'flex-start', gap: SPACING.xs },
}));

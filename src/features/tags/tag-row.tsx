import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { TagChip } from '../../components/transactions/tag-chip';
import { formatCount } from '../../core/foundation/i18n/format-count';
import type { TagSummary } from '../../core/domain/tags/summarize-tags';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { Touchable } from '../../ui/controls/touchable';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';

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

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HIDDEN_AMOUNT_TEXT } from '../../core/foundation/money/format-money';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { getSentenceText, maskSentence, type Sentence } from '../../components/rules/sentence';

const MAX_TEXT_LINE_COUNT = 4;

interface SentenceRowProps {
  sentences: Sentence[];
  variant?: 'body' | 'secondary';
  warning?: string | null;
  onPress?: () => void;
  onRemove?: () => void;
}

/** A rule, or one part of a rule, in words. */
export function SentenceRow({
  sentences,
  variant = 'body',
  warning,
  onPress,
  onRemove,
}: SentenceRowProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { maskText } = useMoneyFormatter();
  const maskedSentences = sentences.map((sentence) => maskSentence(sentence, maskText));
  const text = maskedSentences.map(getSentenceText).join('. ').replaceAll(HIDDEN_AMOUNT_TEXT, t('amount hidden'));
  const contentProps = { 'aria-label': warning ? `${text}. ${warning}` : text, style: styles.content };
  const content = (
    <>
      <View style={styles.sentences}>
        {maskedSentences.map((sentence, index) => (
          <SentenceText key={index} sentence={sentence} variant={variant} />
        ))}
        {warning ? (
          <View style={styles.warning}>
            <Icon source={ICONS.warning} color="warning" size={16} />
            <Text variant="caption" color="warning" style={styles.warningText}>
              {warning}
            </Text>
          </View>
        ) : null}
      </View>
      {onPress && !onRemove && <Icon source={ICONS.chevronForward} size={16} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable {...contentProps} onPress={() => onPress()}>
          {content}
        </Touchable>
      ) : (
        <View {...contentProps} accessible>
          {content}
        </View>
      )}
      {onRemove && (
        <IconButton
          label={t('Remove {{name}}', { name: text })}
          icon={ICONS.remove}
          color="textSecondary"
          onPress={onRemove}
        />
      )}
    </View>
  );
}

function SentenceText({ sentence, variant }: { sentence: Sentence; variant: 'body' | 'secondary' }): ReactElement {
  const styles = useStyles();
  return (
    <Text variant={variant} color="textSecondary" numberOfLines={MAX_TEXT_LINE_COUNT}>
      {sentence.map((part, index) =>
        typeof part === 'string' ? (
          part
        ) : (
          <Text key={index} variant={variant} color={part.isMissing ? 'warning' : 'text'} style={styles.value}>
            {part.text}
          </Text>
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  sentences: { flex: 1, gap: SPACING.xs },
  value: { fontWeight: '600' },
  warning: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  warningText: { flex: 1 },
}));

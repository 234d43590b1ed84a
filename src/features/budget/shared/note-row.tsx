import type { ReactElement } from 'react';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { Touchable } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/elements/icon';
import { ICONS } from '../../../ui/elements/icons';
import { Text } from '../../../ui/elements/text';
import { createStyles } from '../../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { BUDGET_ICONS } from './budget-icons';

interface NoteRowProps {
  label: string;
  note: string;
  lineCount: number;
  onPress: () => void;
}

/** The first `lineCount` lines of `note`, or `label` as an add button when `note` is blank. */
export function NoteRow({ label, note, lineCount, onPress }: NoteRowProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const text = useMoneyFormatter().maskText(note).trim();
  const isEmpty = text === '';
  const color = isEmpty ? 'accent' : 'textSecondary';
  return (
    <Touchable
      aria-label={isEmpty ? t('{{label}}, empty', { label }) : `${label}, ${text}`}
      onPress={onPress}
      style={styles.row}
    >
      <Icon source={isEmpty ? ICONS.add : BUDGET_ICONS.note} color={color} size={18} />
      <Text variant="secondary" color={color} numberOfLines={lineCount} style={styles.text}>
        {isEmpty ? label : text.split('\n', lineCount).join('\n')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg },
  text: { flex: 1, margin: SPACING.sm, marginEnd: SPACING.lg },
}));

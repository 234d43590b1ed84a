import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import type { Amount } from '../../core/foundation/money/amount';
import { createStyles } from '../../ui/theme/create-styles';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Section } from '../../ui/lists/section';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { Touchable } from '../../ui/controls/touchable';
import { useDetailLink } from '../../ui/navigation/use-detail-link';
import { useTranslator } from '../../ui/use-translator';

export function AllAccountsCard({ total }: { total: Amount }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { isSelected, onPress } = useDetailLink('/accounts/all');
  return (
    <Section>
      <Touchable aria-selected={isSelected} onPress={onPress} style={[styles.row, isSelected && styles.selectedRow]}>
        <View style={styles.content}>
          <Text variant="secondary" color="textSecondary">
            {t('All Accounts')}
          </Text>
          <AmountText amount={total} variant="display" showSymbol />
        </View>
        <Icon source={ICONS.chevronForward} size={16} />
      </Touchable>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  selectedRow: { backgroundColor: colors.accentFill },
  content: { flex: 1 },
}));

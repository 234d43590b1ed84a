import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amount-text';
import type { Amount } from '../../core/money/amount';
import { createStyles } from '../../ui/create-styles';
import { Icon } from '../../ui/icon';
import { ICONS } from '../../ui/icons';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function AllAccountsCard({ total }: { total: Amount }): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  return (
    <Section>
      <Touchable onPress={() => router.push('/accounts/all')} style={styles.row}>
        <View style={styles.content}>
          <Text variant="secondary" color="textSecondary">
            All Accounts
          </Text>
          <AmountText amount={total} variant="display" showSymbol />
        </View>
        <Icon source={ICONS.chevronForward} size={16} />
      </Touchable>
    </Section>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  content: { flex: 1 },
}));

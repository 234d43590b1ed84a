import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MenuButton } from '../../components/pickers/menu-button';
import { formatCount } from '../../core/foundation/i18n/format-count';
import type { Payee } from '../../core/domain/payees/payee-queries';
import type { MenuAction } from '../../ui/controls/controls';
import { createStyles } from '../../ui/theme/create-styles';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { SPACING } from '../../ui/theme/theme';

interface PayeeRowProps {
  payee: Payee;
  /** Undefined until the transactions are counted. */
  transactionCount: number | undefined;
}

export function PayeeRow({
  payee,
  transactionCount,
  actions,
}: PayeeRowProps & { actions: MenuAction[] }): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={payee.name}
          subtitle={describeUsage(transactionCount)}
          accessory={null}
          onPress={() =>
            router.navigate({ pathname: '/transactions', params: { payeeId: payee.id, title: payee.name } })
          }
        />
      </View>
      <MenuButton label={`Actions for ${payee.name}`} sections={[actions]} />
    </View>
  );
}

export function SelectablePayeeRow({
  payee,
  transactionCount,
  isSelected,
  onToggle,
}: PayeeRowProps & { isSelected: boolean; onToggle: () => void }): ReactElement {
  return (
    <ListRow
      title={payee.name}
      subtitle={describeUsage(transactionCount)}
      aria-selected={isSelected}
      accessory={isSelected ? <Icon source={ICONS.checkCircleFilled} color="accent" /> : <Icon source={ICONS.circle} />}
      onPress={onToggle}
    />
  );
}

function describeUsage(transactionCount: number | undefined): string {
  if (transactionCount === undefined) {
    return 'Counting…';
  }
  return transactionCount === 0 ? 'No transactions' : formatCount(transactionCount, 'transaction');
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs, backgroundColor: colors.surface },
  summary: { flex: 1 },
}));

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MenuButton } from '../../components/pickers/menu-button';
import type { Payee } from '../../core/domain/payees/payee-queries';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { MenuAction } from '../../ui/controls/controls';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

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
  const t = useTranslator();
  const styles = useStyles();
  const router = useRouter();
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={payee.name}
          subtitle={describeUsage(t, transactionCount)}
          accessory={null}
          onPress={() =>
            router.navigate({ pathname: '/transactions', params: { payeeId: payee.id, title: payee.name } })
          }
        />
      </View>
      <MenuButton label={t('Actions for {{name}}', { name: payee.name })} sections={[actions]} />
    </View>
  );
}

export function SelectablePayeeRow({
  payee,
  transactionCount,
  isSelected,
  onToggle,
}: PayeeRowProps & { isSelected: boolean; onToggle: () => void }): ReactElement {
  const t = useTranslator();
  return (
    <ListRow
      title={payee.name}
      subtitle={describeUsage(t, transactionCount)}
      aria-selected={isSelected}
      accessory={isSelected ? <Icon source={ICONS.checkCircleFilled} color="accent" /> : <Icon source={ICONS.circle} />}
      onPress={onToggle}
    />
  );
}

function describeUsage(t: Translator, transactionCount: number | undefined): string {
  if (transactionCount === undefined) {
    return t('Counting…');
  }
  return transactionCount === 0
    ? t('No transactions')
    : t('{{count}} transactions', { count: transactionCount, defaultValue_one: '{{count}} transaction' });
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs, backgroundColor: colors.surface },
  summary: { flex: 1 },
}));

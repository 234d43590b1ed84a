import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findServerUrl, isLocalOnly } from '../../core/runtime/budget-origin';
import type { LocalBudget } from '../../core/runtime/local-budgets/local-budgets';
import { formatServerAddress } from '../../core/server/format-server-address';
import { useRuntimeState } from '../../hooks/runtime/use-runtime';
import { createStyles } from '../../ui/theme/create-styles';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useRemoveBudget } from '../../hooks/domain/use-remove-budget';

interface LocalBudgetRowProps {
  localBudget: LocalBudget;
  isFromOtherServer: boolean;
  /** Its server has answered and does not list it. */
  isMissingOnServer: boolean;
  onPress: () => void;
}

export function LocalBudgetRow({
  localBudget,
  isFromOtherServer,
  isMissingOnServer,
  onPress,
}: LocalBudgetRowProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { confirmRemoval, isRemoving } = useRemoveBudget(localBudget);
  const { name, directory } = localBudget;
  const serverUrl = findServerUrl(localBudget);
  const isOpen = useRuntimeState((state) => state.session?.localBudget.directory === directory);

  function describeAvailability(): string {
    if (isLocalOnly(localBudget)) {
      return localBudget.pendingUpload === undefined ? t('Only on this phone') : t('Not uploaded yet');
    }
    if (isFromOtherServer) {
      return serverUrl === null
        ? t('Not syncing')
        : t('Not syncing · From {{address}}', { address: formatServerAddress(serverUrl) });
    }
    if (isMissingOnServer) {
      return t('No longer on your server');
    }
    return isOpen ? t('Open now') : t('Available offline');
  }

  return (
    <View style={styles.row}>
      <View style={styles.budget}>
        <ListRow
          title={name}
          subtitle={describeAvailability()}
          icon={isOpen ? ICONS.check : { ios: 'doc.text', material: 'description' }}
          accessory={null}
          onPress={onPress}
        />
      </View>
      <IconButton
        label={t('Remove {{name}} from this phone', { name })}
        icon={ICONS.delete}
        color="textSecondary"
        isDisabled={isRemoving}
        onPress={confirmRemoval}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  budget: { flex: 1 },
}));

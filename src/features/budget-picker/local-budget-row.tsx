import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeError } from '../../core/foundation/errors/describe-error';
import { describeRemovalLoss } from '../../core/runtime/lifecycle/describe-unsent-change-loss';
import { recordError } from '../../core/runtime/logging/error-log';
import { findServerUrl } from '../../core/runtime/budget-origin';
import type { LocalBudget } from '../../core/runtime/local-budgets/local-budgets';
import { removeLocalBudget } from '../../core/runtime/lifecycle/remove-local-budget';
import { formatServerAddress } from '../../core/server/format-server-address';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useRuntime, useRuntimeState } from '../../hooks/runtime/use-runtime';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { createStyles } from '../../ui/theme/create-styles';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { useTranslator } from '../../ui/use-translator';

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
  const runtime = useRuntime();
  const confirmAction = useConfirmAction();
  const { name, directory } = localBudget;
  const serverUrl = findServerUrl(localBudget);
  const isOpen = useRuntimeState((state) => state.session?.localBudget.directory === directory);
  const removal = useExclusiveMutation({
    async mutationFn() {
      const warning = await describeRemovalLoss(runtime, localBudget);
      const isConfirmed = await confirmAction({
        title: t('Remove “{{name}}” from this phone?', { name }),
        message: `${warning} ${t('Its backups in the app are removed too.')}`,
        confirmLabel: t('Remove'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await removeLocalBudget(runtime, localBudget);
      }
    },
    onError(error) {
      recordError(runtime, 'Recovery', error);
      showErrorToast(describeError(t, error));
    },
  });

  function describeAvailability(): string {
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
        isDisabled={removal.isPending}
        onPress={removal.mutate}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  budget: { flex: 1 },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeError } from '../../core/foundation/errors/describe-error';
import { describeRemovalLoss } from '../../core/runtime/lifecycle/describe-unsent-change-loss';
import { recordError } from '../../core/runtime/logging/error-log';
import { UNKNOWN_SERVER_URL, type LocalBudget } from '../../core/runtime/local-budgets/local-budgets';
import { removeLocalBudget } from '../../core/runtime/lifecycle/remove-local-budget';
import { formatServerAddress } from '../../core/server/format-server-address';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useRuntime, useRuntimeState } from '../../hooks/runtime/use-runtime';
import { useServices } from '../../hooks/runtime/use-services';
import { createStyles } from '../../ui/theme/create-styles';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { showErrorToast } from '../../ui/feedback/show-toast';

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
  const styles = useStyles();
  const runtime = useRuntime();
  const { confirmAction } = useServices().controls;
  const { name, directory, serverUrl } = localBudget;
  const isOpen = useRuntimeState((state) => state.session?.localBudget.directory === directory);
  const removal = useExclusiveMutation({
    async mutationFn() {
      const warning = await describeRemovalLoss(runtime, localBudget);
      const isConfirmed = await confirmAction({
        title: `Remove “${name}” from this phone?`,
        message: `${warning} Its backups in the app are removed too.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (isConfirmed) {
        await removeLocalBudget(runtime, localBudget);
      }
    },
    onError(error) {
      recordError(runtime, 'Recovery', error);
      showErrorToast(describeError(error));
    },
  });

  function describeAvailability(): string {
    if (isFromOtherServer) {
      return serverUrl === UNKNOWN_SERVER_URL ? 'Not syncing' : `Not syncing · From ${formatServerAddress(serverUrl)}`;
    }
    if (isMissingOnServer) {
      return 'No longer on your server';
    }
    return isOpen ? 'Open now' : 'Available offline';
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
        label={`Remove ${name} from this phone`}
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

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeError } from '../../core/errors/describe-error';
import { describeUnsentChangeLoss } from '../../core/runtime/describe-unsent-change-loss';
import type { LocalBudget } from '../../core/runtime/local-budgets';
import { removeLocalBudget } from '../../core/runtime/remove-local-budget';
import { formatServerAddress } from '../../core/server/format-server-address';
import { useExclusiveMutation } from '../../hooks/use-exclusive-mutation';
import { useRuntime, useRuntimeState } from '../../hooks/use-runtime';
import { useServices } from '../../hooks/use-services';
import { createStyles } from '../../ui/create-styles';
import { IconButton } from '../../ui/icon-button';
import { ICONS } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { showErrorToast } from '../../ui/show-toast';

interface LocalBudgetRowProps {
  localBudget: LocalBudget;
  isFromOtherServer: boolean;
  onPress: () => void;
}

export function LocalBudgetRow({ localBudget, isFromOtherServer, onPress }: LocalBudgetRowProps): ReactElement {
  const styles = useStyles();
  const runtime = useRuntime();
  const { confirmAction } = useServices().controls;
  const { name, directory, serverUrl } = localBudget;
  const isOpen = useRuntimeState((state) => state.session?.localBudget.directory === directory);
  const removal = useExclusiveMutation({
    async mutationFn() {
      const warning = await describeUnsentChangeLoss(runtime, [localBudget]);
      const isConfirmed = await confirmAction({
        title: `Remove “${name}” from this phone?`,
        message: `${warning ?? 'Nothing is deleted from your server.'} Its backups in the app are removed too.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (isConfirmed) {
        await removeLocalBudget(runtime, localBudget);
      }
    },
    onError: (error) => showErrorToast(describeError(error)),
  });
  const availability = isOpen ? 'Open now' : 'Available offline';

  return (
    <View style={styles.row}>
      <View style={styles.budget}>
        <ListRow
          title={name}
          subtitle={isFromOtherServer ? `Not syncing · From ${formatServerAddress(serverUrl)}` : availability}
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

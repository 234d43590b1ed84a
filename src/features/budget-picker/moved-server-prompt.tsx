import type { ReactElement } from 'react';
import type { MovedBudget } from '../../core/runtime/local-budgets/find-moved-budget';
import { UNKNOWN_SERVER_URL } from '../../core/runtime/local-budgets/local-budgets';
import type { BudgetChoice } from '../../core/runtime/lifecycle/switch-budget';
import { formatServerAddress } from '../../core/server/format-server-address';
import { useBackButton } from '../../hooks/input/use-back-button';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { Text } from '../../ui/elements/text';

interface MovedServerPromptProps extends MovedBudget {
  onChoose: (choice: BudgetChoice) => void;
  onClose: () => void;
}

export function MovedServerPrompt({
  localBudget,
  remoteBudget,
  onChoose,
  onClose,
}: MovedServerPromptProps): ReactElement {
  const origin =
    localBudget.serverUrl === UNKNOWN_SERVER_URL
      ? `This phone has lost the address that “${localBudget.name}” came from.`
      : `“${localBudget.name}” came to this phone from ${formatServerAddress(localBudget.serverUrl)}.`;
  useBackButton(onClose);

  function chooseBudget(choice: BudgetChoice): void {
    onClose();
    onChoose(choice);
  }

  return (
    <ScrollScreen>
      <Text role="heading" variant="display">
        Did your server move?
      </Text>
      <Text color="textSecondary">{origin} The server that you’re signed in to has the same budget.</Text>
      <Section>
        <ListRow
          title="Yes, Sync with the New Address"
          subtitle="Keeps this phone’s copy and sends its unsent changes."
          onPress={() => chooseBudget({ source: 'moved', budget: localBudget })}
        />
        <ListRow
          title="No, Download a Separate Copy"
          subtitle="The earlier copy stays on this phone as it is."
          onPress={() => chooseBudget({ source: 'remote', budget: remoteBudget })}
        />
        <ListRow
          title="Decide Later"
          subtitle="Opens this phone’s copy without syncing."
          onPress={() => chooseBudget({ source: 'local', budget: localBudget })}
        />
      </Section>
      <Button variant="plain" label="Cancel" onPress={onClose} />
    </ScrollScreen>
  );
}

import type { ReactElement } from 'react';
import { findServerUrl } from '../../core/runtime/budget-origin';
import type { MovedBudget } from '../../core/runtime/local-budgets/local-budgets';
import { formatServerAddress } from '../../core/server/format-server-address';
import { useBackButton } from '../../hooks/input/use-back-button';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { Text } from '../../ui/elements/text';
import type { BudgetChoice } from '../../core/runtime/lifecycle/open-budget';
import { useTranslator } from '../../ui/use-translator';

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
  const t = useTranslator();
  const serverUrl = findServerUrl(localBudget);
  const origin =
    serverUrl === null
      ? t('This phone has lost the address that “{{name}}” came from.', { name: localBudget.name })
      : t('“{{name}}” came to this phone from {{address}}.', {
          name: localBudget.name,
          address: formatServerAddress(serverUrl),
        });
  useBackButton(onClose);

  function chooseBudget(choice: BudgetChoice): void {
    onClose();
    onChoose(choice);
  }

  return (
    <ScrollScreen>
      <Text role="heading" variant="display">
        {t('Did your server move?')}
      </Text>
      <Text color="textSecondary">
        {origin} {t('The server that you’re signed in to has the same budget.')}
      </Text>
      <Section>
        <ListRow
          title={t('Yes, Sync with the New Address')}
          subtitle={t('Keeps this phone’s copy and sends its unsent changes.')}
          onPress={() => chooseBudget({ source: 'moved', budget: localBudget })}
        />
        <ListRow
          title={t('No, Download a Separate Copy')}
          subtitle={t('The earlier copy stays on this phone as it is.')}
          onPress={() => chooseBudget({ source: 'remote', budget: remoteBudget })}
        />
        <ListRow
          title={t('Decide Later')}
          subtitle={t('Opens this phone’s copy without syncing.')}
          onPress={() => chooseBudget({ source: 'local', budget: localBudget })}
        />
      </Section>
      <Button variant="plain" label={t('Cancel')} onPress={onClose} />
    </ScrollScreen>
  );
}

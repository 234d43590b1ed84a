import type { ReactElement } from 'react';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import type { BudgetDestination } from '../../core/runtime/lifecycle/create-budget';
import { formatServerAddress } from '../../core/server/format-server-address';
import { useSetting } from '../../hooks/runtime/use-setting';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { ChoiceRow } from '../pickers/choice-row';

interface DestinationSectionProps {
  destination: BudgetDestination;
  onChange: (destination: BudgetDestination) => void;
}

/** Returns `server` when the current sign-in may add a budget there. */
export function useDefaultDestination(): BudgetDestination {
  const [serverProfile] = useSetting(SERVER_PROFILE);
  return serverProfile === null || serverProfile.user?.loginMethod === 'api-key' ? 'phone' : 'server';
}

/** Asks where a new budget is kept. It shows nothing to a user who has no server. */
export function DestinationSection({ destination, onChange }: DestinationSectionProps): ReactElement | null {
  const t = useTranslator();
  const [serverProfile] = useSetting(SERVER_PROFILE);
  if (serverProfile === null) {
    return null;
  }
  const address = formatServerAddress(serverProfile.serverUrl);
  return (
    <Section
      footer={
        destination === 'server'
          ? t('It syncs with {{address}}, so your other devices can open it.', { address })
          : t('No other device can open it. You can upload it later.')
      }
    >
      <ChoiceRow<BudgetDestination>
        title={t('Keep On')}
        options={[
          { id: 'server', title: t('Your Server') },
          { id: 'phone', title: t('This Phone Only') },
        ]}
        selectedId={destination}
        onSelect={onChange}
      />
    </Section>
  );
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { SignOutRow } from '../../components/status/sign-out-row';
import { SignedInRow } from '../../components/status/signed-in-row';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { formatServerAddress } from '../../core/server/format-server-address';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useSetting } from '../../hooks/runtime/use-setting';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';

/** The open budget's server, and the ways to leave it. */
export function ServerAccountSection(): ReactElement {
  const router = useRouter();
  const { serverUrl } = useBudgetSession().localBudget;
  const [serverProfile] = useSetting(SERVER_PROFILE);
  const serverVersion = serverProfile?.serverUrl === serverUrl ? serverProfile.serverVersion : undefined;
  return (
    <Section title="Server">
      <ListRow
        title="Address"
        subtitle={formatServerAddress(serverUrl)}
        icon={ICONS.server}
        onPress={() => router.navigate('/connect')}
      />
      <ListRow title="Version" icon={ICONS.info} value={serverVersion ?? 'Unknown'} />
      <SignedInRow />
      <ListRow title="Switch Budget" icon={ICONS.folder} onPress={() => router.navigate('/budgets')} />
      <SignOutRow />
    </Section>
  );
}

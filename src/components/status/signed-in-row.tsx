import type { ReactElement } from 'react';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import type { SignedInUser } from '../../core/server/account-requests';
import { useSetting } from '../../hooks/runtime/use-setting';
import { ListRow } from '../../ui/lists/list-row';

export function SignedInRow(): ReactElement {
  const [serverProfile] = useSetting(SERVER_PROFILE);
  const user = serverProfile?.user;
  return (
    <ListRow
      title="Signed In"
      subtitle={user && describeUser(user)}
      icon={{ ios: 'person.crop.circle', material: 'account_circle' }}
    />
  );
}

/** Only OpenID has named users. */
function describeUser({ loginMethod, displayName, userName }: SignedInUser): string {
  if (loginMethod === 'api-key') {
    return 'With an API key';
  }
  if (loginMethod !== 'openid' || !userName) {
    return 'With the server’s password';
  }
  return displayName && displayName !== userName ? `As ${displayName} (${userName})` : `As ${userName}`;
}

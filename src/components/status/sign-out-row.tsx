import type { ReactElement } from 'react';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { Translator } from '../../core/foundation/i18n/translator';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { describeSignOutLoss } from '../../core/runtime/lifecycle/describe-unsent-change-loss';
import { signOut } from '../../core/runtime/lifecycle/sign-out';
import { recordError } from '../../core/runtime/logging/error-log';
import type { SignedInUser } from '../../core/server/account-requests';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useSetting } from '../../hooks/runtime/use-setting';
import { showErrorToast, showToast } from '../../ui/feedback/show-toast';
import { ListRow } from '../../ui/lists/list-row';
import { useTranslator } from '../../ui/use-translator';
import { isLocalOnly } from '../../core/runtime/budget-origin';
import { LOCAL_BUDGETS } from '../../core/runtime/local-budgets/local-budgets';

export function SignOutRow(): ReactElement {
  const t = useTranslator();
  const runtime = useRuntime();
  const confirmAction = useConfirmAction();
  const { mutate } = useExclusiveMutation({
    async mutationFn() {
      const warning = await describeSignOutLoss(runtime);
      const scope = runtime.settings.getValue(LOCAL_BUDGETS).some(isLocalOnly)
        ? t(
            'This removes your server’s budgets and their backups from this phone. Budgets that are only on this phone stay.',
          )
        : t('This removes every budget from this phone, and erases the backups in the app too.');
      const isConfirmed = await confirmAction({
        title: t('Sign out?'),
        message: `${scope} ${warning}`,
        confirmLabel: t('Sign Out'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      const { isTokenRevoked } = await signOut(runtime);
      if (!isTokenRevoked) {
        showToast(t('Signed out on this phone. The server didn’t confirm that it ended the session.'));
      }
    },
    onError(error) {
      recordError(runtime, 'Sign-out', error);
      showErrorToast(describeError(t, error));
    },
  });
  return (
    <ListRow
      title={t('Sign Out')}
      titleColor="negative"
      icon={{ ios: 'rectangle.portrait.and.arrow.right', material: 'logout' }}
      accessory={null}
      onPress={mutate}
    />
  );
}

export function SignedInRow(): ReactElement {
  const t = useTranslator();
  const [serverProfile] = useSetting(SERVER_PROFILE);
  const user = serverProfile?.user;
  return (
    <ListRow
      title={t('Signed In')}
      subtitle={user && describeUser(t, user)}
      icon={{ ios: 'person.crop.circle', material: 'account_circle' }}
    />
  );
}

/** Returns the user's name for an OpenID login, and otherwise the login method, which has no named users. */
function describeUser(t: Translator, { loginMethod, displayName, userName }: SignedInUser): string {
  if (loginMethod === 'api-key') {
    return t('With an API key');
  }
  if (loginMethod !== 'openid' || !userName) {
    return t('With the server’s password');
  }
  return displayName && displayName !== userName
    ? t('As {{displayName}} ({{userName}})', { displayName, userName })
    : t('As {{userName}}', { userName });
}
